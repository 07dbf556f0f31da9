import { readFileSync } from 'node:fs';

import { createFakeSyncServer } from '../../fakes/syncServer/createFakeSyncServer';
import { createErrorResponse } from '../../fakes/syncServer/fakeAccount';
import { openTestLibrary } from '../../support/openTestLibrary';
import {
  listRecords,
  listTitles,
  openSyncLibrary,
  openSyncPair,
  syncInOrder,
} from '../../support/sync/openSyncLibrary';
import { EMAIL, signIn } from '../../support/sync/signIn';
import { createTextFile } from '../../support/testFiles';
import { waitUntil } from '../../support/waitUntil';

const OTHER_EMAIL = 'jon@example.com';

async function openPairWithRecord() {
  const pair = await openSyncPair();
  await pair.first.saveRecord({ title: 'Lease', files: [createTextFile('rent')] });
  await syncInOrder(pair.first, pair.second);
  return pair;
}

test('nothing is sent while sync is off', async () => {
  const library = await openSyncLibrary(createFakeSyncServer(), { isStarted: true });
  const record = await library.saveRecord({ title: 'Lease' });
  expect((await syncInOrder(library)).phase).toBe('off');
  expect([record.syncState, library.network.requests, library.network.openSocketCount]).toEqual(['local', [], 0]);
});

test.each([undefined, 'http://sync.example.com'])(
  'a build with the address %s cannot sign in',
  async (syncServerUrl) => {
    const { sync } = (await openTestLibrary({ syncServerUrl })).services;
    expect(sync.isAvailable).toBe(false);
    await expect(sync.requestCode(EMAIL)).rejects.toMatchObject({ code: 'syncUnavailable' });
  },
);

test('signing in uploads the records that were saved before', async () => {
  const server = createFakeSyncServer();
  const library = await openSyncLibrary(server, { isStarted: true });
  await library.saveRecord({ title: 'Lease' });
  await signIn(library.services, server);
  await waitUntil(() => expect(server.getVersions(EMAIL)).toHaveLength(1));
});

test('the token is in no URL and not in the database', async () => {
  const { first } = await openSyncPair();
  const urls: string[] = [];
  first.network.interceptor = ({ url }, send) => (urls.push(url.href), send());
  await first.saveRecord({ title: 'Lease', files: [createTextFile('rent')] });
  await syncInOrder(first);
  await first.close();
  const token = first.fakes.secrets.values.syncToken!;
  expect(urls.join()).not.toContain(token);
  expect(readFileSync(first.adapters.databasePath).includes(token)).toBe(false);
});

test('signing out revokes the token and keeps the records on both sides', async () => {
  const { server, first } = await openPairWithRecord();
  await first.services.sync.signOut();
  expect(first.network.requests.at(-1)).toBe('DELETE /auth/session');
  expect(first.fakes.secrets.values).toEqual({});
  expect(await listTitles(first)).toEqual(['Lease']);
  expect(server.getVersions(EMAIL)).toHaveLength(1);
});

test('signing out offline turns sync off on this phone', async () => {
  const { first } = await openSyncPair();
  first.fakes.connection.setOnline(false);
  await first.saveRecord({ title: 'Lease' });
  await first.services.sync.signOut();
  expect((await first.services.sync.getStatus()).phase).toBe('off');
  expect(first.fakes.secrets.values).toEqual({});
  expect(await listRecords(first)).toMatchObject([{ syncState: 'local' }]);
});

test('signing out cancels a transfer in progress', async () => {
  const { first } = await openSyncPair();
  await first.saveRecord({ title: 'Lease', files: [createTextFile('rent')] });
  first.network.interceptor = ({ method }, send) => (method === 'PUT' ? new Promise(() => {}) : send());
  const run = first.services.sync.syncNow();
  await waitUntil(() => expect(first.network.requests.at(-1)).toContain('PUT'));
  await Promise.all([first.services.sync.signOut(), run]);
  expect(await first.services.sync.getStatus()).toMatchObject({ phase: 'off', error: null });
});

test('changes made on either side while signed out sync after the next sign-in', async () => {
  const { server, first, second } = await openPairWithRecord();
  await first.services.sync.signOut();
  await first.services.records.deleteRecord((await listRecords(first))[0]!.id);
  await second.saveRecord({ title: 'Bill' });
  await signIn(first.services, server);
  await syncInOrder(second, first, second);
  expect([await listTitles(first), await listTitles(second)]).toEqual([['Bill'], ['Bill']]);
});

test('a 401 pauses sync until the next sign-in', async () => {
  const { server, first } = await openSyncPair();
  server.revokeTokens();
  await first.saveRecord({ title: 'Lease' });
  expect((await syncInOrder(first)).phase).toBe('signInRequired');
  first.network.requests = [];
  await first.relaunch();
  expect((await syncInOrder(first)).phase).toBe('signInRequired');
  expect(first.network.requests).toEqual([]);

  await signIn(first.services, server);
  expect((await syncInOrder(first)).phase).toBe('upToDate');
  expect(server.getVersions(EMAIL)).toHaveLength(1);
});

test('a different account gets the records only after confirmation, with the same code', async () => {
  const { server, first } = await openPairWithRecord();
  const { sync } = first.services;
  await sync.signOut();
  await sync.requestCode(OTHER_EMAIL);
  const request = { email: OTHER_EMAIL, code: await server.readCode(OTHER_EMAIL) };
  await expect(sync.signIn(request)).rejects.toMatchObject({ code: 'syncAccountDiffers' });
  expect((await syncInOrder(first)).phase).toBe('off');

  await sync.signIn({ ...request, allowsAccountChange: true });
  await syncInOrder(first);
  expect(server.getVersions(OTHER_EMAIL)).toMatchObject([{ content: { title: 'Lease' } }]);
});

test('the same address in another case needs no confirmation', async () => {
  const { server, first } = await openPairWithRecord();
  const { sync } = first.services;
  await sync.signOut();
  await sync.requestCode(' Mara@Example.com');
  await sync.signIn({ email: ' Mara@Example.com', code: await server.readCode(EMAIL) });
  expect((await syncInOrder(first)).phase).toBe('upToDate');
});

test('deleting cloud data keeps the records of every phone', async () => {
  const { server, first, second } = await openPairWithRecord();
  await first.services.sync.deleteCloudData();
  expect(server.getVersions(EMAIL)).toEqual([]);
  expect([(await syncInOrder(first)).phase, (await syncInOrder(second)).phase]).toEqual(['off', 'signInRequired']);
  expect(await listRecords(first)).toMatchObject([{ syncState: 'local', parts: [{ isFileMissing: false }] }]);
  expect(await listTitles(second)).toEqual(['Lease']);
});

test('signing in after deleting cloud data uploads everything again', async () => {
  const { server, first } = await openPairWithRecord();
  await first.services.sync.deleteCloudData();
  await signIn(first.services, server);
  await syncInOrder(first);
  expect(server.getAccount(EMAIL).parts.size).toBe(1);
});

test('a failed deletion of cloud data leaves sync on', async () => {
  const { first } = await openPairWithRecord();
  first.network.interceptor = ({ method }, send) =>
    method === 'DELETE' ? createErrorResponse(503, 'unavailable') : send();
  await expect(first.services.sync.deleteCloudData()).rejects.toMatchObject({ code: 'syncServerFailed' });
  expect((await syncInOrder(first)).phase).toBe('upToDate');
});
