import { statSync } from 'node:fs';

import { SHARED_FILE_LIFETIME_MS } from '@/services/files/temporaryFiles';
import { createNextVersion, writeRecord } from '@/services/records/recordStore';

import { registerCleanup } from '../../support/cleanups';
import { takeConsoleProblems } from '../../support/consoleProblems';
import { hashBytes, listFilesBelow, listStoredFiles } from '../../support/libraryFiles';
import { openTestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createTextFile } from '../../support/testFiles';

test('deleting a record removes its files, thumbnails and unsaved edits', async () => {
  const library = await openTestLibrary();
  const { drafts, records } = library.services;
  const { id } = await library.saveRecord({ title: 'Lease', files: [await createJpeg('Lease')] });
  await library.waitForIndexing();
  await drafts.openEditDraft(id);
  await drafts.addText(id, 'Unsaved');

  await records.deleteRecord(id);

  expect(listStoredFiles(library.adapters.files)).toEqual([]);
  expect(await drafts.getDraft(id)).toBeNull();
});

test('deleting a record keeps a file that its conflict copy shares', async () => {
  const library = await openTestLibrary();
  const { context, records } = library.services;
  const record = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
  await context.database.runTransaction(async (sql) =>
    writeRecord(sql, { ...record, id: 'copy' }, await createNextVersion(sql, library.adapters.system, 'copy')),
  );

  await records.deleteRecord(record.id);

  expect((await records.getRecord('copy'))?.parts).toMatchObject([{ isFileMissing: false }]);
});

test('a file that cannot be removed does not keep the rest of a deleted record', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const { databasePath, files } = library.adapters;
  const { id, parts } = await library.saveRecord({ title: 'Lease', files: [createTextFile('A'), createTextFile('B')] });
  jest.spyOn(files, 'removeEntry').mockRejectedValueOnce(new Error('Busy'));

  await library.services.records.deleteRecord(id);

  expect(takeConsoleProblems()).toHaveLength(1);
  expect(listStoredFiles(files)).toEqual([parts[0]?.localPath]);
  expect(statSync(`${databasePath}-wal`).size).toBe(0);
});

test('updatedAt increases although the clock was set back', async () => {
  const library = await openTestLibrary();
  const { id, updatedAt } = await library.saveRecord({ title: 'Lease' });
  library.fakes.system.setTime(updatedAt - 60_000);
  await library.services.records.setArchived(id, true);
  expect((await library.services.records.getRecord(id))?.updatedAt).toBe(updatedAt + 1);
});

describe('sharing an original', () => {
  async function shareFile(filename: string, isReadDeferred = false) {
    const library = await openTestLibrary();
    library.fakes.shareSheet.isReadDeferred = isReadDeferred;
    const record = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent', filename)] });
    await library.waitForIndexing();
    await library.services.records.shareOriginal(record.parts[0]!);
    const listCache = () => listFilesBelow(library.adapters.files.cacheUri);
    return { library, record, listCache, sharedFile: library.fakes.shareSheet.shares[0]!.files[0]! };
  }

  test('sends the stored bytes', async () => {
    const { sharedFile, record } = await shareFile('lease.txt');
    expect(hashBytes(sharedFile.bytes)).toBe(record.parts[0]?.sha256);
  });

  test.each([
    ['Miete März 100% #1.txt', 'Miete März 100% #1.txt'],
    ['../../a/b.txt', '__.._a_b.txt'],
    [`${'租'.repeat(200)}.txt`, `${'租'.repeat(78)}.txt`],
  ])('names the copy of %s safely', async (filename, expected) => {
    expect((await shareFile(filename)).sharedFile.filename).toBe(expected);
  });

  test('removes the copy afterwards', async () => {
    expect((await shareFile('lease.txt')).listCache()).toEqual([]);
  });

  test('on Android keeps the copy for the receiver until the next launch', async () => {
    const { library, listCache } = await shareFile('lease.txt', true);
    expect(listCache()).toHaveLength(1);
    await library.relaunch();
    expect(listCache()).toEqual([]);
  });

  test('on Android removes the copy at the end of its lifetime', async () => {
    const library = await openTestLibrary({ isStarted: false });
    library.fakes.shareSheet.isReadDeferred = true;
    const { parts } = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
    jest.useFakeTimers();
    registerCleanup(() => void jest.useRealTimers());
    await library.services.records.shareOriginal(parts[0]!);

    await jest.advanceTimersByTimeAsync(SHARED_FILE_LIFETIME_MS - 1);
    expect(listFilesBelow(library.adapters.files.cacheUri)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(listFilesBelow(library.adapters.files.cacheUri)).toEqual([]);
  });

  test('on Android removes the copy with its record', async () => {
    const { library, record, listCache } = await shareFile('lease.txt', true);
    await library.services.records.deleteRecord(record.id);
    expect(listCache()).toEqual([]);
  });
});
