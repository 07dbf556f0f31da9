import { existsSync, readFileSync } from 'node:fs';

import type { RecordDetail } from '@/services/records/types';
import type { ExportProgress } from '@/services/watermark/types';

import type { TestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';
import { waitUntil } from '../../support/waitUntil';
import { createFlatImage, createRequest, listCacheFiles, openExportLibrary, PURPOSE } from './support';

const BOX = { x: 0.1, y: 0.1, width: 0.3, height: 0.1 };

async function openWithRecord(): Promise<{ library: TestLibrary; record: RecordDetail }> {
  const library = await openExportLibrary();
  const size = { width: 200, height: 150 };
  const files = [await createFlatImage('white', size), await createFlatImage('gray', size)];
  return { library, record: await library.saveRecord({ title: 'ID card', files }) };
}

function shareImages(library: TestLibrary, record: RecordDetail, purpose = PURPOSE): Promise<void> {
  return library.services.watermark.shareCopy(createRequest(record, { purpose, format: 'images', redactions: [BOX] }));
}

function readDatabaseFiles({ adapters: { databasePath } }: TestLibrary): string {
  const paths = [databasePath, `${databasePath}-wal`].filter((path) => existsSync(path));
  return paths.map((path) => readFileSync(path, 'latin1')).join('');
}

describe('the source', () => {
  test('lists every page, and each part without pages with its reason', async () => {
    const library = await openExportLibrary();
    const damagedImage = { ...(await createJpeg('x')), bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0) };
    const damagedPdf = { ...(await createPdf(['x'])), bytes: new TextEncoder().encode('%PDF-1.7 damaged') };
    const files = [
      await createPdf(['One', 'Two']),
      damagedImage,
      damagedPdf,
      createTextFile('Note'),
      await createJpeg('Gone'),
    ];
    const record = await library.saveRecord({ title: 'Mixed', files });
    await library.adapters.files.removeEntry(record.parts[4]!.uri);

    const { pages, unavailableParts } = await library.services.watermark.getExportSource(record.id);
    expect(pages.map(({ part, page }) => [part.id, page])).toEqual([1, 2].map((page) => [record.parts[0]?.id, page]));
    expect(unavailableParts.map(({ error }) => error.code)).toEqual([
      'imageUnreadable',
      'pdfUnreadable',
      'partNotMarkable',
      'exportOriginalMissing',
    ]);
  });

  test('names a password as the reason', async () => {
    const library = await openExportLibrary();
    jest.spyOn(library.adapters.pdfReader, 'openPdf').mockResolvedValue('passwordProtected');
    const record = await library.saveRecord({ title: 'Statement', files: [await createPdf(['Balance'])] });
    const { unavailableParts } = await library.services.watermark.getExportSource(record.id);
    expect(unavailableParts.map(({ error }) => error.code)).toEqual(['pdfPasswordProtected']);
  });

  test('lists a 500-page PDF without opening it', async () => {
    const library = await openExportLibrary();
    const record = await library.saveRecord({ title: 'Manual', files: [await createPdf(Array(500).fill(''))] });
    const withPdf = jest.spyOn(library.services.context.imaging, 'withPdf');
    expect((await library.services.watermark.getExportSource(record.id)).pages).toHaveLength(500);
    expect(withPdf).not.toHaveBeenCalled();
  });
});

describe('a request is refused', () => {
  test.each(['', '   ', '\u200B\u3164', 'x'.repeat(61)])('with the purpose %j', async (purpose) => {
    const { library, record } = await openWithRecord();
    await expect(shareImages(library, record, purpose)).rejects.toMatchObject({ code: 'exportSettingsInvalid' });
  });

  test('with an opacity under the floor', async () => {
    const { library, record } = await openWithRecord();
    await expect(library.services.watermark.shareCopy(createRequest(record, { opacity: 0.05 }))).rejects.toMatchObject({
      code: 'exportSettingsInvalid',
    });
  });

  test.each([0, 31])('with %i pages', async (pageCount) => {
    const { library, record } = await openWithRecord();
    const request = createRequest(record);
    const pages = Array(pageCount).fill(request.pages[0]);
    await expect(library.services.watermark.shareCopy({ ...request, pages })).rejects.toMatchObject({
      code: 'exportPageCountInvalid',
    });
  });
});

