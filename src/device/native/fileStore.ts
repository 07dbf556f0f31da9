import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileStore } from '../FileStore';

/** plugins/dataExtractionRules.xml names the same directory. */
const LIBRARY_DIRECTORY_NAME = 'library';

function getDirectoryUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, '');
}

/** react-native-blob-util takes a decoded path for a file, and a content:// URI as it is. */
function toBlobUtilPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

function readLeadingBytes(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  libraryUri: getDirectoryUri(new Directory(Paths.document, LIBRARY_DIRECTORY_NAME)),
  cacheUri: getDirectoryUri(Paths.cache),

  getFreeBytes: async () => Paths.availableDiskSpace,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  // `Directory.list` blocks JavaScript while it creates a native object for each of a library's files.
  listDirectory: async (uri) => (new Directory(uri).exists ? BlobUtil.fs.ls(toBlobUtilPath(uri)) : []),

  createDirectory: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri), { overwrite: true }),
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri), { overwrite: true }),

  async removeEntry(uri) {
    const directory = new Directory(uri);
    const entry = directory.exists ? directory : new File(uri);
    if (entry.exists) entry.delete();
  },

  computeSha256: async (uri) => BlobUtil.fs.hash(toBlobUtilPath(uri), 'sha256'),

  async readBytes(uri, maxByteCount) {
    const file = new File(uri);
    return maxByteCount === undefined ? file.bytes() : readLeadingBytes(file, maxByteCount);
  },

  readBase64: async (uri) => new File(uri).base64(),
  writeBytes: async (uri, bytes) => new File(uri).write(bytes),

  async openFile(uri) {
    const handle = new File(uri).open(FileMode.ReadWrite);
    return {
      async readBytes(offset, byteCount) {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      async writeBytes(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
};

/** Creates the library directory and excludes it from iOS backups. Android's manifest excludes it there. */
export async function prepareLibraryDirectory(): Promise<void> {
  await fileStore.createDirectory(fileStore.libraryUri);
  // The function prepends file:// and parses the result as a URL, so this path stays percent-encoded.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(fileStore.libraryUri.slice('file://'.length));
}
