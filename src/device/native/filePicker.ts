import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../FilePicker';
import { fileStore } from './fileStore';

/** With any other values, the picker encodes photos and videos again. */
const UNCHANGED_BYTES_OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
};

function toPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    filename: fileName ?? null,
    mime: mimeType ?? null,
    isTemporary: true,
  }));
}

async function capturePhoto(): Promise<PickedFile[] | 'denied'> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    const result = await ImagePicker.launchCameraAsync({ ...UNCHANGED_BYTES_OPTIONS, mediaTypes: ['images'] });
    // Android reports the random name of its temporary file.
    return toPickedFiles(result).map((file) => ({ ...file, filename: null }));
  } catch (error) {
    // Android 9 and older also ask for the storage permission at this point.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

async function pickPhotos(): Promise<PickedFile[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    ...UNCHANGED_BYTES_OPTIONS,
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
  return toPickedFiles(result);
}

async function toPickedDocument({ uri, name, mimeType }: DocumentPickerAsset): Promise<PickedFile> {
  const description = { filename: name, mime: mimeType ?? null };
  if (Platform.OS === 'android') return { ...description, uri, isTemporary: false };

  // iOS puts its copy in tmp/, which the clean-up at launch does not cover.
  const directoryUri = `${fileStore.cacheUri}/DocumentPicker`;
  const cachedUri = `${directoryUri}/${randomUUID()}`;
  await fileStore.createDirectory(directoryUri);
  await fileStore.moveFile(uri, cachedUri);
  return { ...description, uri: cachedUri, isTemporary: true };
}

async function pickDocuments(): Promise<PickedFile[]> {
  // copyToCacheDirectory blocks Android's main thread before any size check, and makes a second copy on iOS.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return Promise.all((assets ?? []).map(toPickedDocument));
}

const PICKERS = { camera: capturePhoto, photos: pickPhotos, files: pickDocuments };

export const filePicker: FilePicker = {
  pickFiles: (source) => PICKERS[source](),

  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`The interrupted pick failed with code ${result.code}.`);
    return result ? toPickedFiles(result) : [];
  },
};
