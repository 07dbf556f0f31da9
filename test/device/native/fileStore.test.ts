import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { fileStore, prepareLibraryDirectory } from '@/device/native/fileStore';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-blob-util', () => ({
  fs: { hash: jest.fn(), ls: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: { ReadWrite: 'rw' },
  Paths: { document: { uri: 'file:///My%20App/Documents/' }, cache: { uri: 'file:///My%20App/Caches/' } },
  Directory: jest.fn((parent: { uri: string }, name: string) => ({
    uri: `${parent.uri}${name}/`,
    exists: true,
    create: jest.fn(),
  })),
}));

it('reports directory URIs without a trailing slash', () => {
  expect(fileStore).toMatchObject({
    libraryUri: 'file:///My%20App/Documents/library',
    cacheUri: 'file:///My%20App/Caches',
  });
});

it.each([
  ['file:///cache/Tax%20100%25%20M%C3%A4rz.pdf', '/cache/Tax 100% März.pdf'],
  ['content://documents/document/primary%3ATax.pdf', 'content://documents/document/primary%3ATax.pdf'],
])('hashes %s through the path %s', async (uri, expectedPath) => {
  await fileStore.computeSha256(uri);

  expect(BlobUtil.fs.hash).toHaveBeenLastCalledWith(expectedPath, 'sha256');
});

it('lists a directory through its decoded path', async () => {
  jest.mocked(BlobUtil.fs.ls).mockResolvedValueOnce(['a.jpg']);

  expect(await fileStore.listDirectory('file:///My%20App/originals')).toEqual(['a.jpg']);
  expect(BlobUtil.fs.ls).toHaveBeenCalledWith('/My App/originals');
});

it('excludes the library from iOS backups by its encoded path', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await prepareLibraryDirectory();

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/My%20App/Documents/library');
});

describe('an open file', () => {
  /** Like the native handle, this one advances its offset with each read and write. */
  async function openFile(content: Uint8Array) {
    const handle = {
      offset: 0,
      readBytes: (byteCount: number) => content.slice(handle.offset, (handle.offset += byteCount)),
      writeBytes(bytes: Uint8Array) {
        content.set(bytes, handle.offset);
        handle.offset += bytes.length;
      },
    };
    const open = jest.fn(() => handle);
    jest.mocked(File).mockReturnValueOnce({ open } as unknown as File);
    return { open, file: await fileStore.openFile('file:///library.db') };
  }

  it('is not truncated', async () => {
    const { open } = await openFile(Uint8Array.of(1));

    expect(open).toHaveBeenCalledWith('rw');
  });

  it('is written and read at the given offsets', async () => {
    const { file } = await openFile(Uint8Array.of(1, 2, 3, 4));

    await file.writeBytes(2, Uint8Array.of(0));

    expect(await file.readBytes(1, 3)).toEqual(Uint8Array.of(2, 0, 4));
  });
});
