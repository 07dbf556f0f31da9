import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { filePicker } from '@/device/native/filePicker';
import { fileStore } from '@/device/native/fileStore';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  VideoExportPreset: { Passthrough: 0 },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('@/device/native/fileStore', () => ({
  fileStore: { cacheUri: 'file:///cache', createDirectory: jest.fn(), moveFile: jest.fn() },
}));

const imagePicker = jest.mocked(ImagePicker);

function setCameraPermission(granted: boolean): void {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as ImagePicker.CameraPermissionResponse);
}

function setPickedDocument(uri: string): void {
  const asset = { uri, name: 'Tax 100%.pdf', mimeType: 'application/pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => jest.clearAllMocks());

it('asks the photo library for unchanged bytes', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await filePicker.pickFiles('photos');

  expect(imagePicker.launchImageLibraryAsync.mock.lastCall?.[0]).toMatchObject({
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
    videoExportPreset: 0,
  });
});

it('reports a refused camera permission', async () => {
  setCameraPermission(false);

  expect(await filePicker.pickFiles('camera')).toBe('denied');
});

it('reports the storage permission that the camera needs on Android 9 as a refusal too', async () => {
  setCameraPermission(true);
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await filePicker.pickFiles('camera')).toBe('denied');
});

it("leaves an Android document in place and marks it as the user's file", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setPickedDocument('content://documents/document/1');

  expect(await filePicker.pickFiles('files')).toEqual([
    { uri: 'content://documents/document/1', filename: 'Tax 100%.pdf', mime: 'application/pdf', isTemporary: false },
  ]);
  expect(fileStore.moveFile).not.toHaveBeenCalled();
});

it('moves an iOS document from the inbox into the cache', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setPickedDocument('file:///tmp/Inbox/Tax%20100%25.pdf');
  const cachedUri = 'file:///cache/DocumentPicker/random-uuid';

  expect(await filePicker.pickFiles('files')).toMatchObject([{ uri: cachedUri, isTemporary: true }]);
  expect(fileStore.moveFile).toHaveBeenCalledWith('file:///tmp/Inbox/Tax%20100%25.pdf', cachedUri);
});
