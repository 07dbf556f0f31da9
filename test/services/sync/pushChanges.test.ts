import { createErrorResponse } from '../../fakes/syncServer/fakeAccount';
import { editRecord } from '../../support/sync/editRecord';
import { listRecords, listTitles, openSyncPair, syncInOrder } from '../../support/sync/openSyncLibrary';
import { EMAIL } from '../../support/sync/signIn';
import { createTextFile } from '../../support/testFiles';

test('an edit made during a push stays pending', async () => {
  const { first } = await openSyncPair();
  const { id } = await first.saveRecord({ title: 'Lease' });
  const statesAtPush: unknown[] = [];
  first.network.interceptor = async ({ method }, send) => {
    if (method !== 'POST') return send();
    statesAtPush.push((await first.services.records.getRecord(id))?.syncState);
    if (statesAtPush.length === 1) await editRecord(first.services, id, { title: 'Edited' });
    return send();
  };
  await syncInOrder(first);
  expect(statesAtPush).toEqual(['pending', 'pending']);
  expect(await listRecords(first)).toMatchObject([{ title: 'Edited', syncState: 'synced' }]);
});

test('a refused record does not block the others, and is listed with its cause', async () => {
  const { server, first, second } = await openSyncPair();
  server.quotaBytes = 5;
  await first.saveRecord({ title: 'Large', files: [createTextFile('more than five bytes')] });
  await first.saveRecord({ title: 'Small', files: [createTextFile('few')] });
  expect(await syncInOrder(first)).toMatchObject({
    phase: 'error',
    failures: [{ title: 'Large', error: { code: 'syncQuotaExceeded' } }],
  });
  expect(await listRecords(first)).toMatchObject([{ syncState: 'error' }, { syncState: 'synced' }]);
  await syncInOrder(second);
  expect(await listTitles(second)).toEqual(['Small']);
});

test('an upload that always fails does not block the others', async () => {
  const { server, first } = await openSyncPair();
  await first.saveRecord({ title: 'With file', files: [createTextFile('a')] });
  await first.saveRecord({ title: 'Without file' });
  first.network.interceptor = ({ method }, send) => (method === 'PUT' ? Promise.reject(new Error('Reset')) : send());
  await syncInOrder(first);
  expect(server.getVersions(EMAIL)).toMatchObject([{ content: { title: 'Without file' } }]);
});

test('a server that stops answering ends the sync at the first record', async () => {
  const { first } = await openSyncPair();
  for (const title of ['A', 'B', 'C']) await first.saveRecord({ title });
  const { network } = first;
  network.requests = [];
  network.interceptor = (_, send) => (network.requests.length > 1 ? createErrorResponse(503, 'unavailable') : send());
  expect(await syncInOrder(first)).toMatchObject({ phase: 'error', error: { code: 'syncServerFailed' } });
  expect(network.requests).toEqual(['GET /sync/changes', 'POST /sync/records', 'GET /sync/changes']);
  expect((await listRecords(first)).map((record) => record.syncState)).toEqual(['error', 'error', 'error']);
});

test('a record whose original is missing everywhere does not block the others', async () => {
  const { server, first } = await openSyncPair();
  const broken = await first.saveRecord({ title: 'Broken', files: [createTextFile('a')] });
  await first.saveRecord({ title: 'Intact', files: [createTextFile('b')] });
  await first.adapters.files.removeEntry(broken.parts[0]!.uri);
  expect((await syncInOrder(first)).failures).toMatchObject([{ title: 'Broken', error: { code: 'originalMissing' } }]);
  expect(server.getVersions(EMAIL)).toMatchObject([{ content: { title: 'Intact' } }]);
});

test('editing a record uploads none of its parts again', async () => {
  const { first } = await openSyncPair();
  const { id } = await first.saveRecord({ title: 'Lease', files: [createTextFile('a')] });
  await syncInOrder(first);
  await editRecord(first.services, id, { title: 'Edited' });
  first.network.requests = [];
  await syncInOrder(first);
  expect(first.network.requests).toEqual(['GET /sync/changes', 'POST /sync/records']);
});

