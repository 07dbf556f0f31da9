import type Database from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '@/device/SqliteConnection';

import { requireHostModule } from './hostRealm';

export function openNodeSqlite(path: string): SqliteConnection {
  const BetterSqlite: typeof Database = requireHostModule('better-sqlite3');
  const database = new BetterSqlite(path);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    async executeScript(script) {
      database.exec(script);
    },
    async run(statement, parameters = []) {
      const { changes, lastInsertRowid } = database.prepare(statement).run(...parameters);
      return { changeCount: changes, lastRowId: Number(lastInsertRowid) };
    },
    async getRows<Row>(statement: string, parameters: SqlValue[] = []) {
      return database.prepare<SqlValue[], Row>(statement).all(...parameters);
    },
    async close() {
      database.close();
    },
  };
}
