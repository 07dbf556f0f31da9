import type { FileStore } from '@/device/FileStore';
import type { Network, TransferRequest } from '@/device/Network';

import type { FakeConnection } from '../../test/fakes/createFakeConnection';
import { createBlob } from './blobs';

/** Unlike a phone's, these requests are subject to CORS, and transfers are buffered in memory. */
export function createBrowserNetwork(files: FileStore, connection: FakeConnection): Network {
  function requireConnection(): void {
    if (!connection.isOnline) throw new TypeError('Network request failed');
  }

  /** XMLHttpRequest, because fetch reports no upload progress. */
  function transfer({ url, headers, signal, onProgress }: TransferRequest, body?: FormData): Promise<XMLHttpRequest> {
    requireConnection();
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(body ? 'PUT' : 'GET', url);
      request.responseType = body ? 'text' : 'arraybuffer';
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      (body ? request.upload : request).onprogress = ({ loaded }) => onProgress(loaded);
      request.onload = () => resolve(request);
      request.onerror = request.onabort = () => reject(new TypeError('Network request failed'));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  }

  return {
    isConnected: connection.isConnected,
    subscribeToConnection: connection.subscribeToConnection,
    async fetch(input, init) {
      requireConnection();
      return fetch(input, init);
    },
    openWebSocket(url) {
      const socket = new WebSocket(url);
      socket.addEventListener('open', () => connection.isOnline || socket.close());
      const unsubscribe = connection.subscribeToConnection((isConnected) => isConnected || socket.close());
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
    async uploadFile(request) {
      const body = new FormData();
      body.append('file', createBlob(await files.readBytes(request.fileUri)));
      const { status, responseText } = await transfer(request, body);
      return { status, body: responseText };
    },
    async downloadFile(request) {
      const { status, response } = await transfer(request);
      if (status < 300) await files.writeBytes(request.fileUri, new Uint8Array(response));
      return { status };
    },
  };
}
