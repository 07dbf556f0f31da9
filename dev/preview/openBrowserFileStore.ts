import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';

import type { FileStore } from '@/device/FileStore';

import { createBlob, readBlobBytes } from './blobs';
import { CACHE_NAME, CACHE_PATH, LIBRARY_PATH } from './storageLocation';

async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
  await serviceWorker.register('/file-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

/** Keeps files in Cache Storage, where a directory exists only as the prefix of its files. */
export async function openBrowserFileStore(disk: { freeBytes: number }): Promise<FileStore> {
  const [cache] = await Promise.all([caches.open(CACHE_NAME), startFileWorker()]);

  async function readBlob(uri: string): Promise<Blob> {
    const response = await cache.match(uri);
    if (!response) throw new Error(`ENOENT: ${uri} does not exist.`);
    return response.blob();
  }

  async function writeBlob(uri: string, blob: Blob): Promise<void> {
    if (blob.size > disk.freeBytes) throw new Error('ENOSPC: No space left on device');
    await cache.put(uri, new Response(blob));
  }

  async function listDescendants(uri: string): Promise<string[]> {
    return (await cache.keys()).map(({ url }) => url).filter((url) => url.startsWith(`${uri}/`));
  }

  return {
    libraryUri: location.origin + LIBRARY_PATH,
    cacheUri: location.origin + CACHE_PATH,
    getFreeBytes: async () => disk.freeBytes,
    getFileSize: async (uri) => (await (await cache.match(uri))?.blob())?.size ?? null,
    async listDirectory(uri) {
      const names = (await listDescendants(uri)).map((url) => url.slice(uri.length + 1).replace(/\/.*/, ''));
      return [...new Set(names)].map(decodeURIComponent);
    },
    async createDirectory() {},
    copyFile: async (sourceUri, targetUri) => writeBlob(targetUri, await readBlob(sourceUri)),
    async moveFile(sourceUri, targetUri) {
      await cache.put(targetUri, new Response(await readBlob(sourceUri)));
      await cache.delete(sourceUri);
    },
    async removeEntry(uri) {
      if (await cache.delete(uri)) return;
      await Promise.all((await listDescendants(uri)).map((url) => cache.delete(url)));
    },
    async computeSha256(uri) {
      const digest = await crypto.subtle.digest('SHA-256', await (await readBlob(uri)).arrayBuffer());
      return toHex(new Uint8Array(digest));
    },
    readBytes: async (uri, maxByteCount) => readBlobBytes((await readBlob(uri)).slice(0, maxByteCount)),
    readBase64: async (uri) => toBase64(await readBlobBytes(await readBlob(uri))),
    writeBytes: (uri, bytes) => writeBlob(uri, createBlob(bytes)),
    openFile: async (uri) => ({
      readBytes: async (offset, byteCount) => readBlobBytes((await readBlob(uri)).slice(offset, offset + byteCount)),
      async writeBytes(offset, bytes) {
        const blob = await readBlob(uri);
        await writeBlob(uri, new Blob([blob.slice(0, offset), createBlob(bytes), blob.slice(offset + bytes.length)]));
      },
      async close() {},
    }),
  };
}
