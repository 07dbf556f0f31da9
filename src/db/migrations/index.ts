import { ServiceError } from '@/services/ServiceError';

import type { Database } from '../Database';
import { createRecordTables } from './001-records';
import { createIndexingTables } from './002-indexing';
import { createSearchTables } from './003-search';
import { createExportTables } from './004-exports';
import { createSyncTables } from './005-sync';
import { createAssistantTables } from './006-assistant';

/** `PRAGMA user_version` counts the applied entries. Append new ones; a released entry never changes. */
const MIGRATIONS = [
  createRecordTables,
  createIndexingTables,
  createSearchTables,
  createExportTables,
  createSyncTables,
  createAssistantTables,
];

export async function applyMigrations(database: Database): Promise<void> {
  await database.runTransaction(async (sql) => {
    const [row] = await sql.getRows<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new ServiceError('libraryTooNew', { version });
    for (const [index, script] of MIGRATIONS.entries()) {
      if (index >= version) await sql.executeScript(`${script}; PRAGMA user_version = ${index + 1}`);
    }
  });
}
