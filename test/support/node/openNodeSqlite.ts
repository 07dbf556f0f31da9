import type Database from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '@/device/SqliteConnection';

import { requireHostModule } from './hostRealm';

/** `reusesStatements` speeds up simulations. Benchmarks leave it off, because a phone prepares each statement anew. */
export function openNodeSqlite(path: string, { reusesStatements = false } = {}): SqliteConnection {
  const BetterSqlite: typeof Database = requireHostModule('better-sqlite3');
  const database = new BetterSqlite(path);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  const statements = new Map<string, Database.Statement<SqlValue[]>>();

  function prepareStatement(text: string): Database.Statement<SqlValue[]> {
    const statement = statements.get(text) ?? database.prepare<SqlValue[]>(text);
    if (reusesStatements) statements.set(text, statement);
    return statement;
  }

  return {
    async executeScript(script) {
      database.exec(script);
    },
    async run(statement, parameters = []) {
      const { changes, lastInsertRowid } = prepareStatement(statement).run(...parameters);
      return { changeCount: changes, lastRowId: Number(lastInsertRowid) };
    },
    async getRows<Row>(statement: string, parameters: SqlValue[] = []) {
      return prepareStatement(statement).all(...parameters) as Row[];
    },
    async close() {
      database.close();
    },
  };
}
