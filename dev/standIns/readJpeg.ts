import type { FileStore } from '@/device/FileStore';

/** Reads the recognizer's input, and rejects what ML Kit on iOS could crash on. */
export async function readJpeg(files: FileStore, uri: string): Promise<Uint8Array> {
  const bytes = await files.readBytes(uri);
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new Error(`recognizeText requires a JPEG, but ${uri} is not one.`);
  return bytes;
}
