import { selectPart } from '@/db/repositories/partRepository';

import { openTestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createTextFile } from '../../support/testFiles';
import { waitUntil } from '../../support/waitUntil';
import {
  blockRecognition,
  createScan,
  indexFile,
  readPageText,
  readPdfFixture,
  savePart,
  waitForPart,
} from './indexingTestSupport';

test('a photo goes from pending through processing to done', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const release = blockRecognition(library);
  const part = await savePart(library, await createJpeg(''));
  expect(part.indexState).toBe('pending');

  await library.services.start();
  await waitUntil(() => expect(library.fakes.recognizer.calls).toHaveLength(1));
  expect(await selectPart(library.services.context.database, part.id)).toMatchObject({ indexState: 'processing' });
  expect(await library.services.indexing.countUnfinishedParts()).toBe(1);

  release('Monthly rent');
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'done', hasText: true, indexError: null });
  expect(await library.services.indexing.countUnfinishedParts()).toBe(0);
});

test('a photo without text is done and has no text', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = '~ — |';
  expect(await indexFile(library, await createJpeg(''))).toMatchObject({ indexState: 'done', hasText: false });
});

test('other kinds of file are never queued', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, { ...createTextFile('ID3'), filename: 'call.mp3', mime: 'audio/mpeg' });
  expect(part.indexState).toBe('notApplicable');
  expect(await library.services.indexing.countUnfinishedParts()).toBe(0);
});

test('the third automatic retry can still succeed', async () => {
  const library = await openTestLibrary();
  for (const result of [new Error(), new Error(), new Error(), 'Monthly rent']) {
    library.fakes.recognizer.enqueueResult(result);
  }
  expect(await indexFile(library, await createJpeg(''))).toMatchObject({ indexState: 'done', hasText: true });
});

test('a part fails after three automatic retries', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = new Error();
  const part = await indexFile(library, await createJpeg(''));
  expect(part).toMatchObject({ indexState: 'failed', indexError: 'recognitionFailed' });
  expect(library.fakes.recognizer.calls).toHaveLength(4);
});

test('a manual retry indexes a failed part and clears its error', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = new Error();
  const part = await indexFile(library, await createJpeg(''));
  library.fakes.recognizer.defaultResult = 'Monthly rent';
  await library.services.indexing.retryPart(part.id);
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'done', indexError: null });
});

test('a corrupt image fails without reaching the recognizer', async () => {
  const library = await openTestLibrary();
  const photo = await createJpeg('');
  const part = await indexFile(library, { ...photo, bytes: photo.bytes.slice(0, 100) });
  expect(part).toMatchObject({ indexState: 'failed', indexError: 'imageUnreadable' });
  expect(library.fakes.recognizer.calls).toEqual([]);
});

test('a password-protected PDF is saved and fails on its first attempt', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, readPdfFixture('user-password'));
  const openPdf = jest.spyOn(library.adapters.pdfReader, 'openPdf');
  await library.services.start();
  expect(await waitForPart(library, part.id)).toMatchObject({
    indexState: 'failed',
    indexError: 'pdfPasswordProtected',
  });
  expect(openPdf).toHaveBeenCalledTimes(1);
});

test('a PDF with only an owner password is indexed', async () => {
  const library = await openTestLibrary();
  const part = await indexFile(library, readPdfFixture('owner-password'));
  expect(part).toMatchObject({ indexState: 'done', pageCount: 2 });
  expect(await readPageText(library, part.id, 2)).toContain('Savings statement, page 2');
});

test('a missing original fails with that reason', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, await createJpeg(''));
  await library.adapters.files.removeEntry(part.uri);
  await library.services.start();
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'failed', indexError: 'partFileMissing' });
});

test('saving and searching do not wait for a recognition in progress', async () => {
  const library = await openTestLibrary();
  const release = blockRecognition(library);
  await savePart(library, await createJpeg(''));
  await waitUntil(() => expect(library.fakes.recognizer.calls).toHaveLength(1));

  await library.saveRecord({ title: 'Passport', files: [await createJpeg('')] });
  const { hits } = await library.services.search.searchRecords('passport');
  release('Monthly rent');
  expect(hits.map((hit) => hit.record.title)).toEqual(['Passport']);
});

