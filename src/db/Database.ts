import { Mutex } from 'async-mutex';

import type { SqlExecutor, SqliteConnection } from '@/device/SqliteConnection';

import { applyMigrations } from './migrations';

/** The app's single connection. Statements and transactions run one at a time, in call order. */
export interface Database extends SqlExecutor {
  /** Commits when `work` resolves and rolls back when it rejects. `work` must use only the executor it receives. */
  runTransaction<Result>(work: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Empties the write-ahead log, which otherwise keeps the previous content of changed pages. */
  truncateLog(): Promise<void>;
  close(): Promise<void>;
}

// synchronous = FULL: a draft is deleted right after its record commits, so the commit must survive power loss.
// cache_size, in KiB: the default 2 MB holds too little of a large search index.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

/** Configures and migrates `connection`. On failure it closes the connection and leaves the data as it was. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const database = serializeConnection(connection);
  try {
    await database.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

function serializeConnection(connection: SqliteConnection): Database {
  const mutex = new Mutex();

  async function runTransaction<Result>(work: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await work(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK fails. `error` is the cause to report.
      await Promise.allSettled([connection.executeScript('ROLLBACK')]);
      throw error;
    }
  }

  return {
    executeScript: (script) => mutex.runExclusive(() => connection.executeScript(script)),
    run: (statement, parameters) => mutex.runExclusive(() => connection.run(statement, parameters)),
    getRows: (statement, parameters) => mutex.runExclusive(() => connection.getRows(statement, parameters)),
    runTransaction: (work) => mutex.runExclusive(() => runTransaction(work)),
    truncateLog: () => mutex.runExclusive(() => connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
