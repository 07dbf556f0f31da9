import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { getErrorMessage } from '@/i18n/getErrorMessage';

import { takeConsoleProblems } from '../../support/consoleProblems';
import { createDraft } from '../../support/createDraft';
import { hashBytes, hashFile, listFilesBelow, listStoredFiles } from '../../support/libraryFiles';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';

const MEGABYTE = 1024 * 1024;

function createUserFile(library: TestLibrary, filename: string, sizeBytes: number) {
  const path = join(library.adapters.directory, filename);
  writeFileSync(path, '');
  truncateSync(path, sizeBytes);
  return { uri: pathToFileURL(path).href, filename, mime: null, isTemporary: false };
}

test('a draft and its files survive a cache purge and a relaunch', async () => {
  const library = await openTestLibrary();
  const photo = await createJpeg('Lease');
  await createDraft(library, [photo]);
  rmSync(fileURLToPath(library.adapters.files.cacheUri), { recursive: true });

  const draft = await (await library.relaunch()).drafts.openNewDraft();

  expect(draft.title).toBe('Lease');
  expect(draft.parts.map((part) => hashFile(part.uri))).toEqual([hashBytes(photo.bytes)]);
});

test('the picker’s temporary copy is removed', async () => {
  const library = await openTestLibrary();
  await createDraft(library, [createTextFile('Rent')]);
  expect(listFilesBelow(library.adapters.files.cacheUri)).toEqual([]);
});

test('a temporary copy that cannot be removed does not end the import', async () => {
  const library = await openTestLibrary({ isStarted: false });
  jest.spyOn(library.adapters.files, 'removeEntry').mockRejectedValueOnce(new Error('Busy'));
  const { parts } = await createDraft(library, [createTextFile('Front'), createTextFile('Back')]);
  expect(parts).toHaveLength(2);
  expect(takeConsoleProblems()).toHaveLength(1);
});

test('the user’s own file is left where it is', async () => {
  const library = await openTestLibrary();
  const file = createUserFile(library, 'notes.bin', 10);
  await library.services.drafts.importFiles((await createDraft(library)).id, [file]);
  expect(await library.adapters.files.getFileSize(file.uri)).toBe(10);
});

test('a file over 500 MB is refused by name before any copy', async () => {
  const library = await openTestLibrary();
  const copyFile = jest.spyOn(library.adapters.files, 'copyFile');
  const file = createUserFile(library, 'walkthrough.mp4', 500 * MEGABYTE + 1);

  const errors = await library.services.drafts.importFiles((await createDraft(library)).id, [file]);

  expect(errors.map(getErrorMessage)).toEqual(['“walkthrough.mp4” is larger than 500 MB, the limit for one file.']);
  expect(copyFile).not.toHaveBeenCalled();
});

test('a file that would leave under 200 MB is refused, and a smaller one beside it is added', async () => {
  const library = await openTestLibrary();
  library.fakes.disk.freeBytes = 200 * MEGABYTE + 5;

  const draft = await createDraft(library, [createTextFile('123456', 'six.txt'), createTextFile('12345', 'five.txt')]);

  expect(draft.errors).toMatchObject([{ code: 'notEnoughSpace', values: { filename: 'six.txt' } }]);
  expect(draft.parts).toMatchObject([{ filename: 'five.txt' }]);
});

test('a draft takes 200 parts and reports the rest once', async () => {
  const library = await openTestLibrary();
  const draft = await createDraft(library, Array(202).fill(createTextFile('Page')));
  expect(draft.parts).toHaveLength(200);
  expect(draft.errors).toMatchObject([{ code: 'tooManyParts' }]);
});

test('a truncated copy is refused and leaves no file', async () => {
  const library = await openTestLibrary();
  const { files } = library.adapters;
  jest.spyOn(files, 'copyFile').mockImplementationOnce((_, target) => files.writeBytes(target, new Uint8Array(1)));

  const draft = await createDraft(library, [createTextFile('Rent')]);

  expect(draft.errors).toMatchObject([{ code: 'copyFailed' }]);
  expect(listStoredFiles(files)).toEqual([]);
});

test.each([
  ['scan', null],
  ['scan.jpg', 'image/jpeg'],
  ['download.bin', 'application/octet-stream'],
])('a PDF named %s with type %s is stored as a PDF', async (filename, mime) => {
  const library = await openTestLibrary();
  const draft = await createDraft(library, [{ ...(await createPdf(['One', 'Two'])), filename, mime }]);
  expect(draft.parts).toMatchObject([{ kind: 'pdf', filename, pageCount: 2 }]);
});

test.each([
  ['memo.M4A', null, 'audio'],
  ['tour.mov', 'video/quicktime', 'video'],
  ['notes.txt', 'text/plain; charset=utf-8', 'text'],
  ['logo.svg', 'image/svg+xml', 'file'],
  ['archive.zip', null, 'file'],
])('%s with type %s has kind %s', async (filename, mime, kind) => {
  const library = await openTestLibrary();
  const draft = await createDraft(library, [{ ...createTextFile('content'), filename, mime }]);
  expect(draft.parts).toMatchObject([{ kind }]);
});

test('a camera capture is named after its time', async () => {
  const library = await openTestLibrary();
  library.fakes.system.setTime(new Date(2027, 2, 8, 9, 41, 5).getTime(), { isFrozen: true });
  const draft = await createDraft(library, [{ ...(await createJpeg('')), filename: null }]);
  expect(draft.parts).toMatchObject([{ filename: 'Photo 2027-03-08 09.41.05.jpg' }]);
});

test('edited text replaces its part at the same position', async () => {
  const library = await openTestLibrary();
  const { drafts } = library.services;
  const { id, parts } = await createDraft(library, [createTextFile('Old'), createTextFile('Last', 'last.txt')]);

  await drafts.addText(id, 'Door code\n4821', parts[0]?.id);

  expect((await drafts.getDraft(id))?.parts).toMatchObject([{ filename: 'Door code.txt' }, { filename: 'last.txt' }]);
  expect(listStoredFiles(library.adapters.files)).toHaveLength(2);
});

test('a photo taken while Android destroyed the activity joins the open draft', async () => {
  const library = await openTestLibrary();
  const { id } = await createDraft(library);
  library.fakes.picker.interruptedFiles = [await createJpeg('')];

  const { drafts } = await library.relaunch();

  expect((await drafts.getDraft(id))?.parts).toMatchObject([{ kind: 'image' }]);
});

test('discarding a draft removes its files and thumbnails', async () => {
  const library = await openTestLibrary();
  const { id } = await createDraft(library, [await createJpeg('')]);
  await library.services.drafts.discardDraft(id);
  expect(listStoredFiles(library.adapters.files)).toEqual([]);
});

test('typed text that begins like a PDF stays text', async () => {
  const library = await openTestLibrary();
  const { id } = await createDraft(library);
  await library.services.drafts.addText(id, '%PDF-1.7 is the version that the bank accepts');
  expect((await library.services.drafts.getDraft(id))?.parts).toMatchObject([{ kind: 'text' }]);
});
