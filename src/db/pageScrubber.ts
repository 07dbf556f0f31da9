import type { FileStore, RandomAccessFile } from '@/device/FileStore';
import { DATABASE_FILENAME } from '@/device/SqliteConnection';

import {
  DATABASE_HEADER_SIZE,
  findStaleRegion,
  FRAME_HEADER_SIZE,
  LOG_HEADER_SIZE,
  parseFrame,
  parsePageSize,
} from './sqliteFormat';

/** Pages or frames per read: about 1 MB. */
const BLOCKS_PER_READ = 256;

/**
 * When SQLite rebalances a page, a copy of a moved row can stay in the page's unallocated region. `secure_delete` does
 * not erase that copy when the row is deleted, so the scrubber zeroes those regions in the database file.
 * SQLite never reads them, which makes an interrupted scrub harmless. No statement may run during a call.
 */
export interface PageScrubber {
  getLogSize(): Promise<number>;
  /** Queues the pages that have a stale region in the write-ahead log. */
  scanLog(): Promise<void>;
  /** Queues every page that has a stale region in the database file. */
  scanDatabase(): Promise<void>;
  /** Zeroes the stale regions of the queued pages. After a failure the remaining pages stay queued. */
  scrubQueuedPages(): Promise<void>;
  /** Call it after the connection has closed. */
  close(): Promise<void>;
}

interface DatabaseFile {
  file: RandomAccessFile;
  pageSize: number;
}

async function openDatabaseFile(files: FileStore, uri: string): Promise<DatabaseFile> {
  const file = await files.openFile(uri);
  return { file, pageSize: parsePageSize(await file.readBytes(0, DATABASE_HEADER_SIZE)) };
}

/** Calls `visit` with each complete block of `blockSize` bytes from `startOffset` to the end of `file`. */
async function visitBlocks(
  file: RandomAccessFile,
  { startOffset, blockSize }: { startOffset: number; blockSize: number },
  visit: (block: Uint8Array, blockIndex: number) => void,
): Promise<void> {
  for (let firstIndex = 0; ; firstIndex += BLOCKS_PER_READ) {
    const bytes = await file.readBytes(startOffset + firstIndex * blockSize, BLOCKS_PER_READ * blockSize);
    const blockCount = Math.floor(bytes.length / blockSize);
    for (let index = 0; index < blockCount; index++) {
      visit(bytes.subarray(index * blockSize, (index + 1) * blockSize), firstIndex + index);
    }
    if (blockCount < BLOCKS_PER_READ) return;
  }
}

export function createPageScrubber(files: FileStore): PageScrubber {
  const databaseUri = `${files.libraryUri}/${DATABASE_FILENAME}`;
  const logUri = `${databaseUri}-wal`;
  const queuedPageNumbers = new Set<number>();
  let databaseFile: DatabaseFile | undefined;

  // It stays open, because closing any descriptor of the database file releases SQLite's POSIX locks on it.
  async function getDatabaseFile(): Promise<DatabaseFile> {
    return (databaseFile ??= await openDatabaseFile(files, databaseUri));
  }

  async function scrubPage(pageNumber: number): Promise<void> {
    const { file, pageSize } = await getDatabaseFile();
    const pageOffset = (pageNumber - 1) * pageSize;
    const region = findStaleRegion(await file.readBytes(pageOffset, pageSize));
    if (region) await file.writeBytes(pageOffset + region.start, new Uint8Array(region.end - region.start));
  }

  return {
    getLogSize: async () => (await files.getFileSize(logUri)) ?? 0,

    async scanLog() {
      if (!(await files.getFileSize(logUri))) return;
      const { pageSize } = await getDatabaseFile();
      const log = await files.openFile(logUri);
      try {
        await visitBlocks(log, { startOffset: LOG_HEADER_SIZE, blockSize: FRAME_HEADER_SIZE + pageSize }, (frame) => {
          const { pageNumber, page } = parseFrame(frame);
          if (findStaleRegion(page)) queuedPageNumbers.add(pageNumber);
        });
      } finally {
        await log.close();
      }
    },

    async scanDatabase() {
      if (!(await files.getFileSize(databaseUri))) return;
      const { file, pageSize } = await getDatabaseFile();
      await visitBlocks(file, { startOffset: 0, blockSize: pageSize }, (page, pageIndex) => {
        if (findStaleRegion(page)) queuedPageNumbers.add(pageIndex + 1);
      });
    },

    async scrubQueuedPages() {
      for (const pageNumber of queuedPageNumbers) {
        await scrubPage(pageNumber);
        queuedPageNumbers.delete(pageNumber);
      }
    },

    close: async () => databaseFile?.file.close(),
  };
}
