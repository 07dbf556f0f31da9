import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { isRunning, stopProcess } from './processes';

const SERVER_DIRECTORY = join(__dirname, '../../server');
const POETRY_ARGUMENTS = ['run', 'python', '-m', 'sheaf_server'];
const HEALTH_POLL_INTERVAL_MS = 100;
const MAX_HEALTH_POLL_COUNT = 600;

interface LocalResources {
  databaseUrl: string;
  storageDirectory: string;
  smtpPort: number;
}

interface ListenOptions {
  host: string;
  port: number;
  workerCount: number;
}

/** Builds the environment of a server for development or tests. */
export function buildServerEnvironment(resources: LocalResources): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: resources.databaseUrl,
    SHEAF_STORAGE_DIRECTORY: resources.storageDirectory,
    SHEAF_SECRET_KEY: 'development-secret-key-never-use-in-production',
    SHEAF_CORS_ORIGINS: '["*"]',
    SHEAF_MAIL_SENDER: 'Sheaf <sheaf@example.com>',
    SHEAF_SMTP_HOST: '127.0.0.1',
    SHEAF_SMTP_PORT: String(resources.smtpPort),
    SHEAF_SMTP_SECURITY: 'none',
  };
}

/** Runs `python -m sheaf_server <command>`, and rejects with its stderr if it fails. */
export async function runServerCommand(
  command: 'migrate' | 'replace-sync-epochs' | '--help',
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  await promisify(execFile)('poetry', [...POETRY_ARGUMENTS, command], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
}

/** Returns `port` if it is free, or any free port for 0. Rejects if it is in use. */
export async function probePort(host: string, port: number): Promise<number> {
  const listener = createServer().listen(port, host);
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}

function checkHealth(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    get({ host: '127.0.0.1', port, path: '/health', agent: false }, (response) => {
      response.resume();
      resolve(response.statusCode === 200);
    }).on('error', () => resolve(false));
  });
}

/** Starts the server and resolves once it is healthy. Poetry execs Python, so the pid is uvicorn's. */
export async function launchServer(
  { host, port, workerCount }: ListenOptions,
  environment: NodeJS.ProcessEnv,
): Promise<ChildProcess> {
  const options = [`--host=${host}`, `--port=${port}`, `--workers=${workerCount}`];
  const child = spawn('poetry', [...POETRY_ARGUMENTS, 'serve', ...options, '--log-level=warning'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(child, 'spawn');
  for (let pollCount = 0; pollCount < MAX_HEALTH_POLL_COUNT && isRunning(child); pollCount++) {
    if (await checkHealth(port)) return child;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(`The server on port ${port} did not become healthy.`);
}