describe('temporary files', () => {
  test('are gone after sharing', async () => {
    const { library, record } = await openWithRecord();
    await shareImages(library, record);
    expect(library.fakes.shareSheet.shares[0]?.files).toHaveLength(2);
    expect(listCacheFiles(library.adapters)).toEqual([]);
  });

  test('on Android only the copies remain, until the next launch at the latest', async () => {
    const { library, record } = await openWithRecord();
    library.fakes.shareSheet.isReadDeferred = true;
    await shareImages(library, record);
    expect(listCacheFiles(library.adapters)).toEqual(
      library.fakes.shareSheet.shares[0]?.files.map((file) => file.filename),
    );
    await (await library.relaunch()).start();
    await library.waitForIndexing();
    expect(listCacheFiles(library.adapters)).toEqual([]);
  });

  test('are gone after a cancel, and nothing is shared or listed', async () => {
    const { library, record } = await openWithRecord();
    const controller = new AbortController();
    const onProgress = jest.fn((_: ExportProgress) => controller.abort());
    const sharing = library.services.watermark.shareCopy(createRequest(record), {
      signal: controller.signal,
      onProgress,
    });

    await expect(sharing).rejects.toMatchObject({ code: 'exportCancelled' });
    expect(onProgress.mock.calls.map(([progress]) => progress.completedPageCount)).toEqual([1]);
    expect(library.fakes.shareSheet.shares).toEqual([]);
    expect(await library.services.watermark.listSharedCopies(record.id)).toEqual([]);
    expect(listCacheFiles(library.adapters)).toEqual([]);
  });

  test('are gone after a full disk', async () => {
    const { library, record } = await openWithRecord();
    const onProgress = () => void (library.fakes.disk.freeBytes = 0);
    const sharing = library.services.watermark.shareCopy(createRequest(record, { format: 'images' }), { onProgress });
    await expect(sharing).rejects.toMatchObject({ code: 'exportFailed' });
    expect(listCacheFiles(library.adapters)).toEqual([]);
  });

  test('are gone, with the history entry, when the share sheet fails', async () => {
    const { library, record } = await openWithRecord();
    jest.spyOn(library.fakes.shareSheet, 'shareFiles').mockRejectedValue(new Error('No activity'));
    await expect(shareImages(library, record)).rejects.toMatchObject({ code: 'exportShareFailed' });
    expect(listCacheFiles(library.adapters)).toEqual([]);
    expect(await library.services.watermark.listSharedCopies(record.id)).toEqual([]);
  });

  test('are gone at the launch after a kill', async () => {
    const { library, record } = await openWithRecord();
    const print = jest.spyOn(library.adapters.pdfPrinter, 'printToFile').mockReturnValue(new Promise(() => {}));
    void library.services.watermark.shareCopy(createRequest(record));
    await waitUntil(() => expect(print).toHaveBeenCalled());
    expect(listCacheFiles(library.adapters)).not.toEqual([]);

    await (await library.relaunch()).start();
    await library.waitForIndexing();
    expect(listCacheFiles(library.adapters)).toEqual([]);
  });

  test('are gone when the record is deleted during its export', async () => {
    const { library, record } = await openWithRecord();
    const onProgress = () => void library.services.records.deleteRecord(record.id);
    const sharing = library.services.watermark.shareCopy(createRequest(record, { format: 'images' }), { onProgress });
    await expect(sharing).rejects.toMatchObject({ code: 'recordNotFound' });
    expect(library.fakes.shareSheet.shares).toEqual([]);
    expect(listCacheFiles(library.adapters)).toEqual([]);
  });
});

test('a page that cannot be rendered fails the export and is named', async () => {
  const { library, record } = await openWithRecord();
  await library.adapters.files.writeBytes(record.parts[1]!.uri, Uint8Array.of(1, 2, 3));
  await expect(shareImages(library, record)).rejects.toMatchObject({
    code: 'exportPageFailed',
    values: { filename: 'page.jpg', page: 1, reason: expect.stringContaining('damaged') },
  });
});

describe('the history', () => {
  test('keeps the purpose, options and boxes of a copy', async () => {
    const { library, record } = await openWithRecord();
    await shareImages(library, record, '  For the\nbank ');
    const { options, pages } = createRequest(record, { format: 'images', redactions: [BOX] });
    const { watermark } = await library.relaunch();
    expect(await watermark.listSharedCopies(record.id)).toMatchObject([{ purpose: 'For the bank', options, pages }]);
  });

  test('lists an identical copy once a day', async () => {
    const { library, record } = await openWithRecord();
    await shareImages(library, record);
    await shareImages(library, record);
    expect(await library.services.watermark.listSharedCopies(record.id)).toHaveLength(1);
    library.fakes.system.advanceTime(24 * 60 * 60_000);
    await shareImages(library, record);
    expect(await library.services.watermark.listSharedCopies(record.id)).toHaveLength(2);
  });

  test('gives the recent purposes, newest first', async () => {
    const { library, record } = await openWithRecord();
    for (const purpose of ['Bank', 'Hotel', 'Bank']) await shareImages(library, record, purpose);
    expect(await library.services.watermark.listRecentPurposes()).toEqual(['Bank', 'Hotel']);
  });

  test.each(['record', 'shared copy'])(
    'leaves no purpose in the database file after its %s is removed',
    async (target) => {
      const { library, record } = await openWithRecord();
      const { records, watermark } = library.services;
      await shareImages(library, record, 'For Quillfeather Lettings');
      expect(readDatabaseFiles(library)).toContain('Quillfeather');

      const [copy] = await watermark.listSharedCopies(record.id);
      await (target === 'record' ? records.deleteRecord(record.id) : watermark.removeSharedCopy(copy!.id));
      expect(await watermark.listRecentPurposes()).toEqual([]);
      expect(readDatabaseFiles(library)).not.toContain('Quillfeather');
    },
  );
});
