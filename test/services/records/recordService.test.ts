import { createNextVersion, writeRecord } from '@/services/records/recordStore';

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

  test('on Android removes the copy with its record', async () => {
    const { library, record, listCache } = await shareFile('lease.txt', true);
    await library.services.records.deleteRecord(record.id);
    expect(listCache()).toEqual([]);
  });
});
