import type Database from 'better-sqlite3';

import { createStatementCache } from '@/device/createStatementCache';
import type { SqliteConnection, SqlValue } from '@/device/SqliteConnection';

import { requireHostModule } from './hostRealm';

export function openNodeSqlite(path: string): SqliteConnection {
  const BetterSqlite: typeof Database = requireHostModule('better-sqlite3');
  const database = new BetterSqlite(path);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  // better-sqlite3 finalizes a statement when it is garbage-collected.
  const { withStatement } = createStatementCache(
    async (text) => database.prepare<SqlValue[]>(text),
    async () => {},
  );

  return {
    async executeScript(script) {
      database.exec(script);
    },
    run: (text, parameters = []) =>
      withStatement(text, async (statement) => {
        const { changes, lastInsertRowid } = statement.run(...parameters);
        return { changeCount: changes, lastRowId: Number(lastInsertRowid) };
      }),
    getRows: <Row>(text: string, parameters: SqlValue[] = []) =>
      withStatement(text, async (statement) => statement.all(...parameters) as Row[]),
    async close() {
      database.close();
    },
  };
}
