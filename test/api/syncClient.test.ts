import { randomUUID } from 'node:crypto';

import { createSyncClient } from '@/api/syncClient';
import { SYNC_TIMEOUT_MS } from '@/api/syncTimeout';
import type { Network, TransferRequest } from '@/device/Network';

import { createFakeConnection } from '../fakes/createFakeConnection';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore';
import { createFakeSyncNetwork } from '../fakes/syncServer/createFakeSyncNetwork';
import { createFakeSyncServer } from '../fakes/syncServer/createFakeSyncServer';

const SESSION = { token: 'token', syncEpoch: randomUUID() };
const PART = { id: randomUUID(), kind: 'file', filename: 'a.bin', mime: '', sizeBytes: 100, sha256: '' } as const;

function createClient(overrides: Partial<Network> = {}) {
  const server = createFakeSyncServer();
  const network = createFakeSyncNetwork(server, createMemoryFileStore(), createFakeConnection());
  return { network, client: createSyncClient({ ...network, ...overrides }, server.url) };
}

/** Starts a transfer that ends only when it is aborted. */
function startTransfer(method: 'uploadPart' | 'downloadPart') {
  const requests: TransferRequest[] = [];
  const waitForAbort = (request: TransferRequest) =>
    new Promise<never>((_, reject) => {
      requests.push(request);
      request.signal.addEventListener('abort', () => reject(new Error('The transfer was aborted.')));
    });
  const { client } = createClient({ uploadFile: waitForAbort, downloadFile: waitForAbort });
  const rejection = client[method](SESSION, { part: PART, fileUri: '' }).catch((error: unknown) => error);
  return { request: requests[0]!, rejection };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('a call without a reply times out after 30 s', async () => {
  const { client, network } = createClient();
  network.interceptor = () => new Promise(() => {});
  const handleError = jest.fn();
  client.listChanges(SESSION, 0).catch(handleError);
  await jest.advanceTimersByTimeAsync(29_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'syncUnreachable' }));
});

test.each(['uploadPart', 'downloadPart'] as const)('%s times out only after 30 s without progress', async (method) => {
  const { request, rejection } = startTransfer(method);
  for (const transferredBytes of [10, 20, 30]) {
    jest.advanceTimersByTime(SYNC_TIMEOUT_MS - 1);
    request.onProgress(transferredBytes);
  }
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(SYNC_TIMEOUT_MS);
  expect(await rejection).toMatchObject({ code: 'syncTransferFailed' });
});

test('a download is aborted once it exceeds the size of its part', async () => {
  const { request, rejection } = startTransfer('downloadPart');
  request.onProgress(PART.sizeBytes + 1);
  expect(await rejection).toMatchObject({ code: 'syncTransferFailed' });
});

test.each([
  [{ status: 502, body: '<html>Bad gateway</html>' }, { code: 'syncServerFailed' }],
  [{ status: 400, body: { code: 'constructor' } }, { code: 'syncServerFailed' }],
  [{ status: 200, body: { records: 'none' } }, { code: 'syncInvalidResponse' }],
  [
    { status: 429, body: { code: 'rate_limited', retryAfterSeconds: 61 } },
    { code: 'syncRateLimited', values: { minutes: 2 } },
  ],
])('the response %j rejects with %j', async (response, expectedError) => {
  const { client, network } = createClient();
  network.interceptor = () => response;
  await expect(client.listChanges(SESSION, 0)).rejects.toMatchObject(expectedError);
});
