import { MAX_TEXT_BYTES } from '@/services/indexing/plainText';

import { openTestLibrary } from '../../support/openTestLibrary';
import { createTextFile } from '../../support/testFiles';
import { indexFile, readPageText } from './indexingTestSupport';

const TEXT = 'Kündigung\n押金 1 860 €';

function createEncodedFile(bytes: Uint8Array) {
  return { ...createTextFile(''), bytes: new Uint8Array(bytes) };
}

test('a text part stays notApplicable, and its content is found', async () => {
  const library = await openTestLibrary();
  const part = await indexFile(library, createTextFile('The gate code is 4471'));
  expect(part).toMatchObject({ indexState: 'notApplicable', hasText: true, indexError: null });
  const { hits } = await library.services.search.searchRecords('gate');
  expect(hits).toMatchObject([{ field: 'text', part: { id: part.id } }]);
});

test.each([
  ['UTF-8 with a byte-order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['CRLF line ends', Buffer.from(`${TEXT}\n`.replaceAll('\n', '\r\n'))],
  ['CR line ends', Buffer.from(TEXT.replaceAll('\n', '\r'))],
])('a file saved with %s reads like a clean one', async (_form, bytes) => {
  const library = await openTestLibrary();
  const part = await indexFile(library, createEncodedFile(bytes));
  expect(part.indexError).toBeNull();
  expect(await readPageText(library, part.id)).toBe(TEXT);
});

test.each([
  ['Windows-1252', Buffer.from('Kündigung by post', 'latin1')],
  ['UTF-16 without a byte-order mark', Buffer.from('Notice by post', 'utf16le')],
])('a file in %s reports its encoding and keeps its readable words', async (_form, bytes) => {
  const library = await openTestLibrary();
  const part = await indexFile(library, createEncodedFile(bytes));
  expect(part).toMatchObject({ indexState: 'notApplicable', indexError: 'textEncodingUnsupported' });
  expect(await readPageText(library, part.id)).toContain('by post');
});

test('a file over the limit reports that only its start is searchable', async () => {
  const library = await openTestLibrary();
  const part = await indexFile(library, createTextFile(`opening ${'entry line\n'.repeat(MAX_TEXT_BYTES / 10)}closing`));
  expect(part.indexError).toBe('textTooLong');
  expect((await library.services.search.searchRecords('opening')).hits).toHaveLength(1);
  expect((await library.services.search.searchRecords('closing')).hits).toHaveLength(0);
});

test.each([
  ['lines', 'warranty\n', '\n'],
  ['words', 'warranty ', ''],
  ['emoji', '🔑', ''],
])('long text is split into pages between %s', async (_unit, unit, separator) => {
  const library = await openTestLibrary({ isStarted: false });
  const content = unit.repeat(12_000).trim();
  const { pages } = await library.services.indexing.readTextPart(await indexFile(library, createTextFile(content)));
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join(separator)).toBe(content);
  expect(pages.filter((page) => !page.startsWith(unit.trim()))).toEqual([]);
});

test('an empty file has no text', async () => {
  const library = await openTestLibrary();
  expect(await indexFile(library, createTextFile(' \n'))).toMatchObject({ hasText: false, indexError: null });
});
