import { randomUUID } from 'node:crypto';

import type { SyncContent } from '@/api/syncSchemas';
import { MIN_FREE_BYTES } from '@/services/files/storageLimits';
import { mergeVersions } from '@/services/sync/mergeVersions';

import type { FakeRequest } from '../../fakes/syncServer/createFakeSyncServer';
import { createErrorResponse, pushVersion } from '../../fakes/syncServer/fakeAccount';
import { createContent, createVersion } from '../../support/sync/createVersion';
import { editRecord } from '../../support/sync/editRecord';
import { listRecords, listTitles, openSyncPair, syncInOrder } from '../../support/sync/openSyncLibrary';
import { EMAIL } from '../../support/sync/signIn';
import { createTextFile } from '../../support/testFiles';

function isDownload({ method, url }: FakeRequest): boolean {
  return method === 'GET' && url.pathname.startsWith('/sync/parts/');
}

/** The server has "Lease", with a file, and then "Note", without one. The second library has neither. */
async function openPairWithUploads() {
  const pair = await openSyncPair();
  const lease = await pair.first.saveRecord({ title: 'Lease', files: [createTextFile('rent')] });
  await pair.first.saveRecord({ title: 'Note' });
  await syncInOrder(pair.first);
  return { ...pair, lease };
}

test('all pages are pulled, beyond the free limit', async () => {
  const { server, second } = await openSyncPair();
  server.pageSize = 3;
  for (let index = 0; index < 8; index++) pushVersion(server.getAccount(EMAIL), createVersion());
  await syncInOrder(second);
  expect(await second.services.billing.getStatus()).toMatchObject({ fullAccess: false, activeCount: 8 });
});

test('progress counts the records of all pages', async () => {
  const { server, second } = await openPairWithUploads();
  server.pageSize = 1;
  let progress: unknown;
  second.network.interceptor = async (request, send) => {
    if (isDownload(request)) progress = (await second.services.sync.getStatus()).progress;
    return send();
  };
  await syncInOrder(second);
  expect(progress).toEqual({ direction: 'download', completedCount: 0, totalCount: 2, fraction: 0 });
});

test.each([
  ['syncTransferFailed', () => Promise.reject(new Error('Reset'))],
  ['syncDownloadDamaged', () => ({ status: 200, body: new TextEncoder().encode('RENT') })],
  ['syncFileNotFound', () => createErrorResponse(404, 'not_found')],
])('a download that ends in %s blocks nothing and is retried after a relaunch', async (code, respond) => {
  const { second, lease } = await openPairWithUploads();
  second.network.interceptor = (request, send) => (isDownload(request) ? respond() : send());
  expect((await syncInOrder(second)).failures).toMatchObject([{ title: 'Lease', error: { code } }]);
  expect(await listTitles(second)).toEqual(['Note']);
  expect(await second.adapters.files.listDirectory(`${second.adapters.files.libraryUri}/originals`)).toEqual([]);

  second.network.interceptor = null;
  await second.relaunch();
  expect((await syncInOrder(second)).phase).toBe('upToDate');
  const record = await second.services.records.getRecord(lease.id);
  expect(await second.adapters.files.computeSha256(record!.parts[0]!.uri)).toBe(lease.parts[0]!.sha256);
});

test('a version whose file was removed by a newer one is replaced by the newer one', async () => {
  const { first, second, lease } = await openPairWithUploads();
  second.network.interceptor = async (request, send) => {
    if (isDownload(request)) await first.services.records.deleteRecord(lease.id).then(() => syncInOrder(first));
    return send();
  };
  expect((await syncInOrder(second, second)).phase).toBe('upToDate');
  expect(await listTitles(second)).toEqual(['Note']);
});

test('a download that would leave too little free space waits until there is enough', async () => {
  const { second } = await openPairWithUploads();
  second.fakes.disk.freeBytes = MIN_FREE_BYTES;
  expect((await syncInOrder(second)).failures).toMatchObject([{ error: { code: 'notEnoughSpace' } }]);
  second.fakes.disk.freeBytes = 2 * MIN_FREE_BYTES;
  await syncInOrder(second);
  expect(await listTitles(second)).toEqual(['Lease', 'Note']);
});

