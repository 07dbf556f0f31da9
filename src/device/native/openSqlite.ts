import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILENAME, type SqliteConnection, type SqlValue } from '../SqliteConnection';
import { fileStore, prepareLibraryDirectory } from './fileStore';

/** Opens the database inside the library directory, because the default directory is included in backups. */
export async function openSqlite(): Promise<SqliteConnection> {
  await prepareLibraryDirectory();
  // Finalizing on close also finalizes FTS5's own statements, which FTS5 then uses after they are freed.
  const options = { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true };
  const database = await openDatabaseAsync(DATABASE_FILENAME, options, fileStore.libraryUri);

  return {
    executeScript: (script) => database.execAsync(script),
    async run(statement, parameters = []) {
      const { changes, lastInsertRowId } = await database.runAsync(statement, parameters);
      return { changeCount: changes, lastRowId: lastInsertRowId };
    },
    getRows: <Row>(statement: string, parameters: SqlValue[] = []) => database.getAllAsync<Row>(statement, parameters),
    close: () => database.closeAsync(),
  };
}
