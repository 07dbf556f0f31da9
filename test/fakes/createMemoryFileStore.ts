import { createHash } from 'node:crypto';

import type { FileStore } from '@/device/FileStore';

/** Files in a map, for simulations that would otherwise wait for the disk. Directories are implicit. */
export function createMemoryFileStore(): FileStore {
  const contents = new Map<string, Uint8Array>();

  function readFile(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`ENOENT: ${uri}`);
    return bytes;
  }

  const listDescendants = (uri: string) => [...contents.keys()].filter((key) => key.startsWith(`${uri}/`));

  return {
    libraryUri: 'file:///library',
    cacheUri: 'file:///cache',
    getFreeBytes: async () => 64 * 1024 ** 3,
    getFileSize: async (uri) => contents.get(uri)?.length ?? null,
    async listDirectory(uri) {
      const names = listDescendants(uri).map((key) => key.slice(uri.length + 1).replace(/\/.*/, ''));
      return [...new Set(names)].map(decodeURIComponent);
    },
    async createDirectory() {},
    copyFile: async (sourceUri, targetUri) => void contents.set(targetUri, readFile(sourceUri)),
    async moveFile(sourceUri, targetUri) {
      contents.set(targetUri, readFile(sourceUri));
      contents.delete(sourceUri);
    },
    removeEntry: async (uri) => [uri, ...listDescendants(uri)].forEach((key) => contents.delete(key)),
    computeSha256: async (uri) => createHash('sha256').update(readFile(uri)).digest('hex'),
    readBytes: async (uri, maxByteCount) => readFile(uri).slice(0, maxByteCount),
    readBase64: async (uri) => Buffer.from(readFile(uri)).toString('base64'),
    writeBytes: async (uri, bytes) => void contents.set(uri, bytes),
    openFile: async (uri) => ({
      readBytes: async (offset, byteCount) => readFile(uri).slice(offset, offset + byteCount),
      writeBytes: async (offset, bytes) => readFile(uri).set(bytes, offset),
      async close() {},
    }),
  };
}
