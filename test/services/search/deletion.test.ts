import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import fc from 'fast-check';

import { listFilesBelow } from '../../support/libraryFiles';
import { createPagedRecord, openSearchLibrary } from '../../support/openSearchLibrary';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';

/** Returns those of `words` whose bytes occur in the library or the cache, in any case. */
function findStoredWords({ adapters: { directory } }: TestLibrary, words: string[]): string[] {
  const content = listFilesBelow(pathToFileURL(directory).href)
    .map((path) => path + readFileSync(join(directory, path), 'utf8'))
    .join('\n')
    .toLowerCase();
  return words.filter((word) => content.includes(word));
}

const RECORD_WORDS = ['zanzibar', 'quokka', 'xylograph', 'marzipan'];
// `kqx` is as long as a trigram, and so would also show in the FTS5 tables.
const PHOTO_WORDS = ['fjordland', 'łódź', 'lodz', 'kqx', '押金', '押 金', '72045518', 'wombat'];

async function openLibraryWithSecrets() {
  const library = await openTestLibrary();
  await library.saveRecord({ title: 'Lease', files: [createTextFile('Monthly rent and deposit')] });
  library.fakes.recognizer.enqueueResult('Monthly rent in Fjordland and Łódź kqx 押金 7204 5518');
  const record = await library.saveRecord({
    title: 'Zanzibar lease',
    note: 'Ask the quokka',
    files: [
      await createJpeg('', { filename: 'wombat.jpg' }),
      await createPdf(['The tenant pays the monthly rent.', 'The xylograph belongs to the landlord of the flat.']),
      createTextFile('Marzipan deposit'),
    ],
  });
  await library.waitForIndexing();
  expect(findStoredWords(library, [...RECORD_WORDS, ...PHOTO_WORDS])).toEqual([...RECORD_WORDS, ...PHOTO_WORDS]);
  return { library, record };
}

test('deleting a record leaves none of its unique words in any file', async () => {
  const { library, record } = await openLibraryWithSecrets();
  await library.services.records.deleteRecord(record.id);
  expect(findStoredWords(library, [...RECORD_WORDS, ...PHOTO_WORDS])).toEqual([]);
});

test('removing a part leaves none of its unique words in any file', async () => {
  const { library, record } = await openLibraryWithSecrets();
  const { drafts } = library.services;
  const draft = await drafts.openEditDraft(record.id);
  await drafts.removePart(draft.id, record.parts[0]!.id);
  await drafts.saveDraft(draft.id);
  expect(findStoredWords(library, [...RECORD_WORDS, ...PHOTO_WORDS])).toEqual(RECORD_WORDS);
});

test('deleted words are gone from a library whose tables have split and merged many pages', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'ghijklmnopqrstuvwxyz'), minLength: 9, maxLength: 14 });
  const wordLists = fc.sample(fc.array(word, { minLength: 60, maxLength: 120 }), {
    seed: 1,
    numRuns: 60,
    unbiased: true,
  });
  const library = await openSearchLibrary();
  const deletedWords: string[] = [];
  for (const [index, words] of wordLists.entries()) {
    await library.addRecord({ ...createPagedRecord(words[0]!, words.join(' ')), id: String(index) });
  }
  for (const [index, words] of wordLists.entries()) {
    if (index % 3 === 0) continue;
    await library.services.records.deleteRecord(String(index));
    deletedWords.push(...words);
  }
  expect(findStoredWords(library, deletedWords)).toEqual([]);
});
