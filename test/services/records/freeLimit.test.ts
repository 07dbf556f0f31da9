import { createDraft } from '../../support/createDraft';
import { openTestLibrary } from '../../support/openTestLibrary';

async function openLibraryWithRecords(recordCount: number, hasFullAccess = false) {
  const library = await openTestLibrary({ hasFullAccess });
  const ids: string[] = [];
  while (ids.length < recordCount) ids.push((await library.saveRecord({ title: `Record ${ids.length}` })).id);
  return { library, firstId: ids[0]!, drafts: library.services.drafts, records: library.services.records };
}

test('a sixth record is refused and its draft is kept', async () => {
  const { library, drafts } = await openLibraryWithRecords(5);
  const { id } = await createDraft(library);
  await expect(drafts.saveDraft(id)).rejects.toMatchObject({ code: 'freeLimitReached' });
  expect(await drafts.listKeptDrafts()).toMatchObject([{ id, title: 'Lease' }]);
});

test('archiving makes room', async () => {
  const { library, records, firstId } = await openLibraryWithRecords(5);
  await records.setArchived(firstId, true);
  await library.saveRecord({ title: 'Sixth' });
  expect(await library.services.library.getUsage()).toEqual({ activeCount: 5, archivedCount: 1, activeLimit: 5 });
});

test('a save and an unarchive cannot both take the last free slot', async () => {
  const { library, drafts, records, firstId } = await openLibraryWithRecords(5);
  await records.setArchived(firstId, true);
  const { id } = await createDraft(library);

  const results = await Promise.allSettled([drafts.saveDraft(id), records.setArchived(firstId, false)]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a record can be edited at the limit', async () => {
  const { drafts, records, firstId } = await openLibraryWithRecords(5);
  await drafts.openEditDraft(firstId);
  await drafts.updateFields(firstId, { title: 'Renamed' });
  await drafts.saveDraft(firstId);
  expect(await records.getRecord(firstId)).toMatchObject({ title: 'Renamed' });
});

test('Full Access removes the limit', async () => {
  const { library } = await openLibraryWithRecords(6, true);
  expect(await library.services.library.getUsage()).toMatchObject({ activeCount: 6, activeLimit: null });
});
