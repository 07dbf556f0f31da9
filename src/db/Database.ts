import { Mutex } from 'async-mutex';

import type { FileStore } from '@/device/FileStore';
import type { SqlExecutor, SqliteConnection } from '@/device/SqliteConnection';
import { logError } from '@/utils/logError';

import { applyMigrations } from './migrations';
import { createPageScrubber, type PageScrubber } from './pageScrubber';
import { MAX_PAGE_COUNT } from './sqliteFormat';

/** The app's single connection. Statements and transactions run one at a time, in call order. */
export interface Database extends SqlExecutor {
  /** Commits when `work` resolves and rolls back when it rejects. `work` must use only the executor it receives. */
  runTransaction<Result>(work: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Empties the write-ahead log into the database file. Afterwards neither holds a copy of a deleted row. */
  runCheckpoint(): Promise<void>;
  close(): Promise<void>;
}

// synchronous = FULL: a draft is deleted right after its record commits, so the commit must survive power loss.
// wal_autocheckpoint = 0: a checkpoint by SQLite would discard the log before its pages are scrubbed.
// cache_size, in KiB: the default 2 MB holds too little of a large search index.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 0;
  PRAGMA max_page_count = ${MAX_PAGE_COUNT};
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

/** A write that leaves a larger log is followed by a checkpoint. SQLite's own default is about the same. */
const MAX_LOG_SIZE = 4 * 1024 * 1024;

/** Configures and migrates `connection`. On failure it closes the connection and leaves the data as it was. */
export async function openDatabase(connection: SqliteConnection, files: FileStore): Promise<Database> {
  const scrubber = createPageScrubber(files);
  const database = serializeConnection(connection, scrubber);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(database, scrubber);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

function serializeConnection(connection: SqliteConnection, scrubber: PageScrubber): Database {
  const mutex = new Mutex();
  const logCheckpointFailure = (error: unknown) => logError('Checkpointing the database', error);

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

  // The log lists the pages to scrub, so it is truncated last: after a kill, the next checkpoint finds them again.
  async function runCheckpoint(): Promise<void> {
    await scrubber.scanLog();
    // shrink_memory drops the cached pages, whose stale regions a later write would store again.
    await connection.executeScript('PRAGMA wal_checkpoint(FULL); PRAGMA shrink_memory');
    await scrubber.scrubQueuedPages();
    await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  async function limitLogSize(maxLogSize: number): Promise<void> {
    if ((await scrubber.getLogSize()) > maxLogSize) await runCheckpoint();
  }

  function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      const result = await write();
      // The write has committed, so a failed checkpoint must not reject it.
      await limitLogSize(MAX_LOG_SIZE).catch(logCheckpointFailure);
      return result;
    });
  }

  async function close(): Promise<void> {
    // Closing would make SQLite checkpoint the log without a scrub.
    await limitLogSize(0).catch(logCheckpointFailure);
    await connection.close();
    await scrubber.close();
  }

  return {
    executeScript: (script) => runWrite(() => connection.executeScript(script)),
    run: (statement, parameters) => runWrite(() => connection.run(statement, parameters)),
    getRows: (statement, parameters) => mutex.runExclusive(() => connection.getRows(statement, parameters)),
    runTransaction: (work) => runWrite(() => runTransaction(work)),
    runCheckpoint: () => mutex.runExclusive(runCheckpoint),
    close: () => mutex.runExclusive(close),
  };
}
