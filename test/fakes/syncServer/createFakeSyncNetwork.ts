import type { FileStore } from '@/device/FileStore';
import type { Network, TransferRequest } from '@/device/Network';

import type { FakeConnection } from '../createFakeConnection';
import type { FakeRequest, FakeSyncServer } from './createFakeSyncServer';
import type { FakeResponse } from './fakeAccount';

/** Stands between a phone and the server. It can delay, drop or change a request or its response. */
export type Interceptor = (request: FakeRequest, send: () => FakeResponse) => Promise<FakeResponse> | FakeResponse;

export interface FakeSyncNetwork extends Network {
  interceptor: Interceptor | null;
  /** Every request so far, as `METHOD /path`. */
  requests: string[];
  openSocketCount: number;
}

type SocketHandlers = {
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;
};

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.'))),
  );
}

/** Connects one phone to `server` without any socket. */
export function createFakeSyncNetwork(
  server: FakeSyncServer,
  files: FileStore,
  connection: FakeConnection,
): FakeSyncNetwork {
  async function exchange(request: FakeRequest, signal: AbortSignal): Promise<FakeResponse> {
    if (!connection.isOnline || signal.aborted) throw new TypeError('Network request failed');
    network.requests.push(`${request.method} ${request.url.pathname}`);
    const send = () => server.handleRequest(request);
    return network.interceptor ? Promise.race([rejectOnAbort(signal), network.interceptor(request, send)]) : send();
  }

  function transferFile(method: string, { url, headers, signal }: TransferRequest, body: FakeRequest['body']) {
    return exchange({ method, url: new URL(url), headers: new Headers(headers), body }, signal);
  }

  function openWebSocket(): WebSocket {
    const unsubscribers = [connection.subscribeToConnection((isConnected) => isConnected || close(1006))];
    const socket: SocketHandlers & Pick<WebSocket, 'send' | 'close'> = { send: authenticate, close: () => close(1000) };
    let isOpen = true;

    function close(code: number): void {
      if (!isOpen) return;
      isOpen = false;
      network.openSocketCount -= 1;
      for (const unsubscribe of unsubscribers) unsubscribe();
      socket.onclose?.({ code });
    }

    function authenticate(message: unknown): void {
      const unsubscribe = server.subscribe(JSON.parse(String(message)).token, (event) =>
        queueMicrotask(() => (event ? socket.onmessage?.({ data: JSON.stringify(event) }) : close(4401))),
      );
      unsubscribers.push(unsubscribe);
    }

    network.openSocketCount += 1;
    queueMicrotask(() => (connection.isOnline ? socket.onopen?.() : close(1006)));
    return socket as unknown as WebSocket;
  }

  const network: FakeSyncNetwork = {
    interceptor: null,
    requests: [],
    openSocketCount: 0,
    isConnected: connection.isConnected,
    subscribeToConnection: connection.subscribeToConnection,
    openWebSocket,
    async fetch(input) {
      if (!(input instanceof Request)) throw new TypeError('input must be a Request.');
      const request = {
        method: input.method,
        url: new URL(input.url),
        headers: input.headers,
        body: await input.text(),
      };
      const { status, body } = await exchange(request, input.signal);
      return new Response(JSON.stringify(body), { status });
    },
    async uploadFile(request) {
      const bytes = await files.readBytes(request.fileUri);
      request.onProgress(bytes.length);
      const { status, body } = await transferFile('PUT', request, bytes);
      return { status, body: JSON.stringify(body) ?? '' };
    },
    async downloadFile(request) {
      const { status, body } = await transferFile('GET', request, '');
      if (status !== 200) return { status };
      const bytes = body as Uint8Array;
      await files.writeBytes(request.fileUri, bytes);
      request.onProgress(bytes.length);
      if (request.signal.aborted) throw new Error('The request was aborted.');
      return { status };
    },
  };
  return network;
}
