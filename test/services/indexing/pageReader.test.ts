import { cleanEmbeddedText, isEmbeddedTextComplete } from '@/services/indexing/embeddedText';

import { takeConsoleProblems } from '../../support/consoleProblems';
import { requireHostModule } from '../../support/node/hostRealm';
import { openTestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';
import { BODY_TEXT, createScan, indexFile, readPageText, savePart } from './indexingTestSupport';

test('each page of a PDF uses its embedded text, or recognition when it has none', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = 'Signed inventory';
  const part = await indexFile(library, await createPdf([BODY_TEXT, await createJpeg(''), BODY_TEXT]));
  expect(await readPageText(library, part.id, 1)).toContain('The tenant keeps the garden');
  expect(await readPageText(library, part.id, 2)).toBe('Signed inventory');
  expect(library.fakes.recognizer.calls).toHaveLength(1);
});

test('a page with only a header has both the recognized text and the header', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = 'Page 1 of 1\nSigned inventory';
  const part = await indexFile(library, await createPdf(['Page 1 of 1\nScanned at the branch office']));
  expect(await readPageText(library, part.id)).toBe('Page 1 of 1\nSigned inventory\nScanned at the branch office');
});

test('a header stays searchable when the recognition of its page fails', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = new Error();
  const part = await indexFile(library, await createPdf(['Scanned at the branch office']));
  expect(part.indexState).toBe('failed');
  expect(await readPageText(library, part.id)).toBe('Scanned at the branch office');
});

test('a page whose text cannot be extracted is recognized', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = 'Signed inventory';
  const part = await indexFile(library, await createScan(library, 1, () => Promise.reject(new Error())));
  expect(await readPageText(library, part.id)).toBe('Signed inventory');
  expect(takeConsoleProblems()).toHaveLength(1);
});

test('the value of a form field is found although the page has embedded text', async () => {
  const library = await openTestLibrary({ recognition: 'tesseract' });
  const { PDFDocument }: typeof import('pdf-lib') = requireHostModule('pdf-lib');
  const file = await createPdf([BODY_TEXT]);
  const document = await PDFDocument.load(Buffer.from(file.bytes).toString('base64'));
  const field = document.getForm().createTextField('name');
  field.setText('Morgan Ellison');
  field.addToPage(document.getPage(0), { x: 50, y: 500, width: 200, height: 20, borderWidth: 0 });
  const part = await indexFile(library, { ...file, bytes: await document.save({ useObjectStreams: false }) });
  expect(await readPageText(library, part.id)).toContain('Morgan Ellison');
});

test.each([
  ['English prose', BODY_TEXT],
  ['Chinese prose', '乙方应于签订本合同时支付押金， 租赁期满后退还。\n'.repeat(20)],
  ['Russian prose', 'Арендатор вносит залог при подписании договора.\n'.repeat(10)],
  ['a table of amounts', '12.03.2026 1,860.00 45.10 7204\n'.repeat(20)],
])('embedded %s is used as it is', (_kind, text) => {
  expect(isEmbeddedTextComplete(cleanEmbeddedText(text))).toBe(true);
});

test.each([
  ['private-use glyphs', '\uE021\uE045\uE012 \uE033\uE051\n'.repeat(100)],
  ['replacement characters', '\uFFFD\uFFFDa\uFFFD\n'.repeat(100)],
  ['unmapped glyph codes', '7KH WHQDQW NHHSV WKH JDUGHQ WLG\\ DQG UHSRUWV #$% &*+\n'.repeat(20)],
  ['a form with blanks', `${BODY_TEXT}\nName:\nDate of birth:\nSignature ________`],
])('a page of %s is recognized', (_kind, text) => {
  expect(isEmbeddedTextComplete(cleanEmbeddedText(text))).toBe(false);
});

test('getWordBoxes returns the stored boxes of a recognized page', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.enqueueResult('Monthly rent');
  const part = await indexFile(library, await createJpeg(''));
  const { text, wordBoxes } = await library.services.indexing.getWordBoxes(part, 1);
  expect(wordBoxes?.map(({ start, end }) => text.slice(start, end))).toEqual(['Monthly', 'rent']);
  expect(library.fakes.recognizer.calls).toHaveLength(1);
});

test('getWordBoxes recognizes a page with embedded text and leaves that text stored', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = 'The tenant';
  const part = await indexFile(library, await createPdf([BODY_TEXT]));
  expect((await library.services.indexing.getWordBoxes(part, 1)).wordBoxes).toHaveLength(2);
  expect(await readPageText(library, part.id)).toContain('without delay');
});

test('readFileText reads only the pages that its maxLength needs', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, await createPdf([BODY_TEXT, await createJpeg('')]));
  expect(await library.services.indexing.readFileText(part, 10)).toBe('The tenant');
  expect(library.fakes.recognizer.calls).toEqual([]);
  expect(await readPageText(library, part.id)).toBeUndefined();
});

test('readFileText reads a text part', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, createTextFile('The gate code is 4471'));
  expect(await library.services.indexing.readFileText(part, 13)).toBe('The gate code');
});
