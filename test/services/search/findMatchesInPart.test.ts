import { writePageText } from '@/services/search/searchIndex';

import { createPagedRecord, getHighlights, openSearchLibrary } from '../../support/openSearchLibrary';

async function findMatches(pages: string[], query: string) {
  const library = await openSearchLibrary([createPagedRecord('Another record', query)]);
  const record = await library.addRecord(createPagedRecord('-', ...pages));
  return library.services.search.findMatchesInPart(record.parts[0]!.id, query);
}

test('every page with a query word is listed in order, with its ranges and an excerpt', async () => {
  expect(await findMatches(['Deposit, deposit', 'Rent', 'The pet'], 'pet deposit')).toMatchObject([
    {
      page: 1,
      matches: [
        { start: 0, end: 7, rectangles: [] },
        { start: 9, end: 16, rectangles: [] },
      ],
    },
    { page: 3, excerpt: { text: 'The pet', ranges: [{ start: 4, end: 7 }] } },
  ]);
});

test('a short word that starts with a digit matches after a number', async () => {
  const pages = await findMatches(['Block 12 1a'], '1a');
  expect(pages.map((page) => getHighlights(page.excerpt))).toEqual([['1a']]);
});

test('a word that the part lacks matches closely', async () => {
  const pages = await findMatches(['Rent', 'Deposlt paid'], 'deposit');
  expect(pages.map((page) => getHighlights(page.excerpt))).toEqual([['Deposlt']]);
});

test('a word that the part has does not match closely', async () => {
  expect(await findMatches(['least', 'lease'], 'lease')).toMatchObject([{ page: 2 }]);
});

test('a query without a word matches no page', async () => {
  expect(await findMatches(['** lease'], '**')).toEqual([]);
});

test('a match has the rectangle of each recognized word that it touches', async () => {
  const library = await openSearchLibrary();
  const { parts } = await library.addRecord(createPagedRecord('-'));
  const [label, first, second] = [0.1, 0.3, 0.5].map((x) => ({ x, y: 0.2, width: 0.15, height: 0.05 }));
  const wordBoxes = [
    { ...label!, start: 0, end: 3 },
    { ...first!, start: 4, end: 8 },
    { ...second!, start: 9, end: 13 },
  ];
  const { context, search } = library.services;
  await writePageText(context.database, parts[0]!.id, { page: 1, text: 'No. 7204 5518', wordBoxes });

  const [page] = await search.findMatchesInPart(parts[0]!.id, '72045518');
  expect(page?.matches).toEqual([{ start: 4, end: 13, rectangles: [first, second] }]);
});
