import { ServiceError } from '@/services/ServiceError';

import type { Database } from '../Database';
import type { PageScrubber } from '../pageScrubber';
import { createRecordTables } from './001-records';
import { createIndexingTables } from './002-indexing';
import { createSearchTables } from './003-search';
import { createExportTables } from './004-exports';
import { createSyncTables } from './005-sync';
import { createAssistantTables } from './006-assistant';
import { scrubExistingPages } from './007-scrub';

/** An SQL script, or a step that SQL cannot express. Such a step is not rolled back, so it must be repeatable. */
type Migration = string | ((scrubber: PageScrubber) => Promise<void>);

/** `PRAGMA user_version` counts the applied entries. Append new ones; a released entry never changes. */
const MIGRATIONS: Migration[] = [
  createRecordTables,
  createIndexingTables,
  createSearchTables,
  createExportTables,
  createSyncTables,
  createAssistantTables,
  scrubExistingPages,
];

export async function applyMigrations(database: Database, scrubber: PageScrubber): Promise<void> {
  await database.runTransaction(async (sql) => {
    const [row] = await sql.getRows<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new ServiceError('libraryTooNew', { version });
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < version) continue;
      await (typeof migration === 'string' ? sql.executeScript(migration) : migration(scrubber));
      await sql.executeScript(`PRAGMA user_version = ${index + 1}`);
    }
  });
}
