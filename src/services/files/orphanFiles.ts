import { z } from 'zod';

import { selectDrafts } from '@/db/repositories/draftRepository';
import { selectAllPartPaths } from '@/db/repositories/partRepository';
import { readSetting, writeSetting, type Setting } from '@/db/repositories/settingRepository';
import { SECRET_NAMES } from '@/device/SecretStore';

import type { ServiceContext } from '../ServiceContext';
import { getThumbnailPath, LIBRARY_DIRECTORIES } from './libraryFiles';

/** The files that existed before the database did. Null until a new database has been initialized. */
const preexistingPathsSetting: Setting<string[] | null> = {
  key: 'preexistingPaths',
  schema: z.array(z.string()).nullable(),
  defaultValue: null,
};

async function listLibraryPaths({ adapters, libraryFiles }: ServiceContext): Promise<string[]> {
  const pathsByDirectory = await Promise.all(
    LIBRARY_DIRECTORIES.map(async (directory) => {
      const names = await adapters.files.listDirectory(libraryFiles.getUri(directory));
      return names.map((name) => `${directory}/${name}`);
    }),
  );
  return pathsByDirectory.flat();
}

/**
 * Prepares a new database. Files that are already there belong to a database that was lost, and may be the only
 * copies, so no launch treats them as orphans. Secrets that are already there belong to an earlier installation.
 */
export async function initializeNewLibrary(context: ServiceContext): Promise<void> {
  if (await readSetting(context.database, preexistingPathsSetting)) return;
  for (const name of SECRET_NAMES) await context.adapters.secrets.deleteSecret(name);
  await writeSetting(context.database, preexistingPathsSetting, await listLibraryPaths(context));
}

/** Removes the files that an interrupted operation left behind. */
export function removeOrphanFiles(context: ServiceContext): Promise<void> {
  const { adapters, database, libraryFiles, libraryLock } = context;
  return libraryLock.runExclusive(async () => {
    const paths = await listLibraryPaths(context);
    const draftParts = (await selectDrafts(database)).flatMap((draft) => draft.parts);
    const parts = [...(await selectAllPartPaths(database)), ...draftParts];
    const keptPaths = new Set([
      ...parts.flatMap((part) => [part.localPath, getThumbnailPath(part.id)]),
      ...((await readSetting(database, preexistingPathsSetting)) ?? paths),
    ]);
    for (const path of paths) {
      if (!keptPaths.has(path)) await adapters.files.removeEntry(libraryFiles.getUri(path));
    }
  });
}
