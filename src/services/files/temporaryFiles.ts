import type { ServiceAdapters } from '@/device/Adapters';
import { logError } from '@/utils/logError';

/** How long a receiver on Android has to read a shared file. */
export const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

/** Cache directories in which native libraries leave document content. */
const LIBRARY_CACHE_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'PdfPageImage', 'Print', 'uploads'];

/**
 * Directories in the cache, at `work/<launch>/<owner>/<random>`. The owner is the record or part whose content
 * the files show, so that deleting it can delete them. Each launch deletes the directories of earlier launches.
 */
export interface TemporaryFiles {
  createDirectory(ownerId: string): Promise<string>;
  /** Removes the directory when `work` settles. */
  withDirectory<Result>(ownerId: string, work: (directoryUri: string) => Promise<Result>): Promise<Result>;
  /** Opens the share sheet, then removes `directoryUri` once the receiver can no longer be reading from it. */
  shareAndRemove(directoryUri: string, fileUris: string[], mime: string): Promise<void>;
  removeOwnedBy(ownerId: string): Promise<void>;
  /** Removes what earlier launches left. */
  removeLeftovers(): Promise<void>;
  /** Cancels delayed removals; the next launch does them. */
  close(): void;
}

export function createTemporaryFiles({ files, shareSheet, system }: ServiceAdapters): TemporaryFiles {
  const rootUri = `${files.cacheUri}/work`;
  const launchId = system.createUuid();
  const removalTimers: ReturnType<typeof setTimeout>[] = [];

  function getOwnerUri(ownerId: string): string {
    return `${rootUri}/${launchId}/${ownerId}`;
  }

  async function createDirectory(ownerId: string): Promise<string> {
    const directoryUri = `${getOwnerUri(ownerId)}/${system.createUuid()}`;
    await files.createDirectory(directoryUri);
    return directoryUri;
  }

  function removeLater(directoryUri: string): void {
    const remove = () => files.removeEntry(directoryUri).catch((error) => logError('Removing a shared copy', error));
    removalTimers.push(setTimeout(remove, SHARED_FILE_LIFETIME_MS));
  }

  return {
    createDirectory,

    async withDirectory(ownerId, work) {
      const directoryUri = await createDirectory(ownerId);
      try {
        return await work(directoryUri);
      } finally {
        await files.removeEntry(directoryUri);
      }
    },

    async shareAndRemove(directoryUri, fileUris, mime) {
      try {
        await shareSheet.shareFiles(fileUris, mime);
      } catch (error) {
        await files.removeEntry(directoryUri);
        throw error;
      }
      if (shareSheet.isReadDeferred) removeLater(directoryUri);
      else await files.removeEntry(directoryUri);
    },

    removeOwnedBy: (ownerId) => files.removeEntry(getOwnerUri(ownerId)),

    async removeLeftovers() {
      for (const name of LIBRARY_CACHE_NAMES) await files.removeEntry(`${files.cacheUri}/${name}`);
      for (const name of await files.listDirectory(rootUri)) {
        if (name !== launchId) await files.removeEntry(`${rootUri}/${name}`);
      }
    },

    close: () => removalTimers.forEach((timer) => clearTimeout(timer)),
  };
}
