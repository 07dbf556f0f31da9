import { openDatabaseAsync } from 'expo-sqlite';

import { createStatementCache } from '../createStatementCache';
import { DATABASE_FILENAME, type SqliteConnection, type SqlValue } from '../SqliteConnection';
import { fileStore, prepareLibraryDirectory } from './fileStore';

/** Opens the database inside the library directory, because the default directory is included in backups. */
export async function openSqlite(): Promise<SqliteConnection> {
  await prepareLibraryDirectory();
  // Finalizing on close also finalizes FTS5's own statements, which FTS5 then uses after they are freed.
  const options = { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true };
  const database = await openDatabaseAsync(DATABASE_FILENAME, options, fileStore.libraryUri);
  const { withStatement, clear } = createStatementCache(
    (text) => database.prepareAsync(text),
    (statement) => statement.finalizeAsync(),
  );

  return {
    executeScript: (script) => database.execAsync(script),
    run: (text, parameters = []) =>
      withStatement(text, async (statement) => {
        const result = await statement.executeAsync(parameters);
        // A statement that returns rows stays open until they are read.
        await result.getAllAsync();
        return { changeCount: result.changes, lastRowId: result.lastInsertRowId };
      }),
    getRows: <Row>(text: string, parameters: SqlValue[] = []) =>
      withStatement(text, async (statement) => (await statement.executeAsync<Row>(parameters)).getAllAsync()),
    async close() {
      await clear();
      await database.closeAsync();
    },
  };
}
