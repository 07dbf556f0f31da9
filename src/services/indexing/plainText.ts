import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { FileStore } from '@/device/FileStore';
import { removeUnstorableCharacters } from '@/utils/text';

export const MAX_TEXT_BYTES = 1024 * 1024;
/** Up to 10,000 characters, ending at the end of the text, else at a line break, else at a space, else anywhere. */
const PAGE_PATTERN = /[^]{1,10000}$|[^]{1,10000}\n|[^]{1,10000} |[^]{1,10000}/gu;

export interface PlainText {
  /** Lines are separated by `\n`. */
  text: string;
  /** `text` in sections short enough to index. */
  pages: string[];
  /** Why `text` is not the file's whole content. */
  errorCode: 'textTooLong' | 'textEncodingUnsupported' | null;
}

/** Reads the first `MAX_TEXT_BYTES` of a file as UTF-8, or as the UTF-16 that its byte-order mark names. */
export async function readPlainText(files: FileStore, uri: string): Promise<PlainText> {
  const bytes = await files.readBytes(uri, MAX_TEXT_BYTES + 1);
  const decodedText = legacyHookDecode(bytes.subarray(0, MAX_TEXT_BYTES));
  const text = removeUnstorableCharacters(decodedText).replace(/\r\n?/g, '\n').trimEnd();
  const pages = (text.match(PAGE_PATTERN) ?? []).map((page) => page.replace(/\n$/, ''));
  if (bytes.length > MAX_TEXT_BYTES) return { text, pages, errorCode: 'textTooLong' };
  return { text, pages, errorCode: /[\0\uFFFD]/.test(decodedText) ? 'textEncodingUnsupported' : null };
}
