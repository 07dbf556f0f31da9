import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import mime from 'mime';

import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY, SNAPSHOT_DIRECTORY } from './paths';

/** Serves the snapshot under /snapshot/, an empty page at /blank, and the preview at every other path. */
function serveRequest(request: IncomingMessage, response: ServerResponse): void {
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  if (pathname === '/blank') return void response.writeHead(200, { 'Content-Type': 'text/html' }).end();
  const requestedPath = pathname.startsWith('/snapshot/')
    ? join(SNAPSHOT_DIRECTORY, pathname.slice('/snapshot/'.length))
    : join(PREVIEW_DIRECTORY, pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const path = isFile ? requestedPath : join(PREVIEW_DIRECTORY, 'index.html');
  response.writeHead(200, { 'Content-Type': mime.getType(path) ?? 'application/octet-stream' });
  createReadStream(path).pipe(response);
}

export default async function setUpPreview(): Promise<() => void> {
  if (!existsSync(PREVIEW_DIRECTORY)) throw new Error('dev/dist is missing. Run `npm run preview:build`.');
  const scriptPath = join(__dirname, 'createSampleSnapshot.ts');
  execFileSync(process.execPath, ['--import=tsx', scriptPath], { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });

  const server = createServer(serveRequest).listen(Number(process.env.PREVIEW_PORT ?? 0), '127.0.0.1');
  await once(server, 'listening');
  // Playwright uses this variable as the default `baseURL`.
  process.env.PLAYWRIGHT_TEST_BASE_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close().closeAllConnections();
}
