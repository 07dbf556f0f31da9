import type { FileStore } from '@/device/FileStore';
import type { ShareSheet } from '@/device/ShareSheet';

export interface SharedFile {
  uri: string;
  filename: string;
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  /** One entry per call, with the bytes that the receiver would have read at that moment. */
  shares: { mime: string; files: SharedFile[] }[];
}

export function createFakeShareSheet(files: FileStore, onShare?: (file: SharedFile) => void): FakeShareSheet {
  async function readSharedFile(uri: string): Promise<SharedFile> {
    if (!uri.startsWith(`${files.cacheUri}/`)) throw new Error(`shareFiles requires cache files, but received ${uri}.`);
    const filename = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    return { uri, filename, bytes: await files.readBytes(uri) };
  }

  const shareSheet: FakeShareSheet = {
    isReadDeferred: false,
    shares: [],
    async shareFiles(uris, mime) {
      const sharedFiles = await Promise.all(uris.map(readSharedFile));
      shareSheet.shares.push({ mime, files: sharedFiles });
      sharedFiles.forEach((file) => onShare?.(file));
    },
  };
  return shareSheet;
}
