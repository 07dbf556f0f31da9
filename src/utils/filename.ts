import sanitizeFilename from 'sanitize-filename';

import { removeUnstorableCharacters } from './text';

// File systems allow 255 bytes of UTF-8.
const MAX_BYTE_COUNT = 240;

/** Shortens `filename` to what a file system accepts, keeping its extension. */
export function shortenFilename(filename: string): string {
  const cleanName = removeUnstorableCharacters(filename);
  const extension = /\.\w{1,10}$/.exec(cleanName)?.[0] ?? '';
  const stem = cleanName.slice(0, cleanName.length - extension.length);
  const { read } = new TextEncoder().encodeInto(stem, new Uint8Array(MAX_BYTE_COUNT - extension.length));
  return stem.slice(0, read) + extension;
}

/** Returns the URI of a file in `directoryUri` whose name is `filename` with unsafe characters replaced. */
export function createNamedFileUri(directoryUri: string, filename: string): string {
  const safeName = sanitizeFilename(shortenFilename(filename), { replacement: '_' }).replace(/^\.+/, '_');
  return `${directoryUri}/${encodeURIComponent(safeName || '_')}`;
}
