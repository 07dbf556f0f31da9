import { rmSync } from 'node:fs';

import { createDraft } from '../../support/createDraft';
import { listStoredFiles } from '../../support/libraryFiles';
import { openTestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createTextFile } from '../../support/testFiles';

test('a launch removes orphans and keeps the files of records and drafts', async () => {
  const library = await openTestLibrary();
  const { files } = library.adapters;
  await library.saveRecord({ title: 'Lease', files: [await createJpeg('Lease')] });
  await createDraft(library, [await createJpeg('Draft')]);
  const expectedPaths = listStoredFiles(files);
  for (const directory of ['originals', 'drafts', 'thumbnails']) {
    await files.writeBytes(`${files.libraryUri}/${directory}/orphan.jpg`, new Uint8Array(1));
  }

  await library.relaunch();

  expect(listStoredFiles(files)).toEqual(expectedPaths);
});

test('the originals of a lost database survive every later launch', async () => {
  const library = await openTestLibrary();
  const { parts } = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
  await library.close();
  rmSync(library.adapters.databasePath);

  await library.relaunch();
  await library.relaunch();

  expect(listStoredFiles(library.adapters.files)).toEqual([parts[0]?.localPath]);
});

test('a new database clears the secrets of an earlier installation', async () => {
  const library = await openTestLibrary();
  await library.adapters.secrets.setSecret('aiKey', 'earlier-key');
  await library.close();
  rmSync(library.adapters.databasePath);

  await library.relaunch();

  expect(await library.adapters.secrets.getSecret('aiKey')).toBeNull();
});