test('saving does not wait for a download', async () => {
  const { second } = await openPairWithUploads();
  second.network.interceptor = async (request, send) => {
    if (isDownload(request)) await second.saveRecord({ title: 'Meanwhile', files: [createTextFile('a')] });
    return send();
  };
  await syncInOrder(second);
  expect(await listTitles(second)).toEqual(['Lease', 'Meanwhile', 'Note']);
});

test('a part that is deleted during the download of another is downloaded too', async () => {
  const { first, second, lease } = await openPairWithUploads();
  await syncInOrder(second);
  await editRecord(first.services, lease.id, {}, ({ id }) => first.services.drafts.addText(id, 'deposit'));
  second.network.interceptor = async (request, send) => {
    if (isDownload(request)) await second.services.records.deleteRecord(lease.id);
    return send();
  };
  await syncInOrder(first, second);
  const [copy] = await listRecords(second);
  expect(copy).toMatchObject({ isConflictCopy: true, parts: [{ isFileMissing: false }, { isFileMissing: false }] });
});

const PART = { id: randomUUID(), kind: 'file', filename: 'a', mime: '', sizeBytes: 1, sha256: 'a'.repeat(64) };

test.each<[string, object]>([
  ['a path as a part id', { parts: [{ ...PART, id: '../sheaf' }] }],
  ['a repeated part', { parts: [PART, PART] }],
  ['an unknown field', { tags: [] }],
  ['a time that is not a date', { createdAt: Number.MAX_SAFE_INTEGER }],
])('a version with %s is reported, and blocks nothing', async (_, fields) => {
  const { server, second } = await openSyncPair();
  const account = server.getAccount(EMAIL);
  for (const id of [PART.id, '../sheaf']) account.parts.set(id, new Uint8Array(1));
  pushVersion(account, createVersion(createContent(fields as Partial<SyncContent>)));
  pushVersion(account, createVersion(createContent({ title: 'Valid' })));
  expect((await syncInOrder(second)).failures).toMatchObject([{ error: { code: 'syncInvalidResponse' } }]);
  expect(await listTitles(second)).toEqual(['Valid']);
  expect(second.network.requests.join()).not.toContain('/sync/parts');
});

test('a version that gives a stored part other bytes is refused', async () => {
  const { server, first, lease } = await openPairWithUploads();
  const part = { ...PART, kind: 'file', id: lease.parts[0]!.id } as const;
  pushVersion(server.getAccount(EMAIL), createVersion(createContent({ parts: [part] })));
  expect((await syncInOrder(first)).failures).toMatchObject([{ error: { code: 'syncInvalidResponse' } }]);
});

test('a deleted copy is not created again by the same conflict', async () => {
  const { server, second } = await openSyncPair();
  const account = server.getAccount(EMAIL);
  const base = createVersion();
  const [loser, winner] = [createVersion(createContent(), base), createVersion(null, base)];
  const copy = mergeVersions(loser, winner).copy!;
  for (const version of [loser, copy]) pushVersion(account, version);
  await syncInOrder(second);
  await second.services.records.deleteRecord(copy.id);
  // As after a restore, the winner arrives without the loser in its history.
  account.records.delete(base.id);
  pushVersion(account, winner);
  await syncInOrder(second);
  expect(await listTitles(second)).toEqual([]);
  expect(server.getVersions(EMAIL).map((version) => version.content)).toEqual([null, null]);
});

test('a missing original is downloaded again after a relaunch', async () => {
  const { first, lease } = await openPairWithUploads();
  const { uri, sha256 } = lease.parts[0]!;
  await first.adapters.files.removeEntry(uri);
  await first.relaunch();
  expect((await syncInOrder(first)).phase).toBe('upToDate');
  expect(await first.adapters.files.computeSha256(uri)).toBe(sha256);
});

test('an open edit of a record that sync deletes is saved as a copy with its files', async () => {
  const { first, second, lease } = await openPairWithUploads();
  await syncInOrder(second);
  await editRecord(second.services, lease.id, { title: 'Edited' }, async () => {
    await first.services.records.deleteRecord(lease.id);
    await syncInOrder(first, second);
  });
  await syncInOrder(second, first);
  expect((await listRecords(first))[0]).toMatchObject({ title: 'Edited', parts: [{ isFileMissing: false }] });
});
