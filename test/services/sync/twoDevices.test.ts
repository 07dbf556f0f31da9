// Two phones, the real server and a real SMTP sink. The phones sync by themselves, as the app does.
import { randomUUID } from 'node:crypto';

import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { startServer, type TestServer } from '../../support/startServer';
import { editRecord } from '../../support/sync/editRecord';
import { listRecords, listTitles } from '../../support/sync/openSyncLibrary';
import { signIn } from '../../support/sync/signIn';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';
import { waitUntil } from '../../support/waitUntil';

const SERVER_START_TIMEOUT_MS = 120_000;

let server: TestServer;
let email: string;

async function openPhone(): Promise<TestLibrary> {
  const library = await openTestLibrary({ syncServerUrl: server.url });
  await signIn(library.services, server, email);
  return library;
}

function waitForTitles(libraries: TestLibrary[], titles: string[]): Promise<void> {
  return waitUntil(async () => {
    for (const library of libraries) {
      expect(await listTitles(library)).toEqual(titles);
      expect((await library.services.sync.getStatus()).phase).toBe('upToDate');
    }
  }, 40_000);
}

/** Returns the hashes of the stored files of the first record, in order. */
async function computeHashes(library: TestLibrary): Promise<string[]> {
  const [record] = await listRecords(library);
  return Promise.all(record!.parts.map((part) => library.adapters.files.computeSha256(part.uri)));
}

async function openPhonesWithLease() {
  const phones = [await openPhone(), await openPhone()] as [TestLibrary, TestLibrary];
  const lease = await phones[0].saveRecord({ title: 'Lease', files: [createTextFile('one'), createTextFile('two')] });
  await waitForTitles(phones, ['Lease']);
  return { phones, first: phones[0], second: phones[1], lease };
}

beforeAll(async () => {
  server = await startServer();
}, SERVER_START_TIMEOUT_MS);
afterAll(() => server.stop());
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

test('a new phone gets equal files, working search and scheduled reminders', async () => {
  const oldPhone = await openPhone();
  const lease = await oldPhone.saveRecord({
    title: 'Lease',
    note: 'Flat 4B',
    category: 'Home',
    files: [await createJpeg('Keys'), await createPdf(['Parties', 'Deposit of two months'])],
    reminders: [{ dueDate: '2099-08-31' }],
  });
  await waitForTitles([oldPhone], ['Lease']);
  await oldPhone.close();

  const newPhone = await openTestLibrary({ syncServerUrl: server.url });
  newPhone.fakes.notifier.permission = 'granted';
  await signIn(newPhone.services, server, email);
  await waitForTitles([newPhone], ['Lease']);
  expect(await listRecords(newPhone)).toMatchObject([
    { id: lease.id, note: 'Flat 4B', category: { name: 'Home' }, reminders: lease.reminders },
  ]);
  expect(await computeHashes(newPhone)).toEqual(lease.parts.map((part) => part.sha256));
  await waitUntil(async () => {
    expect((await newPhone.services.search.searchRecords('deposit')).hits).toMatchObject([{ page: 2 }]);
    expect(newPhone.fakes.notifier.scheduled).not.toHaveLength(0);
  });
});

test('an edit and a reordering reach the other phone', async () => {
  const { phones, first, second, lease } = await openPhonesWithLease();
  await editRecord(second.services, lease.id, { title: 'Edited' }, ({ id, parts }) =>
    second.services.drafts.movePart(id, parts[1]!.id, 0),
  );
  await waitForTitles(phones, ['Edited']);
  expect(await computeHashes(first)).toEqual(lease.parts.map((part) => part.sha256).reverse());
});

test('a deletion removes the record and its files from the other phone', async () => {
  const { phones, first, second, lease } = await openPhonesWithLease();
  await second.services.records.deleteRecord(lease.id);
  await waitForTitles(phones, []);
  expect(await first.adapters.files.listDirectory(`${first.adapters.files.libraryUri}/originals`)).toEqual([]);
});

test('offline edits on both phones leave the later one, and the earlier one as a copy with its files', async () => {
  const { phones, first, second, lease } = await openPhonesWithLease();
  for (const { fakes } of phones) fakes.connection.setOnline(false);
  await editRecord(first.services, lease.id, { title: 'Earlier' });
  second.fakes.system.advanceTime(60_000);
  await editRecord(second.services, lease.id, { title: 'Later' }, ({ id, parts }) =>
    second.services.drafts.removePart(id, parts[0]!.id),
  );
  for (const { fakes } of phones) fakes.connection.setOnline(true);
  await waitForTitles(phones, ['Earlier (copy)', 'Later']);
  expect(await computeHashes(second)).toEqual(lease.parts.map((part) => part.sha256));
});

test(
  'a server restored from a backup gets the later saves and deletions back',
  async () => {
    const { phones, first, second, lease } = await openPhonesWithLease();
    const backup = await server.createBackup();
    await first.services.records.deleteRecord(lease.id);
    const bill = await second.saveRecord({ title: 'Bill', files: [createTextFile('total')] });
    await waitForTitles(phones, ['Bill']);
    await server.restoreBackup(backup);
    for (const { services } of phones) await services.sync.syncNow();

    const newPhone = await openPhone();
    await waitForTitles([...phones, newPhone], ['Bill']);
    expect(await computeHashes(newPhone)).toEqual([bill.parts[0]!.sha256]);
  },
  SERVER_START_TIMEOUT_MS,
);