test('a winner is not pushed until the copy of its loser is', async () => {
  const { server, first, second } = await openSyncPair();
  const { id } = await first.saveRecord({ title: 'Lease' });
  await syncInOrder(first, second);
  await editRecord(first.services, id, { title: 'Loser' });
  await second.services.records.deleteRecord(id);
  second.network.interceptor = ({ body }, send) =>
    String(body).includes('Loser') ? createErrorResponse(422, 'invalid_request') : send();
  await syncInOrder(first, second);
  expect(server.getVersions(EMAIL)).toMatchObject([{ id, content: { title: 'Loser' } }]);

  second.network.interceptor = null;
  await syncInOrder(second, first);
  expect(await listTitles(first)).toEqual(['Loser (copy)']);
});

test('a conflict that the push reveals is merged in the same sync', async () => {
  const { first, second } = await openSyncPair();
  const { id } = await first.saveRecord({ title: 'Lease' });
  await syncInOrder(first, second);
  await editRecord(first.services, id, { title: 'Earlier' });
  second.fakes.system.advanceTime(60_000);
  await editRecord(second.services, id, { title: 'Later' });
  first.network.interceptor = async ({ method }, send) => {
    if (method === 'POST') await syncInOrder(second);
    return send();
  };
  expect((await syncInOrder(first)).phase).toBe('upToDate');
  expect(await listTitles(first)).toEqual(['Earlier (copy)', 'Later']);
});

test('a server that always asks for parts gets a limited number of pushes', async () => {
  const { first } = await openSyncPair();
  await first.saveRecord({ title: 'Lease' });
  first.network.interceptor = ({ method }, send) =>
    method === 'POST' ? { status: 200, body: { status: 'missing_parts', partIds: ['../sheaf.db'] } } : send();
  expect((await syncInOrder(first)).failures).toMatchObject([{ error: { code: 'syncServerFailed' } }]);
  expect(first.network.requests.filter((request) => request.startsWith('PUT'))).toEqual([]);
});

test('a restore that lost a file gets it uploaded again', async () => {
  const { server, first } = await openSyncPair();
  await first.saveRecord({ title: 'Lease', files: [createTextFile('a')] });
  await syncInOrder(first);
  await server.restoreBackup(await server.createBackup());
  server.getAccount(EMAIL).parts.clear();
  await syncInOrder(first);
  expect(server.getAccount(EMAIL).parts.size).toBe(1);
});

test('an idle sync sends one request and scans no table that grows with the library', async () => {
  const { first } = await openSyncPair();
  await first.saveRecord({ title: 'Lease', category: 'Home', files: [createTextFile('a')] });
  await syncInOrder(first);
  const { database } = first.services.context;
  const spies = [jest.spyOn(database, 'getRows'), jest.spyOn(database, 'run')];
  const listDirectory = jest.spyOn(first.adapters.files, 'listDirectory');
  first.network.requests = [];
  await syncInOrder(first);

  const steps: string[] = [];
  for (const [statement, parameters] of spies.flatMap((spy) => [...spy.mock.calls])) {
    const plan = await database.getRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    steps.push(...plan.map((step) => step.detail));
  }
  expect(steps.filter((step) => /^SCAN (record|part)/.test(step) && !step.includes('_unsynced'))).toEqual([]);
  expect(listDirectory).not.toHaveBeenCalled();
  expect(first.network.requests).toEqual(['GET /sync/changes']);
});

test('saving an unchanged record does not displace an edit from another phone', async () => {
  const { first, second } = await openSyncPair();
  const { id } = await first.saveRecord({ title: 'Lease' });
  await syncInOrder(first, second);
  await editRecord(first.services, id, { title: 'Renewed lease' });
  second.fakes.system.advanceTime(60_000);
  await editRecord(second.services, id, {});
  await syncInOrder(first, second);
  expect(await listTitles(second)).toEqual(['Renewed lease']);
});
