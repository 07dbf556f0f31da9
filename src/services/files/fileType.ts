import { filetypemime } from 'magic-bytes.js';
import mime from 'mime';

import type { FileStore } from '@/device/FileStore';

import type { PartKind } from '../records/types';

const SIGNATURE_BYTE_COUNT = 64;
const UNKNOWN_MIME = 'application/octet-stream';
/** Types whose signatures are too specific to occur by chance at the start of another file. */
const SIGNED_MIMES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp', 'image/heif'];
const PLAIN_TEXT_MIMES = [
  'text/plain',
  'text/markdown',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
];

/** Returns the type that the file's first bytes prove, if any. */
export async function readSignatureMime(files: FileStore, uri: string): Promise<string | undefined> {
  const candidates = filetypemime(await files.readBytes(uri, SIGNATURE_BYTE_COUNT));
  return candidates.find((candidate) => SIGNED_MIMES.includes(candidate));
}

/** Prefers the picker's type to the extension: Android names HEIC copies `.jpeg`. */
export function getDeclaredMime(pickerMime: string | null, filename: string | null): string {
  const essence = /^[\w.+-]{1,100}\/[\w.+-]{1,150}/.exec(pickerMime ?? '')?.[0].toLowerCase();
  if (essence && essence !== UNKNOWN_MIME) return essence;
  return mime.getType(filename ?? '') ?? UNKNOWN_MIME;
}

export function getPartKind(fileMime: string): PartKind {
  if (fileMime === 'application/pdf') return 'pdf';
  if (PLAIN_TEXT_MIMES.includes(fileMime)) return 'text';
  if (fileMime.startsWith('image/') && fileMime !== 'image/svg+xml') return 'image';
  if (fileMime.startsWith('audio/')) return 'audio';
  if (fileMime.startsWith('video/')) return 'video';
  return 'file';
}
