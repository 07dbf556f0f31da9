// A stored file keeps its name when an update of the `mime` package changes the extension of its type.
import { selectDraft, upsertDraft } from '@/db/repositories/draftRepository';
import type { PartFile } from '@/services/records/types';

import { createDraft } from '../../support/createDraft';
import { listStoredFiles } from '../../support/libraryFiles';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { openSyncPair, syncInOrder } from '../../support/sync/openSyncLibrary';
import { createTextFile } from '../../support/testFiles';

async function changeExtension({ adapters, services }: TestLibrary, part: PartFile): Promise<PartFile> {
  const { getUri } = services.context.libraryFiles;
  const localPath = part.localPath.replace(/\.txt$/, '.text');
  await adapters.files.moveFile(getUri(part.localPath), getUri(localPath));
  return { ...part, localPath };
}

test('an original with an outdated extension is uploaded', async () => {
  const { first } = await openSyncPair();
  const { parts } = await first.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
  const { localPath } = await changeExtension(first, parts[0]!);
  await first.services.context.database.run('UPDATE part SET local_path = ?', [localPath]);
  expect(await syncInOrder(first)).toMatchObject({ phase: 'upToDate' });
});

test('a draft’s file with an outdated extension becomes an original', async () => {
  const library = await openTestLibrary();
  const { context, drafts } = library.services;
  const { id } = await createDraft(library, [createTextFile('Rent')]);
  const draft = (await selectDraft(context.database, id))!;
  const part = await changeExtension(library, draft.parts[0]!);
  await upsertDraft(context.database, { ...draft, parts: [part] });

  await drafts.saveDraft(id);

  expect(listStoredFiles(library.adapters.files)).toEqual([`originals/${part.id}.txt`]);
});
