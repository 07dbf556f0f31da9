// The fixture was written by release 1.0.0. It never changes, and every later release must pass these tests.
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { createTestAdapters } from '../support/createTestAdapters';
import { hashFile, listStoredFiles } from '../support/libraryFiles';
import { openTestLibrary } from '../support/openTestLibrary';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/library-1.0.0');

async function openFixture() {
  const adapters = await createTestAdapters();
  cpSync(FIXTURE_DIRECTORY, join(adapters.directory, 'library'), { recursive: true });
  const storedPaths = listStoredFiles(adapters.files);
  const { services } = await openTestLibrary({ adapters });
  const [summary] = (await services.library.listRecords({ type: 'all' })).records;
  return { ...services, adapters, storedPaths, lease: (await services.records.getRecord(summary!.id))! };
}

test('a record keeps its fields, parts and reminder', async () => {
  expect((await openFixture()).lease).toMatchObject({
    title: 'Apartment lease',
    note: 'Kündigungsfrist: three months',
    category: { name: 'Home', color: 'teal' },
    parts: [
      { filename: 'photo.jpg', indexState: 'done' },
      { filename: 'lease.pdf', indexState: 'done', pageCount: 2 },
      { filename: 'note.txt', indexState: 'notApplicable' },
    ],
    reminders: [{ label: 'Rent', dueDate: '2027-01-31', repeat: 'monthly', completedThrough: '2027-01-31' }],
  });
});

test('originals match their hashes', async () => {
  const { parts } = (await openFixture()).lease;
  expect(parts.map((part) => hashFile(part.uri))).toEqual(parts.map((part) => part.sha256));
});

test('the launch removes no file', async () => {
  const { adapters, storedPaths } = await openFixture();
  expect(listStoredFiles(adapters.files)).toEqual(storedPaths);
});

test('an archived record keeps its failed part', async () => {
  const { records } = await (await openFixture()).library.listRecords({ type: 'archived' });
  expect(records).toMatchObject([{ title: 'Old receipt', indexStatus: 'failed' }]);
});

test.each([
  ['gazebo', { field: 'text', page: 2 }],
  ['7204', { field: 'text', part: { filename: 'photo.jpg' } }],
  ['frist', { field: 'note' }],
])('search finds %s', async (query, expectedHit) => {
  expect((await (await openFixture()).search.searchRecords(query)).hits).toMatchObject([expectedHit]);
});

test('a recognized word keeps its box', async () => {
  const { lease, search } = await openFixture();
  const [page] = await search.findMatchesInPart(lease.parts[0]!.id, 'agreement');
  expect(page?.matches[0]?.rectangles).toHaveLength(1);
});

test('the kept draft can be saved', async () => {
  const { drafts, records } = await openFixture();
  const { recordId } = await drafts.saveDraft((await drafts.openNewDraft()).id);
  expect(await records.getRecord(recordId)).toMatchObject({ title: 'Unsaved passport', parts: [{ kind: 'text' }] });
});

test('a shared copy keeps its settings and redactions', async () => {
  const { lease, watermark } = await openFixture();
  expect(await watermark.listSharedCopies(lease.id)).toMatchObject([
    { purpose: 'For the bank', options: { color: 'red' }, pages: [{ redactions: [{ x: 0.1, y: 0.2 }] }] },
  ]);
});

test('the chat keeps its answer and quote', async () => {
  const { assistant, lease } = await openFixture();
  const { exchanges } = await assistant.listExchanges();
  expect(JSON.stringify(exchanges)).toContain('It is shared.');
  expect(exchanges[0]?.quotes).toContainEqual(
    expect.objectContaining({ record: expect.objectContaining({ id: lease.id }), page: 2 }),
  );
});

test('the account and an unsynced deletion are kept', async () => {
  expect(await (await openFixture()).sync.getStatus()).toMatchObject({ email: 'mara@example.com', unsyncedCount: 1 });
});

test('settings keep their values', async () => {
  const { assistant, indexing, lock, watermark } = await openFixture();
  expect(lock.store.getState().isLocked).toBe(true);
  expect(await indexing.getScript()).toBe('chinese');
  expect(await watermark.getOptions()).toMatchObject({ color: 'red' });
  expect(await assistant.getSettings()).toMatchObject({
    endpoint: 'https://ai.example.com/v1',
    model: 'example-model',
  });
});

test('deleting a record removes its search terms', async () => {
  const { lease, records, search } = await openFixture();
  await records.deleteRecord(lease.id);
  expect((await search.searchRecords('gazebo')).hits).toEqual([]);
});
