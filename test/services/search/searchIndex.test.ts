import { createNextVersion, writeRecord } from '@/services/records/recordStore';
import type { RecordContent } from '@/services/records/types';
import { removePartText, writePageText } from '@/services/search/searchIndex';

import { createPagedRecord, openSearchLibrary, type SearchLibrary } from '../../support/openSearchLibrary';

const INDEX_TABLES = ['search_record', 'search_entry', 'search_word', 'search_posting'];

async function rewriteRecord({ services, adapters }: SearchLibrary, record: RecordContent): Promise<void> {
  await services.context.database.runTransaction(async (sql) =>
    writeRecord(sql, record, await createNextVersion(sql, adapters.system, record.id)),
  );
}

function writePage({ services }: SearchLibrary, record: RecordContent, page: number, text: string): Promise<void> {
  return services.context.database.runTransaction((sql) =>
    writePageText(sql, record.parts[0]!.id, { page, text, wordBoxes: null }),
  );
}

async function countChangedRows({ services }: SearchLibrary, work: () => Promise<unknown>): Promise<number> {
  const getTotal = async () =>
    (await services.context.database.getRows<{ total: number }>('SELECT total_changes() AS total'))[0]!.total;
  const totalBefore = await getTotal();
  await work();
  return (await getTotal()) - totalBefore;
}

test('an edit replaces the words of the title and the note', async () => {
  const library = await openSearchLibrary();
  const record = await library.addRecord({ title: 'Lease', note: 'keys' });
  await rewriteRecord(library, { ...record, title: 'Contract', note: 'fob' });

  const results = await Promise.all(['lease', 'keys', 'contract fob'].map(library.findTitles));
  expect(results).toEqual([[], [], ['Contract']]);
});

test('a page that is written again loses its previous words', async () => {
  const library = await openSearchLibrary();
  const record = await library.addRecord(createPagedRecord('Lease', 'rent keys', 'keys'));
  await writePage(library, record, 1, 'deposit');

  expect(await library.findHits('rent')).toEqual([]);
  expect(await library.findHits('keys')).toMatchObject([{ page: 2 }]);
});

test("removing a part's text keeps its filename searchable", async () => {
  const library = await openSearchLibrary();
  const record = await library.addRecord({ parts: [{ filename: 'rent.pdf', pages: ['rent'] }] });
  await removePartText(library.services.context.database, record.parts[0]!.id);
  expect(await library.findHits('rent')).toMatchObject([{ field: 'filename' }]);
});

describe('a part that two records share', () => {
  async function openSharedPart() {
    const library = await openSearchLibrary();
    const original = await library.addRecord(createPagedRecord('Original', 'deposit'));
    const copy = { ...original, id: 'copy', title: 'Copy' };
    await rewriteRecord(library, copy);
    return { library, original, copy };
  }

  test('is found in both', async () => {
    const { library } = await openSharedPart();
    expect(await library.findTitles('deposit')).toEqual(['Copy', 'Original']);
  });

  test('has a later page found in both', async () => {
    const { library, original } = await openSharedPart();
    await writePage(library, original, 2, 'inventory');
    expect(await library.findTitles('inventory')).toEqual(['Copy', 'Original']);
  });

  test('stays in one record when the other is deleted', async () => {
    const { library, original } = await openSharedPart();
    await library.services.records.deleteRecord(original.id);
    expect(await library.findTitles('deposit')).toEqual(['Copy']);
  });

  test('stays in one record when the other drops it', async () => {
    const { library, copy } = await openSharedPart();
    await rewriteRecord(library, { ...copy, parts: [] });
    expect(await library.findTitles('deposit')).toEqual(['Original']);
  });
});

test('a part that only a draft keeps is found again once a record has it', async () => {
  const library = await openSearchLibrary();
  const record = await library.addRecord(createPagedRecord('Lease', 'deposit'));
  await library.services.drafts.openEditDraft(record.id);
  await rewriteRecord(library, { ...record, parts: [] });
  await writePage(library, record, 2, 'inventory');
  expect(await library.findTitles('deposit')).toEqual([]);

  await rewriteRecord(library, record);
  expect(new Set(await library.findTitles('deposit inventory'))).toEqual(new Set(['Lease']));
});

test('deleting every record empties the index', async () => {
  const library = await openSearchLibrary();
  const record = await library.addRecord({
    title: 'Lease 租房合同',
    note: 'No. 7204 5518 🏠',
    parts: [{ filename: 'lease.pdf', pages: Array.from({ length: 60 }, (_, index) => `page ${index}`) }],
  });
  await library.services.records.deleteRecord(record.id);

  const rows = await Promise.all(
    INDEX_TABLES.map((table) => library.services.context.database.getRows(`SELECT * FROM ${table}`)),
  );
  expect(rows.flat()).toEqual([]);
});

describe('the rows that a change writes do not depend on the pages already stored', () => {
  test.each<[string, (library: SearchLibrary, record: RecordContent) => Promise<unknown>]>([
    ['archiving', (library, record) => library.services.records.setArchived(record.id, true)],
    ['editing the title', (library, record) => rewriteRecord(library, { ...record, title: 'Contract' })],
    ['storing a page', (library, record) => writePage(library, record, 100, 'rent and keys')],
  ])('%s', async (_name, change) => {
    const changeCounts = [];
    for (const pageCount of [1, 40]) {
      const library = await openSearchLibrary();
      const record = await library.addRecord(createPagedRecord('Lease', ...Array(pageCount).fill('rent and deposit')));
      changeCounts.push(await countChangedRows(library, () => change(library, record)));
    }
    expect(changeCounts[1]).toBe(changeCounts[0]);
  });
});

test('repeating a search shows a page that was stored in between', async () => {
  const library = await openSearchLibrary();
  const record = await library.addRecord(createPagedRecord('Lease', 'rent'));
  await library.findHits('deposit');
  await writePage(library, record, 2, 'deposit');
  expect(await library.findTitles('deposit')).toEqual(['Lease']);
});
