import { readdirSync } from 'node:fs';

import { takeConsoleProblems } from '../../support/consoleProblems';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { createJpeg } from '../../support/testFiles';
import { waitUntil } from '../../support/waitUntil';
import { blockRecognition, createScan, indexFile, readPageText, savePart, waitForPart } from './indexingTestSupport';

/** Starts the services, answers `results`, and abandons the launch in the recognition that follows them. */
async function runUntilKilled(library: TestLibrary, results: string[] = []): Promise<TestLibrary> {
  const { recognizer } = library.fakes;
  const expectedCallCount = recognizer.calls.length + results.length + 1;
  for (const result of results) recognizer.enqueueResult(result);
  recognizer.enqueueResult(new Promise(() => {}));
  await library.services.start();
  await waitUntil(() => expect(recognizer.calls).toHaveLength(expectedCallCount));
  // The abandoned queue never becomes idle, so closing releases only the other resources.
  jest.spyOn(library.services.indexing, 'stop').mockResolvedValue();
  await library.close();
  return openTestLibrary({ adapters: library.adapters, isStarted: false });
}

async function runUntilKilledRepeatedly(library: TestLibrary, killCount: number): Promise<TestLibrary> {
  return killCount === 0 ? library : runUntilKilledRepeatedly(await runUntilKilled(library), killCount - 1);
}

function listEntriesOfPart({ adapters }: TestLibrary, partId: string): string[] {
  return readdirSync(adapters.directory, { recursive: true, encoding: 'utf8' }).filter((path) => path.includes(partId));
}

test('a scan that is killed on every page resumes each time and ends as done', async () => {
  let library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, await createScan(library, 7));
  for (let page = 1; page <= 6; page++) library = await runUntilKilled(library, [`Scanned sheet ${page}`]);

  library.fakes.recognizer.defaultResult = 'Last sheet';
  await library.services.start();
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'done' });
  expect(await readPageText(library, part.id, 6)).toBe('Scanned sheet 6');
  expect(await readPageText(library, part.id, 7)).toBe('Last sheet');
});

test('a photo that crashes the recognizer is not tried a fifth time', async () => {
  let library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, await createJpeg(''));
  library = await runUntilKilledRepeatedly(library, 4);

  await library.services.start();
  const expectedFields = { indexState: 'failed', indexError: 'recognitionInterrupted' };
  expect(await waitForPart(library, part.id)).toMatchObject(expectedFields);
  expect(library.fakes.recognizer.calls).toHaveLength(4);
});

test('the pages after one that crashes the recognizer are still read', async () => {
  let library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, await createScan(library, 3));
  library = await runUntilKilledRepeatedly(library, 4);

  library.fakes.recognizer.defaultResult = 'Scanned page';
  await library.services.start();
  expect(await waitForPart(library, part.id)).toMatchObject({ indexError: 'somePagesUnreadable' });
  expect(await readPageText(library, part.id, 3)).toBe('Scanned page');
});

test('a scan whose every page crashes the recognizer stops after five launches', async () => {
  let library = await openTestLibrary({ isStarted: false });
  const part = await savePart(library, await createScan(library, 300));
  library = await runUntilKilledRepeatedly(library, 5);

  await library.services.start();
  expect(await waitForPart(library, part.id)).toMatchObject({ indexError: 'recognitionInterrupted' });
  expect(library.fakes.recognizer.calls).toHaveLength(5);
});

test('a full disk uses no retries, and indexing resumes when the app returns', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const { disk, recognizer, system } = library.fakes;
  const part = await savePart(library, await createJpeg(''));
  const { freeBytes } = disk;
  disk.freeBytes = 0;
  recognizer.defaultResult = new Error('ENOSPC');
  await library.services.start();
  for (let count = 0; count < 6; count++) {
    expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'processing' });
    system.setAppState('background');
    system.setAppState('active');
  }

  await waitForPart(library, part.id);
  disk.freeBytes = freeBytes;
  recognizer.defaultResult = 'Monthly rent';
  system.setAppState('background');
  system.setAppState('active');
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'done', hasText: true });
});

test('a database that cannot be written pauses the queue, which resumes at the next launch', async () => {
  const library = await openTestLibrary();
  const release = blockRecognition(library);
  const part = await savePart(library, await createJpeg(''));
  await waitUntil(() => expect(library.fakes.recognizer.calls).toHaveLength(1));
  jest.spyOn(library.services.context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
  release('Monthly rent');
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'processing' });
  expect(takeConsoleProblems()).toEqual([expect.stringContaining('Indexing failed')]);

  library.fakes.recognizer.defaultResult = 'Monthly rent';
  await library.relaunch();
  expect(await waitForPart(library, part.id)).toMatchObject({ indexState: 'done', hasText: true });
});

test('a part deleted during recognition leaves no text and no file', async () => {
  const library = await openTestLibrary();
  const release = blockRecognition(library);
  const part = await savePart(library, await createJpeg(''));
  await waitUntil(() => expect(library.fakes.recognizer.calls).toHaveLength(1));
  await library.services.records.deleteRecord(part.recordId);
  release('Monthly rent');

  expect(await waitForPart(library, part.id)).toBeNull();
  expect(await readPageText(library, part.id)).toBeUndefined();
  expect(listEntriesOfPart(library, part.id)).toEqual([]);
});

test('a part deleted while its thumbnail is made leaves no thumbnail', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const { imageDecoder } = library.adapters;
  const { decodeImage } = imageDecoder;
  const decodeSpy = jest.spyOn(imageDecoder, 'decodeImage').mockRejectedValueOnce(new Error());
  const part = await savePart(library, await createJpeg(''));
  decodeSpy.mockImplementationOnce(async (uri) => {
    const image = await decodeImage(uri);
    await library.services.records.deleteRecord(part.recordId);
    return image;
  });

  await library.services.start();
  expect(await waitForPart(library, part.id)).toBeNull();
  expect(listEntriesOfPart(library, part.id)).toEqual([]);
});

test('indexing leaves no intermediate image in the cache', async () => {
  const library = await openTestLibrary();
  const part = await indexFile(library, await createScan(library, 2));
  expect(listEntriesOfPart(library, part.id).filter((path) => /^cache.*\.jpg$/.test(path))).toEqual([]);
});
