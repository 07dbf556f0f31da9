import { openDatabase } from '@/db/Database';

import { registerCleanup } from '../support/cleanups';
import { createTestAdapters } from '../support/createTestAdapters';
import { openTestLibrary } from '../support/openTestLibrary';

test('a library of a newer app is refused and keeps its version', async () => {
  const library = await openTestLibrary();
  await library.services.context.database.executeScript('PRAGMA user_version = 1000');

  await expect(library.relaunch()).rejects.toMatchObject({ code: 'libraryTooNew' });

  const connection = await library.adapters.openSqlite();
  registerCleanup(connection.close);
  expect(await connection.getRows('PRAGMA user_version')).toEqual([{ user_version: 1000 }]);
});

test('a migration that fails rolls back the ones before it', async () => {
  const { files, openSqlite } = await createTestAdapters();
  const connection = await openSqlite();
  registerCleanup(connection.close);
  // The sync migration creates a table of this name.
  await connection.executeScript('CREATE TABLE incoming_version (id)');

  await expect(openDatabase(await openSqlite(), files)).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });

  expect(await connection.getRows('SELECT name FROM sqlite_schema')).toEqual([{ name: 'incoming_version' }]);
});