test('a photo saved after a 300-page scan is read before the next page of the scan', async () => {
  const library = await openTestLibrary();
  const releaseFirstPage = blockRecognition(library);
  library.fakes.recognizer.enqueueResult('Monthly rent');
  library.fakes.recognizer.defaultResult = 'Scanned page';
  await savePart(library, await createScan(library, 300));
  await waitUntil(() => expect(library.fakes.recognizer.calls).toHaveLength(1));
  const photo = await savePart(library, await createJpeg(''));

  releaseFirstPage('Scanned page');
  await waitUntil(async () => expect(await readPageText(library, photo.id)).toBe('Monthly rent'));
});

test('a page that cannot be read leaves the other pages searchable', async () => {
  const library = await openTestLibrary();
  for (const result of ['First page', new Error(), new Error(), new Error(), new Error(), 'Third page']) {
    library.fakes.recognizer.enqueueResult(result);
  }
  const part = await indexFile(library, await createScan(library, 3));
  expect(part).toMatchObject({ indexState: 'failed', indexError: 'somePagesUnreadable', hasText: true });
  expect(await readPageText(library, part.id, 1)).toBe('First page');
  expect(await readPageText(library, part.id, 3)).toBe('Third page');
});

test('a scan whose pages all fail does not retry each of them', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = new Error();
  const part = await indexFile(library, await createScan(library, 10));
  expect(part).toMatchObject({ indexState: 'failed', indexError: 'recognitionFailed' });
  expect(library.fakes.recognizer.calls).toHaveLength(4 + 9);
});

test('a part without a preview, as sync stores it, gets its thumbnail and page count', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const scan = await createScan(library, 3);
  jest.mocked(library.adapters.pdfReader.openPdf).mockRejectedValueOnce(new Error());
  const part = await savePart(library, scan);
  expect(part).toMatchObject({ pageCount: null, thumbnail: null });

  library.fakes.recognizer.defaultResult = 'Scanned page';
  await library.services.start();
  const thumbnailSize = { width: 60, height: 80 };
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'done', pageCount: 3, thumbnailSize });
  expect(await readPageText(library, part.id, 3)).toBe('Scanned page');
});

test('screens are notified far less often than once a page', async () => {
  const library = await openTestLibrary();
  const listener = jest.fn();
  library.services.context.events.on('indexChanged', listener);
  library.fakes.recognizer.defaultResult = 'Scanned page';
  const scan = await createScan(library, 30);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await indexFile(library, scan).finally(() => jest.useRealTimers());
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('the script', () => {
  test.each([
    ['en-GB', 'latin'],
    ['ru-RU', 'latin'],
    ['zh-Hant-TW', 'chinese'],
    ['ja-JP', 'japanese'],
    ['ko', 'korean'],
    ['hi-IN', 'devanagari'],
    ['ar-SA', 'latin'],
  ])('for the language %s is %s', async (languageTag, script) => {
    const library = await openTestLibrary();
    library.fakes.system.locale = { ...library.fakes.system.locale, languageTag };
    await indexFile(library, await createJpeg(''));
    expect(library.fakes.recognizer.calls[0]?.script).toBe(script);
  });

  test('that the user chose is used to read everything again', async () => {
    const library = await openTestLibrary();
    library.fakes.recognizer.enqueueResult('Misread text');
    const part = await indexFile(library, await createJpeg(''));

    const release = blockRecognition(library);
    await library.services.indexing.setScript('chinese');
    await library.services.indexing.reindexAll();
    expect(await readPageText(library, part.id)).toBe('Misread text');
    release('租赁合同');
    expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'done' });
    expect(await readPageText(library, part.id)).toBe('租赁合同');
    expect(library.fakes.recognizer.calls.at(-1)?.script).toBe('chinese');
  });
});

test('a new photo is read before the rest of a reindexing', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = 'Older photo';
  await indexFile(library, await createJpeg(''));
  await indexFile(library, await createJpeg(''));
  const release = blockRecognition(library);
  library.fakes.recognizer.enqueueResult('Newer photo');
  await library.services.indexing.reindexAll();
  await waitUntil(() => expect(library.fakes.recognizer.calls).toHaveLength(3));

  const part = await savePart(library, await createJpeg(''));
  release('Older photo');
  await waitForPart(library, part.id);
  expect(await readPageText(library, part.id)).toBe('Newer photo');
});
