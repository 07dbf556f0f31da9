import { createPagedRecord, getHighlights, openSearchLibrary } from '../../support/openSearchLibrary';

test('titles, notes, filenames and pages are searched, and each hit names its field', async () => {
  const library = await openSearchLibrary([
    { title: 'A', parts: [{ pages: ['rent'] }, { pages: ['rent', 'deposit'] }] },
    { title: 'B', parts: [{ filename: 'deposit-receipt.pdf', pages: [] }] },
    { title: 'C', note: 'Ask about the deposit' },
    { title: 'Deposit' },
  ]);
  expect(await library.findHits('deposit')).toMatchObject([
    { field: 'title', part: null, page: null, excerpt: { text: 'Deposit' } },
    { field: 'note', part: null, page: null, excerpt: { text: 'Ask about the deposit' } },
    { field: 'filename', part: { position: 0 }, page: null, excerpt: { text: 'deposit-receipt.pdf' } },
    { field: 'text', part: { position: 1, kind: 'pdf' }, page: 2, excerpt: { text: 'deposit' } },
  ]);
});

test('an archived record is found', async () => {
  const library = await openSearchLibrary([{ title: 'Lease', archived: true }]);
  expect(await library.findHits('lease')).toMatchObject([{ record: { archived: true } }]);
});

test('title hits come first, then the newest, whatever the order of arrival', async () => {
  const library = await openSearchLibrary([
    { title: 'Middle', note: 'lease', createdAt: 3000 },
    { title: 'Newest', note: 'lease', createdAt: 4000 },
    { title: 'Old lease', createdAt: 1000 },
    { title: 'Oldest', note: 'lease', createdAt: 2000 },
  ]);
  expect(await library.findTitles('lease')).toEqual(['Old lease', 'Newest', 'Middle', 'Oldest']);
});

test('the query words may be spread over fields and pages, in any order', async () => {
  const library = await openSearchLibrary([
    { title: 'Flat', note: 'keys', parts: [{ filename: 'signed.pdf', pages: ['rent', 'deposit'] }] },
    { title: 'Flat without one word', note: 'keys', parts: [{ filename: 'signed.pdf', pages: ['rent'] }] },
  ]);
  expect(new Set(await library.findTitles('deposit signed flat rent keys'))).toEqual(new Set(['Flat']));
});

test('the hit is on the page with the most query words', async () => {
  const library = await openSearchLibrary([createPagedRecord('-', 'pet', 'deposit', 'pet deposit', 'deposit')]);
  expect(await library.findHits('pet deposit')).toMatchObject([{ page: 3 }]);
});

test('the hit shows the word that the title lacks', async () => {
  const library = await openSearchLibrary([createPagedRecord('Lease', 'lease', 'deposit')]);
  expect(await library.findHits('lease deposit')).toMatchObject([{ page: 2 }]);
});

test('a record whose title matches also lists its matching page', async () => {
  const library = await openSearchLibrary([createPagedRecord('Lease', 'LEASE AGREEMENT')]);
  expect(await library.findHits('lease')).toMatchObject([{ field: 'title' }, { field: 'text', page: 1 }]);
});

test('a long PDF gives one hit, on its first matching page', async () => {
  const library = await openSearchLibrary([createPagedRecord('-', 'cover', ...Array(60).fill('deposit'))]);
  expect(await library.findHits('deposit')).toMatchObject([{ page: 2 }]);
});

test('a record with many matching parts gives three hits', async () => {
  const library = await openSearchLibrary([{ parts: Array(10).fill({ pages: ['deposit'] }) }]);
  expect((await library.findHits('deposit')).map((hit) => hit.part?.position)).toEqual([0, 1, 2]);
});

test.each([
  ['1250', ['1250', '12:50', '12 50', '12.50']],
  ['12.50', ['12.50', '12:50', '12 50', '1250']],
  ['12 50', ['12 50', '12:50', '12.50', '1250']],
])('the number %s as typed comes before its other spellings', async (query, expectedNotes) => {
  const library = await openSearchLibrary(['1250', '12.50', '12 50', '12:50'].map((note) => ({ note })));
  expect((await library.findHits(query)).map((hit) => hit.excerpt.text)).toEqual(expectedNotes);
});

test('two numbers need not be adjacent', async () => {
  const library = await openSearchLibrary([{ note: 'From 2024 back to 2023' }]);
  const [hit] = await library.findHits('2023 2024');
  expect(getHighlights(hit!.excerpt)).toEqual(['2024', '2023']);
});

test('close matches follow the exact ones, and one edit comes before two', async () => {
  const library = await openSearchLibrary([{ note: 'warranty' }, { note: 'warranly' }, { title: 'Werranly' }]);
  expect(await library.findHits('warranty')).toMatchObject([
    { excerpt: { text: 'warranty' }, isCloseMatch: false },
    { excerpt: { text: 'warranly' }, isCloseMatch: true },
    { excerpt: { text: 'Werranly' }, isCloseMatch: true },
  ]);
});

test('a record with an exact match is not repeated among the close ones', async () => {
  const library = await openSearchLibrary([{ note: 'deposit', parts: [{ pages: ['Deposlt'] }] }]);
  expect(await library.findHits('deposit')).toMatchObject([{ field: 'note', isCloseMatch: false }]);
});

describe('paging', () => {
  test('a page has 20 hits and says that more follow', async () => {
    const library = await openSearchLibrary(Array(21).fill({ note: 'lease' }));
    const page = await library.services.search.searchRecords('lease');
    expect(page).toMatchObject({ hits: { length: 20 }, nextCursor: expect.anything(), hasMoreExactHits: true });
  });

  test('a full last page has no cursor', async () => {
    const library = await openSearchLibrary(Array(20).fill({ note: 'lease' }));
    expect(await library.services.search.searchRecords('lease')).toMatchObject({ nextCursor: null });
  });

  test('a page says when only close matches follow', async () => {
    const library = await openSearchLibrary([{ note: 'lease' }, { note: 'leese' }]);
    const page = await library.services.search.searchRecords('lease', null, { pageSize: 1 });
    expect(page).toMatchObject({ nextCursor: expect.anything(), hasMoreExactHits: false });
  });

  test('a record that is saved between two pages repeats no hit', async () => {
    const library = await openSearchLibrary(['A', 'B'].map((title) => ({ title, note: 'lease' })));
    const { nextCursor } = await library.services.search.searchRecords('lease', null, { pageSize: 1 });
    await library.addRecord({ title: 'C', note: 'lease' });
    const { hits } = await library.services.search.searchRecords('lease', nextCursor);
    expect(hits).toMatchObject([{ record: { title: 'A' } }]);
  });
});

test('a term that occurs in too many words to look up is still found in the oldest record', async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `ref${index}x`);
  const library = await openSearchLibrary([
    createPagedRecord('Ledger', words.join(' ')),
    createPagedRecord('Other', 'nothing'),
  ]);
  expect(await library.findTitles('ref')).toEqual(['Ledger']);
});
