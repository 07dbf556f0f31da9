import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

import type { Page } from '@playwright/test';

import { CACHE_NAME, LIBRARY_PATH } from '../../dev/preview/storageLocation';
import { SNAPSHOT_DIRECTORY } from './paths';

/** Copies the snapshot of the indexed sample records into the browser's storage, before the app is launched. */
export async function restoreSamples(page: Page): Promise<void> {
  const libraryDirectory = join(SNAPSHOT_DIRECTORY, 'library');
  const paths = readdirSync(libraryDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(libraryDirectory, join(entry.parentPath, entry.name)));
  await page.goto('/blank');
  await page.evaluate(
    async ([cacheName, libraryPath, paths]) => {
      const cache = await caches.open(cacheName);
      const copyFile = async (path: string) =>
        cache.put(`${libraryPath}/${path}`, await fetch(`/snapshot/library/${path}`));
      await Promise.all(paths.map(copyFile));
      // The snapshot's library has Full Access, which the fake store must confirm.
      localStorage.setItem('sheaf.source', JSON.stringify('lifetime'));
    },
    [CACHE_NAME, LIBRARY_PATH, paths] as const,
  );
}
