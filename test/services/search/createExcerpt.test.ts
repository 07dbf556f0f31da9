import { createExcerpt } from '@/services/search/createExcerpt';
import { createMatchFinder } from '@/services/search/matchRanges';
import { parseQuery } from '@/services/search/parseQuery';
import type { Excerpt } from '@/services/search/types';

import { getHighlights, openSearchLibrary } from '../../support/openSearchLibrary';

const FILLER = 'some other words '.repeat(30);

function getExcerpt(text: string, query: string): Excerpt {
  return createExcerpt(text, createMatchFinder(parseQuery(query).terms)(text), 120);
}

test('short text is shown whole, on one line', () => {
  expect(getExcerpt('\n Security\n\n  Deposit \n', 'deposit')).toEqual({
    text: 'Security Deposit',
    ranges: [{ start: 9, end: 16 }],
  });
});

test('long text is cut between words, to about 120 characters', () => {
  const { text } = getExcerpt(`${FILLER}deposit ${FILLER}`, 'deposit');
  expect(text).toMatch(/^…((some|other|words) )+deposit( (some|other|words))+…$/);
  expect(text.length).toBeGreaterThan(100);
  expect(text.length).toBeLessThanOrEqual(122);
});

test('a match at the end gets its context from before it', () => {
  expect(getExcerpt(`${FILLER}deposit`, 'deposit').text).toMatch(/^….{100,} deposit$/);
});

test('the excerpt is taken where the query words stand together', () => {
  const excerpt = getExcerpt(`pet ${FILLER}deposit ${FILLER}a deposit for the pet ${FILLER}`, 'pet deposit');
  expect(getHighlights(excerpt)).toEqual(['deposit', 'pet']);
});

test('overlapping matches become one range', () => {
  expect(getHighlights(getExcerpt('Kündigungsfrist', 'kundigung gungsfr'))).toEqual(['Kündigungsfr']);
});

test('a cut never splits a surrogate pair', () => {
  const { text } = getExcerpt(`${'🏠'.repeat(100)}.deposit${'🏠'.repeat(100)}`, 'deposit');
  expect(text).toMatch(/^…🏠+\.deposit🏠+…$/u);
});

test('the service returns a longer excerpt on request', async () => {
  const library = await openSearchLibrary([{ note: `${FILLER}deposit ${FILLER}` }]);
  const { hits } = await library.services.search.searchRecords('deposit', null, { excerptLength: 400 });
  expect(hits[0]?.excerpt.text).toMatch(/^….{380,400}…$/);
});
