// Compares the service with a naive implementation of the rules, on generated libraries.
import fc from 'fast-check';

import { parseQuery } from '@/services/search/parseQuery';
import { addFarSpellings, addNearSpellings } from '@/services/search/widenTerm';

import { getHighlights, openSearchLibrary, type SearchLibrary } from '../../support/openSearchLibrary';

interface Document {
  title: string;
  note: string;
  pages: string[];
  createdAt: number;
}

/** Words this short have no close matches, and an alphabet this small makes them collide often. */
const shortWord = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 2, maxLength: 4 });
const phrase = fc.array(shortWord, { maxLength: 3 }).map((words) => words.join(' '));
const documentArbitrary = fc.record({
  title: phrase,
  note: phrase,
  pages: fc.array(phrase, { maxLength: 3 }),
  createdAt: fc.nat(5),
});

function containsWord(text: string, word: string): boolean {
  return word.length > 2 ? text.includes(word) : ` ${text}`.includes(` ${word}`);
}

/** Returns `<index>:title` and `<index>:content` in the order of the results. */
function searchNaively(documents: Map<number, Document>, words: string[]): string[] {
  const containsAll = (...texts: string[]) => words.every((word) => containsWord(texts.join(' '), word));
  const newestFirst = [...documents].sort(
    ([firstIndex, first], [secondIndex, second]) => second.createdAt - first.createdAt || secondIndex - firstIndex,
  );
  const titleHits = newestFirst.filter(([, { title }]) => containsAll(title));
  const contentHits = newestFirst.filter(([, { title, note, pages }]) =>
    containsAll(containsAll(title) ? '' : title, note, ...pages),
  );
  return [...titleHits.map(([index]) => `${index}:title`), ...contentHits.map(([index]) => `${index}:content`)];
}

async function addDocuments(library: SearchLibrary, documents: Document[]): Promise<void> {
  for (const [index, { pages, ...fields }] of documents.entries()) {
    await library.addRecord({ ...fields, id: String(index), parts: [{ pages }] });
  }
}

test('results, their order and their paging equal those of a naive search, also after deletions', async () => {
  const library = await openSearchLibrary();
  const documents = fc.sample(documentArbitrary, { seed: 1, numRuns: 40 });
  await addDocuments(library, documents);
  const remaining = new Map(documents.entries());
  for (let index = 0; index < documents.length; index += 4) {
    await library.services.records.deleteRecord(String(index));
    remaining.delete(index);
  }

  const queryWords = fc.array(shortWord, { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(queryWords, fc.integer({ min: 3, max: 20 }), async (words, pageSize) => {
      const hits = await library.findHits(words.join(' '), pageSize);
      const labels = hits.map(({ record, field }) => `${record.id}:${field === 'title' ? 'title' : 'content'}`);
      expect(labels.filter((label, index) => label !== labels[index - 1])).toEqual(searchNaively(remaining, words));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('any part of a stored text finds it, with a highlight', async () => {
  const pieces = [...'abßŁé押金が한🏠0127', ...`.,/-:'"*%_ `, 'कि', 'ﬁ'];
  const word = fc.string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 8 });
  const texts = fc.sample(fc.array(word, { minLength: 1, maxLength: 4 }), { seed: 1, numRuns: 60 });
  const library = await openSearchLibrary(texts.map((words, id) => ({ id: String(id), note: words.join('\n') })));

  for (const [id, words] of texts.entries()) {
    for (const query of words.filter((candidate) => parseQuery(candidate).terms.length > 0)) {
      const hit = (await library.findHits(query)).find(({ record }) => record.id === String(id));
      expect({ query, hasHighlight: hit && getHighlights(hit.excerpt).length > 0 }).toEqual({
        query,
        hasHighlight: true,
      });
    }
  }
});

test('every word within the allowed edits is a close word', async () => {
  const edit = fc.record({ type: fc.constantFrom('insert', 'delete', 'replace', 'swap'), offset: fc.nat(20) });
  const word = fc.shuffledSubarray([...'abcdefghijklmnop'], { minLength: 5, maxLength: 12 });
  const library = await openSearchLibrary();

  await fc.assert(
    fc.asyncProperty(word, edit, edit, async (letters, ...edits) => {
      const misread = [...letters];
      // From the end, and two characters apart, so that the edits do not overlap.
      let limit = letters.length - 1;
      for (const { type, offset } of edits.slice(0, letters.length >= 8 ? 2 : 1)) {
        if (limit < 1) break;
        const index = offset % limit;
        const replacements = { insert: ['x', misread[index]!], delete: [], replace: ['x'] };
        if (type === 'swap') misread.splice(index, 2, misread[index + 1]!, misread[index]!);
        else misread.splice(index, 1, ...replacements[type]);
        limit = index - 1;
      }
      const [query, storedWord] = [letters.join(''), misread.join('')];
      fc.pre(!storedWord.includes(query));
      await library.addRecord({ note: storedWord });

      const { database } = library.services.context;
      const far = await addFarSpellings(database, await addNearSpellings(database, parseQuery(query).terms[0]!));
      expect(far.closeWords).toContainEqual(expect.objectContaining({ word: storedWord }));
    }),
    { seed: 1, numRuns: 200 },
  );
});
