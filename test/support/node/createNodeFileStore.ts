import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/device/FileStore';

function readPrefix(path: string, maxByteCount: number): Uint8Array {
  const bytes = new Uint8Array(Math.min(maxByteCount, fs.statSync(path).size));
  const descriptor = fs.openSync(path, 'r');
  try {
    fs.readSync(descriptor, bytes);
    return bytes;
  } finally {
    fs.closeSync(descriptor);
  }
}

/** A write larger than `disk.freeBytes` fails like one to a full disk. Writes do not lower that value. */
export function createNodeFileStore(directory: string, disk: { freeBytes: number }): FileStore {
  function createRoot(name: string): string {
    fs.mkdirSync(join(directory, name), { recursive: true });
    return pathToFileURL(join(directory, name)).href;
  }

  function requireSpace(byteCount: number): void {
    if (byteCount > disk.freeBytes) throw new Error('ENOSPC: No space left on device');
  }

  return {
    libraryUri: createRoot('library'),
    cacheUri: createRoot('cache'),
    getFreeBytes: async () => disk.freeBytes,
    async getFileSize(uri) {
      const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async listDirectory(uri) {
      return fs.existsSync(fileURLToPath(uri)) ? [...fs.readdirSync(fileURLToPath(uri))] : [];
    },
    async createDirectory(uri) {
      fs.mkdirSync(fileURLToPath(uri), { recursive: true });
    },
    async copyFile(sourceUri, targetUri) {
      requireSpace(fs.statSync(fileURLToPath(sourceUri)).size);
      await fs.promises.copyFile(fileURLToPath(sourceUri), fileURLToPath(targetUri));
    },
    moveFile: async (sourceUri, targetUri) => fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    removeEntry: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    async computeSha256(uri) {
      const hash = createHash('sha256');
      for await (const chunk of fs.createReadStream(fileURLToPath(uri), { highWaterMark: 1024 ** 2 }))
        hash.update(chunk);
      return hash.digest('hex');
    },
    readBytes: async (uri, maxByteCount = Infinity) => readPrefix(fileURLToPath(uri), maxByteCount),
    readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),
    async writeBytes(uri, bytes) {
      requireSpace(bytes.length);
      fs.writeFileSync(fileURLToPath(uri), bytes);
    },
    async openFile(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), 'r+');
      return {
        async readBytes(offset, byteCount) {
          const bytes = new Uint8Array(byteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
        },
        writeBytes: async (offset, bytes) => void fs.writeSync(descriptor, bytes, 0, bytes.length, offset),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}
