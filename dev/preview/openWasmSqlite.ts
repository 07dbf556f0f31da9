import type initSqlite from '@sqlite.org/sqlite-wasm';

import type { FileStore } from '@/device/FileStore';
import { DATABASE_FILENAME, type SqliteConnection, type SqlValue } from '@/device/SqliteConnection';

import { importVendorModule } from './vendor';

/** Runs the database in memory, and writes all of it to `files` after each commit. */
export async function openWasmSqlite(files: FileStore): Promise<SqliteConnection> {
  // It would warn that the origin private file system is unavailable, which this connection does not use.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  const module = await importVendorModule<{ default: typeof initSqlite }>('sqlite3.mjs');
  const { capi, oo1, wasm } = await module.default();
  const uri = `${files.libraryUri}/${DATABASE_FILENAME}`;
  const database = new oo1.DB();
  if (await files.getFileSize(uri)) {
    const bytes = await files.readBytes(uri);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags));
  }

  let savedChangeCount = 0;

  async function saveChanges(): Promise<void> {
    const changeCount = database.changes(true);
    if (changeCount === savedChangeCount || capi.sqlite3_txn_state(database, 'main') !== capi.SQLITE_TXN_NONE) return;
    await files.writeBytes(uri, capi.sqlite3_js_db_export(database));
    savedChangeCount = changeCount;
  }

  function execute(sql: string, parameters: SqlValue[] = []): unknown[] {
    const bind = parameters.length > 0 ? parameters : undefined;
    return database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
  }

  return {
    async executeScript(script) {
      database.exec(script);
      await saveChanges();
    },
    async run(statement, parameters) {
      execute(statement, parameters);
      const result = { changeCount: database.changes(), lastRowId: Number(capi.sqlite3_last_insert_rowid(database)) };
      await saveChanges();
      return result;
    },
    async getRows<Row>(statement: string, parameters?: SqlValue[]) {
      const rows = execute(statement, parameters) as Row[];
      await saveChanges();
      return rows;
    },
    close: async () => database.close(),
  };
}
