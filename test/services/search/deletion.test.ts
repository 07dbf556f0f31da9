import fc from 'fast-check';

import { createPagedRecord, openSearchLibrary } from '../../support/openSearchLibrary';
import { openTestLibrary } from '../../support/openTestLibrary';
import { createUniqueWords, findStoredUniqueWords, findStoredWords } from '../../support/storedWords';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';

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
  expect(findStoredWords(library.adapters.directory, [...RECORD_WORDS, ...PHOTO_WORDS])).toEqual([
    ...RECORD_WORDS,
    ...PHOTO_WORDS,
  ]);
  return { library, record };
}

test('deleting a record leaves none of its unique words in any file', async () => {
  const { library, record } = await openLibraryWithSecrets();
  await library.services.records.deleteRecord(record.id);
  expect(findStoredWords(library.adapters.directory, [...RECORD_WORDS, ...PHOTO_WORDS])).toEqual([]);
});

test('removing a part leaves none of its unique words in any file', async () => {
  const { library, record } = await openLibraryWithSecrets();
  const { drafts } = library.services;
  const draft = await drafts.openEditDraft(record.id);
  await drafts.removePart(draft.id, record.parts[0]!.id);
  await drafts.saveDraft(draft.id);
  expect(findStoredWords(library.adapters.directory, [...RECORD_WORDS, ...PHOTO_WORDS])).toEqual(RECORD_WORDS);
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
  expect(findStoredWords(library.adapters.directory, deletedWords)).toEqual([]);
});

test('deleted titles are gone from a database of more than 50 MB', async () => {
  const library = await openSearchLibrary();
  await library.services.context.database.executeScript('CREATE TABLE filler AS SELECT zeroblob(50000000)');
  const words = createUniqueWords(600 * 7);
  const titles = Array.from({ length: 600 }, (_, index) => words.slice(index * 7, (index + 1) * 7));
  for (const [index, title] of titles.entries()) {
    // Not in the order of creation, as after a sync, so that the index of titles is rebalanced.
    await library.addRecord({ id: String(index), title: title.join(' '), createdAt: (index * 7919) % 600 });
  }
  const deletedIndexes = [...titles.keys()].filter((index) => index % 2 === 0);

  for (const index of deletedIndexes) await library.services.records.deleteRecord(String(index));

  const deletedWords = deletedIndexes.flatMap((index) => titles[index]!);
  expect(findStoredUniqueWords(library.adapters.directory, deletedWords)).toEqual([]);
});

describe('a three-letter word that starts a page of the trigram index', () => {
  const LETTERS = [...'абвгдежзиклмнопрстуф'];
  const WORDS = LETTERS.flatMap((first) => LETTERS.flatMap((second) => LETTERS.map((third) => first + second + third)));
  const KEPT_WORDS = WORDS.filter((_, index) => index % 10 === 0);
  const DELETED_WORDS = WORDS.filter((_, index) => index % 10 !== 0);

  async function openLibraryAfterDeletion() {
    const library = await openSearchLibrary([createPagedRecord('Kept', KEPT_WORDS.join(' '))]);
    const { id } = await library.addRecord(createPagedRecord('Deleted', DELETED_WORDS.join(' ')));
    // A single segment, which FTS5 has no reason to merge.
    await library.services.context.database.run(
      "INSERT INTO search_word_trigram (search_word_trigram) VALUES ('optimize')",
    );
    await library.services.records.deleteRecord(id);
    return library;
  }

  test('is gone after its record is deleted', async () => {
    const library = await openLibraryAfterDeletion();
    expect(findStoredWords(library.adapters.directory, DELETED_WORDS)).toEqual([]);
  });

  test('takes no other word with it', async () => {
    const library = await openLibraryAfterDeletion();
    for (const word of KEPT_WORDS) expect(await library.findTitles(word)).toEqual(['Kept']);
  });
});
