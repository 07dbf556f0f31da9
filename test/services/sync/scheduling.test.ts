import { createRetryTimer } from '@/services/sync/retryTimer';

import { createErrorResponse } from '../../fakes/syncServer/fakeAccount';
import type { TestLibrary } from '../../support/openTestLibrary';
import { listRecords, listTitles, openSyncPair } from '../../support/sync/openSyncLibrary';
import { EMAIL } from '../../support/sync/signIn';
import { createTextFile } from '../../support/testFiles';
import { waitUntil } from '../../support/waitUntil';

function waitForPhase(library: TestLibrary, phase: string): Promise<void> {
  return waitUntil(async () => expect((await library.services.sync.getStatus()).phase).toBe(phase));
}

async function openStartedPair() {
  const pair = await openSyncPair({ isStarted: true });
  await waitUntil(() =>
    expect([pair.first.network.openSocketCount, pair.second.network.openSocketCount]).toEqual([1, 1]),
  );
  return pair;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a save reaches the other phone without any action there', async () => {
  const { first, second } = await openStartedPair();
  await first.saveRecord({ title: 'Lease' });
  await waitUntil(async () => expect(await listTitles(second)).toEqual(['Lease']));
});

test('the WebSocket closes in the background, and the return to the app syncs', async () => {
  const { first, second } = await openStartedPair();
  second.fakes.system.setAppState('background');
  expect(second.network.openSocketCount).toBe(0);
  await first.saveRecord({ title: 'Lease' });
  await waitForPhase(first, 'upToDate');
  second.fakes.system.setAppState('active');
  await waitUntil(async () => expect(await listTitles(second)).toEqual(['Lease']));
});

test('a failure marks the record, and is retried by itself', async () => {
  const { first } = await openStartedPair();
  first.network.interceptor = () => createErrorResponse(503, 'unavailable');
  await first.saveRecord({ title: 'Lease' });
  await waitUntil(async () => expect(await listRecords(first)).toMatchObject([{ syncState: 'error' }]));
  first.network.interceptor = null;
  await waitUntil(async () => expect(await listRecords(first)).toMatchObject([{ syncState: 'synced' }]));
});

test('a save does not repeat an upload that is waiting for its retry', async () => {
  const { server, first } = await openStartedPair();
  // Puts the retry beyond the end of the test.
  jest.spyOn(Math, 'random').mockReturnValue(1_000);
  server.quotaBytes = 0;
  await first.saveRecord({ title: 'Large', files: [createTextFile('a')] });
  await waitForPhase(first, 'error');
  await first.saveRecord({ title: 'Note' });
  await waitUntil(() => expect(server.getVersions(EMAIL)).toHaveLength(1));
  await waitForPhase(first, 'error');
  expect(first.network.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(1);
});

test('a token that is revoked while the app is idle asks for sign-in', async () => {
  const { server, first } = await openStartedPair();
  server.revokeTokens();
  await waitForPhase(first, 'signInRequired');
  expect(first.network.openSocketCount).toBe(0);
});

test('a restore that is announced makes an idle phone upload again', async () => {
  const { server, first } = await openStartedPair();
  const backup = await server.createBackup();
  await first.saveRecord({ title: 'Lease' });
  await waitForPhase(first, 'upToDate');
  await server.restoreBackup(backup);
  await waitUntil(() => expect(server.getVersions(EMAIL)).toHaveLength(1));
});

test.each([
  [0, [1, 2, 4, 8, 16, 32, 64, 128, 256, 450, 450]],
  [1, [2, 4, 8, 16, 32, 64, 128, 256, 512, 900, 900]],
])('with a random value of %i, retries wait %j seconds', (randomValue, expectedSeconds) => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const timer = createRetryTimer(() => {});
  const seconds = expectedSeconds.map(() => {
    const startTime = Date.now();
    timer.schedule();
    jest.runOnlyPendingTimers();
    return (Date.now() - startTime) / 1_000;
  });
  expect(seconds).toEqual(expectedSeconds);
});

test('overlapping account changes leave no scheduler running after the services close', async () => {
  const { first } = await openStartedPair();
  const { context, sync } = first.services;
  await Promise.all([sync.signOut(), sync.signOut()]);
  await first.close();
  expect(context.events.all.get('recordsChanged')).toEqual([]);
});
