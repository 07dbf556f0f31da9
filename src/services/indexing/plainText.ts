import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { FileStore } from '@/device/FileStore';
import { removeUnstorableCharacters } from '@/utils/text';

export const MAX_TEXT_BYTES = 1024 * 1024;

export interface PlainText {
  /** Lines are separated by `\n`. */
  text: string;
  /** Why `text` is not the file's whole content. */
  errorCode: 'textTooLong' | 'textEncodingUnsupported' | null;
}

/** Reads the first `MAX_TEXT_BYTES` of a file as UTF-8, or as the UTF-16 that its byte-order mark names. */
export async function readPlainText(files: FileStore, uri: string): Promise<PlainText> {
  const bytes = await files.readBytes(uri, MAX_TEXT_BYTES + 1);
  const decodedText = legacyHookDecode(bytes.subarray(0, MAX_TEXT_BYTES));
  const text = removeUnstorableCharacters(decodedText).replace(/\r\n?/g, '\n').trimEnd();
  if (bytes.length > MAX_TEXT_BYTES) return { text, errorCode: 'textTooLong' };
  return { text, errorCode: /[\0\uFFFD]/.test(decodedText) ? 'textEncodingUnsupported' : null };
}
