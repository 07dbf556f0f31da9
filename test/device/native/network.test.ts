import { File } from 'expo-file-system';

import { network } from '@/device/native/network';

jest.mock('expo-network', () => ({}));
jest.mock('expo-file-system', () => ({ File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }) }));

const request = {
  url: 'https://sync.example/sync/parts/1',
  headers: {},
  fileUri: 'file:///cache/part',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

it.each([
  ['iOS', 'Unable to download a file: response has status 401', 401],
  ['Android', 'Call rejected.\n→ Caused by: Unable to download a file: response has status: 404', 404],
])('resolves a download that %s rejects for its HTTP status', async (_platform, message, status) => {
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error(message));

  expect(await network.downloadFile(request)).toEqual({ status });
});

it('rejects a download that loses its connection', async () => {
  const error = new Error('Failed to connect to sync.example:443');
  jest.mocked(File.downloadFileAsync).mockRejectedValue(error);

  await expect(network.downloadFile(request)).rejects.toBe(error);
});
