import { getErrorMessage } from '@/i18n/getErrorMessage';
import { createNextVersion, readRecord, writeRecord, writeTombstone } from '@/services/records/recordStore';
import type { RecordContent } from '@/services/records/types';

import { createDraft } from '../../support/createDraft';
import { hashBytes, hashFile, listStoredFiles } from '../../support/libraryFiles';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createTextFile } from '../../support/testFiles';

async function listTitles({ services }: TestLibrary) {
  return (await services.library.listRecords({ type: 'all' })).records.map((record) => record.title);
}

/** Changes a record without its draft, as sync does. Null deletes it. */
function applyIncomingChange({ services, adapters }: TestLibrary, id: string, change: Partial<RecordContent> | null) {
  return services.context.database.runTransaction(async (sql) => {
    const version = await createNextVersion(sql, adapters.system, id);
    const record = (await readRecord(sql, id))!;
    return change ? writeRecord(sql, { ...record, ...change }, version) : writeTombstone(sql, id, version);
  });
}

test('originals are stored byte for byte, in order, under relative paths', async () => {
  const library = await openTestLibrary();
  const files = [await createJpeg('Front'), await createJpeg('Back')];

  const { parts } = await library.saveRecord({ title: 'Identity card', files });

  expect(parts.map((part) => hashFile(part.uri))).toEqual(files.map((file) => hashBytes(file.bytes)));
  expect(parts.map((part) => part.localPath)).toEqual(parts.map((part) => `originals/${part.id}.jpg`));
});

test('a double tap saves once', async () => {
  const library = await openTestLibrary();
  const { id } = await createDraft(library, [createTextFile('Rent')]);
  await Promise.all([library.services.drafts.saveDraft(id), library.services.drafts.saveDraft(id)]);
  expect(await listTitles(library)).toEqual(['Lease']);
});

test('a copy with the wrong hash saves nothing and keeps the draft', async () => {
  const library = await openTestLibrary();
  const { files } = library.adapters;
  const { id, parts } = await createDraft(library, [createTextFile('Rent')]);
  jest.spyOn(files, 'copyFile').mockImplementationOnce((_, target) => files.writeBytes(target, new Uint8Array(4)));

  await expect(library.services.drafts.saveDraft(id)).rejects.toMatchObject({ code: 'copyFailed' });

  expect(await listTitles(library)).toEqual([]);
  expect(listStoredFiles(files)).toEqual(parts.map((part) => part.localPath));
});

test('a save during an import waits for every file', async () => {
  const library = await openTestLibrary();
  const { drafts, records } = library.services;
  const { id } = await createDraft(library);
  library.fakes.picker.enqueueResult([createTextFile('One'), createTextFile('Two')]);
  const files = await library.fakes.picker.pickFiles('files');

  await Promise.all([drafts.importFiles(id, files === 'denied' ? [] : files), drafts.saveDraft(id)]);

  expect((await records.getRecord(id))?.parts).toHaveLength(2);
});

test('progress reaches the end of each file', async () => {
  const library = await openTestLibrary();
  const { id } = await createDraft(library, [createTextFile('One', 'a.txt'), createTextFile('Two', 'b.txt')]);
  const onProgress = jest.fn();
  await library.services.drafts.saveDraft(id, onProgress);
  expect(onProgress).toHaveBeenLastCalledWith({ filename: 'b.txt', fileNumber: 2, fileCount: 2, fraction: 1 });
});

test('NUL and unpaired surrogates are removed from saved text', async () => {
  const library = await openTestLibrary();
  const record = await library.saveRecord({ title: 'Le\0ase \ud83d', note: '\udc00Keys 🔑' });
  expect(record).toMatchObject({ title: 'Lease', note: 'Keys 🔑' });
});

test('an edit reorders parts and deletes the file of a removed one', async () => {
  const library = await openTestLibrary();
  const { drafts, records } = library.services;
  const files = ['a', 'b', 'c'].map((name) => createTextFile(name, name));
  const { id, parts } = await library.saveRecord({ title: 'Lease', files });
  await drafts.openEditDraft(id);
  await drafts.movePart(id, parts[2]!.id, 0);
  await drafts.removePart(id, parts[1]!.id);

  await drafts.saveDraft(id);

  expect((await records.getRecord(id))?.parts).toMatchObject([{ filename: 'c' }, { filename: 'a' }]);
  expect(listStoredFiles(library.adapters.files)).toEqual([parts[0]!.localPath, parts[2]!.localPath].sort());
});

test('a discarded edit keeps the file of the part that it removed', async () => {
  const library = await openTestLibrary();
  const { drafts, records } = library.services;
  const { id, parts } = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
  await drafts.openEditDraft(id);
  await drafts.removePart(id, parts[0]!.id);

  await drafts.discardDraft(id);

  expect((await records.getRecord(id))?.parts).toMatchObject([{ isFileMissing: false }]);
});

describe('when sync changes a record that is being edited', () => {
  async function editTitle() {
    const library = await openTestLibrary();
    const { id } = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
    await library.services.drafts.openEditDraft(id);
    await library.services.drafts.updateFields(id, { title: 'Edited here' });
    return { library, id, drafts: library.services.drafts, records: library.services.records };
  }

  test('changes to different fields merge', async () => {
    const { library, id, drafts, records } = await editTitle();
    await applyIncomingChange(library, id, { note: 'Edited there' });
    await drafts.saveDraft(id);
    expect(await records.getRecord(id)).toMatchObject({ title: 'Edited here', note: 'Edited there' });
  });

  test('changes to one field are both kept', async () => {
    const { library, id, drafts } = await editTitle();
    await applyIncomingChange(library, id, { title: 'Edited there' });
    await drafts.saveDraft(id);
    expect(await listTitles(library)).toEqual(['Edited here', 'Edited there']);
  });

  test('the edit survives a deletion as a copy with its files', async () => {
    const { library, id, drafts } = await editTitle();
    await applyIncomingChange(library, id, null);
    const { recordId } = await drafts.saveDraft(id);
    const { records } = await library.relaunch();
    expect(await records.getRecord(recordId)).toMatchObject({
      isConflictCopy: true,
      parts: [{ isFileMissing: false }],
    });
  });
});

test('closing an untouched edit releases the files of a record that sync deleted', async () => {
  const library = await openTestLibrary();
  const { id } = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
  const draft = await library.services.drafts.openEditDraft(id);
  await applyIncomingChange(library, id, null);

  await library.services.drafts.closeDraft(draft);

  expect(listStoredFiles(library.adapters.files)).toEqual([]);
});

test('a database that has no room to grow is reported as full storage', async () => {
  const library = await openTestLibrary();
  await library.services.context.database.executeScript('PRAGMA max_page_count = 1');
  const error = await library.saveRecord({ title: 'Lease', note: 'x'.repeat(20_000) }).catch((cause) => cause);
  expect(getErrorMessage(error)).toMatch(/storage is full/);
});
