import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import http, { type ClientRequest, type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { Socket } from 'node:net';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';

import type { Network, TransferRequest } from '@/device/Network';

import type { FakeConnection } from '../../fakes/createFakeConnection';
import { hostGlobal, requireHostModule } from './hostRealm';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

async function* reportProgress(chunks: AsyncIterable<Buffer>, onProgress: TransferRequest['onProgress']) {
  let transferredBytes = 0;
  for await (const chunk of chunks) {
    yield chunk;
    onProgress((transferredBytes += chunk.length));
  }
}

async function receiveResponse(request: ClientRequest): Promise<IncomingMessage> {
  const [response] = await once(request, 'response');
  // From here on, a connection error also fails the response stream, which the caller reads.
  request.on('error', () => {});
  return response;
}

/** Real HTTP and WebSocket. While `connection` is offline, new requests fail and open WebSockets close. */
export function createNodeNetwork(connection: FakeConnection, allowsRemoteHosts: boolean): Network {
  function isReachable(url: string): boolean {
    return connection.isOnline && (allowsRemoteHosts || LOOPBACK_HOSTNAMES.includes(new URL(url).hostname));
  }

  function requireReachable(url: string): void {
    if (!isReachable(url)) throw new TypeError('Network request failed');
  }

  function startRequest(url: string, options: RequestOptions): ClientRequest {
    requireReachable(url);
    return (url.startsWith('https:') ? https : http).request(url, options);
  }

  return {
    isConnected: connection.isConnected,
    subscribeToConnection: connection.subscribeToConnection,
    async fetch(input, init) {
      requireReachable(input instanceof Request ? input.url : String(input));
      return hostGlobal.fetch(input, init);
    },
    openWebSocket(url) {
      const { WebSocket: NodeWebSocket } = requireHostModule('ws');
      // The handshake fails on a socket that was never connected.
      const failToConnect = () => new Socket();
      // Android sends an Origin header.
      const origin = new URL(url.replace(/^ws/, 'http')).origin;
      const socket = new NodeWebSocket(url, isReachable(url) ? { origin } : { createConnection: failToConnect });
      const unsubscribe = connection.subscribeToConnection((isConnected) => isConnected || socket.terminate());
      // An 'error' event without a listener throws in Node, but not on a phone.
      return socket.on('close', unsubscribe).on('error', () => {});
    },
    async uploadFile({ url, headers, fileUri, signal, onProgress }) {
      const path = fileURLToPath(fileUri);
      const boundary = randomUUID();
      const head = Buffer.from(
        `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${basename(path)}"\r\n` +
          'Content-Type: application/octet-stream\r\n\r\n',
      );
      const tail = Buffer.from(`\r\n--${boundary}--\r\n`);
      const request = startRequest(url, {
        method: 'PUT',
        signal,
        headers: {
          ...headers,
          'Content-Type': `multipart/form-data; boundary=${boundary}`,
          'Content-Length': head.length + statSync(path).size + tail.length,
        },
      });
      async function* readBody() {
        yield head;
        yield* reportProgress(createReadStream(path), onProgress);
        yield tail;
      }
      // A server may answer before it has read the body, so only the response decides the result.
      const body = Readable.from(readBody()).on('error', (error) => request.destroy(error));
      body.pipe(request);
      try {
        const response = await receiveResponse(request);
        return { status: response.statusCode ?? 0, body: await text(response) };
      } finally {
        body.destroy();
        request.destroy();
      }
    },
    async downloadFile({ url, headers, fileUri, signal, onProgress }) {
      const response = await receiveResponse(startRequest(url, { headers, signal }).end());
      const status = response.statusCode ?? 0;
      if (status >= 300) response.destroy();
      else await pipeline(reportProgress(response, onProgress), createWriteStream(fileURLToPath(fileUri)));
      return { status };
    },
  };
}
