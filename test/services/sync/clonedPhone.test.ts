// A phone-to-phone transfer copies the library directory, with its drafts and unsent edits, but no secrets.
import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createFakeSyncServer, type FakeSyncServer } from '../../fakes/syncServer/createFakeSyncServer';
import { createDraft } from '../../support/createDraft';
import { createReminder } from '../../support/openReminderLibrary';
import type { TestLibrary } from '../../support/openTestLibrary';
import { editRecord } from '../../support/sync/editRecord';
import { listRecords, listTitles, openSyncLibrary, syncInOrder } from '../../support/sync/openSyncLibrary';
import { signIn } from '../../support/sync/signIn';
import { createTextFile } from '../../support/testFiles';

let server: FakeSyncServer;
let original: TestLibrary;

beforeEach(async () => {
  server = createFakeSyncServer();
  original = await openSyncLibrary(server);
  await signIn(original.services, server);
});

async function copyLibrary(): Promise<TestLibrary> {
  const clone = await openSyncLibrary(server);
  await Promise.all([original.close(), clone.close()]);
  const getPath = ({ adapters }: TestLibrary) => fileURLToPath(adapters.files.libraryUri);
  cpSync(getPath(original), getPath(clone), { recursive: true });
  await Promise.all([original.relaunch(), clone.relaunch()]);
  return clone;
}

async function openSignedInClone(): Promise<TestLibrary> {
  const clone = await copyLibrary();
  await signIn(clone.services, server);
  return clone;
}

test('a clone keeps its records and asks for sign-in', async () => {
  await original.saveRecord({ title: 'Lease' });
  const clone = await copyLibrary();
  expect(await syncInOrder(clone)).toMatchObject({ phase: 'signInRequired' });
  expect(await listTitles(clone)).toEqual(['Lease']);
});

test('an unsent edit that both phones push leaves no copy', async () => {
  await original.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
  const clone = await openSignedInClone();
  await syncInOrder(original, clone, original);
  expect([await listTitles(original), await listTitles(clone)]).toEqual([['Lease'], ['Lease']]);
});

test('edits that continue one unsent edit on both phones are both kept', async () => {
  const { id } = await original.saveRecord({ title: 'Lease' });
  const clone = await openSignedInClone();
  await editRecord(original.services, id, { title: 'Earlier' });
  clone.fakes.system.advanceTime(60_000);
  await editRecord(clone.services, id, { title: 'Later' });
  await syncInOrder(original, clone, original);
  expect(await listTitles(original)).toEqual(['Earlier (copy)', 'Later']);
});

describe('a draft that the other phone has already saved', () => {
  let clone: TestLibrary;
  let id: string;

  beforeEach(async () => {
    ({ id } = await createDraft(original, [createTextFile('Rent')]));
    const reminder = createReminder({ id: original.adapters.system.createUuid(), dueDate: '2199-01-01' });
    await original.services.drafts.updateFields(id, { reminders: [reminder] });
    clone = await openSignedInClone();
    await original.services.drafts.saveDraft(id);
  });

  test('merges with the equal record', async () => {
    await syncInOrder(original, clone);
    await clone.services.drafts.saveDraft(id);
    expect(await listRecords(clone)).toMatchObject([{ id, parts: [{ isFileMissing: false }], reminders: [{}] }]);
  });

  test('does not overwrite a later edit', async () => {
    await editRecord(original.services, id, { title: 'Renewed lease' });
    await syncInOrder(original, clone);
    await clone.services.drafts.saveDraft(id);
    await syncInOrder(clone, original);
    expect(await listTitles(original)).toEqual(['Lease (copy)', 'Renewed lease']);
  });

  test('becomes a copy when the record has been deleted', async () => {
    await original.services.records.deleteRecord(id);
    await syncInOrder(original, clone);
    expect(await clone.services.drafts.saveDraft(id)).toMatchObject({ isSavedAsCopy: true });
  });

  test('leaves the record’s file in place when its save fails', async () => {
    await syncInOrder(original, clone);
    jest.spyOn(clone.services.context.database, 'runTransaction').mockRejectedValueOnce(new Error('Disk full'));
    await expect(clone.services.drafts.saveDraft(id)).rejects.toThrow('Disk full');
    expect(await listRecords(clone)).toMatchObject([{ parts: [{ isFileMissing: false }] }]);
  });
});
