import { readFileSync, statSync } from 'node:fs';

import { openDatabase, type Database } from '@/db/Database';
import type { ServiceAdapters } from '@/device/Adapters';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { createPhones } from '../../bench/support/faults/createPhones';
import { observeSteps } from '../../bench/support/faults/observeSteps';
import { registerCleanup } from '../support/cleanups';
import { takeConsoleProblems } from '../support/consoleProblems';
import type { NodeAdapters } from '../support/createNodeAdapters';
import { createTestAdapters } from '../support/createTestAdapters';
import { createUniqueWords, findStoredUniqueWords, UNIQUE_WORD_PATTERN } from '../support/storedWords';

const WORDS = createUniqueWords(3000);
const KEPT_WORDS = WORDS.slice(0, 2000);
const DELETED_WORDS = WORDS.slice(2000);
const LARGE_WRITE = 'CREATE TABLE filler AS SELECT zeroblob(5000000)';

async function openTestDatabase(adapters: ServiceAdapters): Promise<Database> {
  const database = await openDatabase(await adapters.openSqlite(), adapters.files);
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= database.close());
  registerCleanup(close);
  return { ...database, close };
}

/** Keys in random order make SQLite rebalance the table's pages, which leaves copies of rows in them. */
async function insertWords(sql: SqlExecutor) {
  await sql.executeScript('CREATE TABLE word (text TEXT PRIMARY KEY) WITHOUT ROWID');
  await sql.run('INSERT INTO word SELECT value FROM json_each(?)', [JSON.stringify(WORDS)]);
}

function deleteWords(sql: SqlExecutor, words = DELETED_WORDS) {
  return sql.run('DELETE FROM word WHERE text IN (SELECT value FROM json_each(?))', [JSON.stringify(words)]);
}

/** `faults.beforeStep` runs ahead of each statement and file write. */
async function openFilledDatabase() {
  const adapters = await createTestAdapters();
  const faults = { beforeStep() {} };
  const database = await openTestDatabase(observeSteps(adapters, () => faults.beforeStep()));
  await insertWords(database);
  return { adapters, database, faults };
}

function failSecondStep() {
  let stepCount = 0;
  return () => {
    if (++stepCount === 2) throw new Error('ENOSPC: No space left on device');
  };
}

/** Returns the deleted words that are still stored, and the state of the kept rows. */
async function inspectDatabase(adapters: NodeAdapters, database: Database) {
  const rows = await database.getRows<{ text: string }>('SELECT text FROM word');
  return {
    residualWords: findStoredUniqueWords(adapters.directory, DELETED_WORDS),
    keptWords: rows.map((row) => row.text),
    integrity: await database.getRows('PRAGMA integrity_check'),
  };
}

const SCRUBBED_STATE = { residualWords: [], keptWords: [...KEPT_WORDS].sort(), integrity: [{ integrity_check: 'ok' }] };

test('a checkpoint removes the copies of deleted rows', async () => {
  const { adapters, database } = await openFilledDatabase();
  await deleteWords(database);

  await database.runCheckpoint();

  expect(await inspectDatabase(adapters, database)).toEqual(SCRUBBED_STATE);
});

test.each([
  ['the log outgrew its limit', (database: Database) => database.executeScript(LARGE_WRITE)],
  ['the database was closed', (database: Database) => database.close()],
])('no row is stored twice after %s', async (_, endLog) => {
  const { adapters, database } = await openFilledDatabase();

  await endLog(database);

  expect(readFileSync(adapters.databasePath, 'latin1').match(UNIQUE_WORD_PATTERN)).toHaveLength(WORDS.length);
});

test('a write that makes the log large empties it', async () => {
  const { adapters, database } = await openFilledDatabase();

  await database.executeScript(LARGE_WRITE);

  expect(statSync(`${adapters.databasePath}-wal`).size).toBe(0);
});

test('a later write does not restore a copy from the page cache', async () => {
  const { adapters, database } = await openFilledDatabase();
  await deleteWords(database);
  await database.runCheckpoint();

  await deleteWords(database, KEPT_WORDS.slice(0, 100));

  expect(findStoredUniqueWords(adapters.directory, DELETED_WORDS)).toEqual([]);
});

test('a checkpoint that is killed at any step is completed by the next one', async () => {
  const { adapters, database, faults } = await openFilledDatabase();
  await deleteWords(database);
  const phones = createPhones();
  registerCleanup(phones.remove);
  const killedDirectories: string[] = [];
  faults.beforeStep = () => killedDirectories.push(phones.copyDirectory(adapters.directory));
  await database.runCheckpoint();
  faults.beforeStep = () => {};

  expect(killedDirectories.length).toBeGreaterThan(10);
  for (const directory of killedDirectories) {
    const killedAdapters = await createTestAdapters({ directory });
    const reopened = await openTestDatabase(killedAdapters);
    await reopened.runCheckpoint();
    expect(await inspectDatabase(killedAdapters, reopened)).toEqual(SCRUBBED_STATE);
  }
});

test('pages that could not be scrubbed are scrubbed after the log has restarted', async () => {
  const { adapters, database, faults } = await openFilledDatabase();
  await deleteWords(database);
  faults.beforeStep = failSecondStep();
  await expect(database.runCheckpoint()).rejects.toThrow('ENOSPC');

  await database.executeScript(LARGE_WRITE);

  expect(await inspectDatabase(adapters, database)).toEqual(SCRUBBED_STATE);
});

test('a write succeeds although the checkpoint after it fails', async () => {
  const { database, faults } = await openFilledDatabase();
  faults.beforeStep = failSecondStep();

  await database.executeScript(LARGE_WRITE);

  expect(await database.getRows('SELECT count(*) AS rowCount FROM filler')).toEqual([{ rowCount: 1 }]);
  expect(takeConsoleProblems()).toEqual(['Checkpointing the database failed with Error.']);
});

test('a long value that resembles B-tree pages is unchanged', async () => {
  const database = await openTestDatabase(await createTestAdapters());
  // A leaf page's header with one cell at offset 4000, at every alignment.
  const hex = '0D000000010FA00041'.repeat(20_000);
  await database.executeScript(`CREATE TABLE long AS SELECT x'${hex}' AS value`);

  await database.runCheckpoint();

  expect(await database.getRows('SELECT hex(value) AS hex FROM long')).toEqual([{ hex }]);
});

test('upgrading from version 6 removes the copies that secure_delete left', async () => {
  const adapters = await createTestAdapters();
  await (await openTestDatabase(adapters)).close();
  const connection = await adapters.openSqlite();
  await connection.executeScript('PRAGMA secure_delete = ON; PRAGMA user_version = 6');
  await insertWords(connection);
  await deleteWords(connection);
  await connection.close();
  expect(findStoredUniqueWords(adapters.directory, DELETED_WORDS)).not.toEqual([]);

  const database = await openTestDatabase(adapters);

  expect(await inspectDatabase(adapters, database)).toEqual(SCRUBBED_STATE);
});
