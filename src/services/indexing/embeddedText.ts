// Decides how far a PDF page's own text can be trusted.
import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import type { FileStore } from '@/device/FileStore';
import { removeUnstorableCharacters } from '@/utils/text';

import { measureLegibility } from './legibility';

/** A scanner's stamp, a fax header or a page number with a footer stays below this many legible characters. */
const MIN_BODY_CHARACTER_COUNT = 200;
/** A font without a Unicode map yields letters and symbols that do not form words. */
const MIN_LEGIBLE_SHARE = 0.4;
const UNMAPPED_GLYPH = /[\p{Co}\uFFFD]|(?![\t\n])\p{Cc}/gu;
const MAX_UNMAPPED_SHARE = 0.3;
/** A label without a value, a line to write on, or a checkbox. */
const FORM_BLANK = /[:：]$|_{4}|[☐□]/;
const MIN_FORM_BLANK_COUNT = 3;
const MIN_FORM_BLANK_SHARE = 0.25;
const FORM_PROBE_BYTES = 2 * 1024 * 1024;

/** Normalizes line breaks, and removes characters without a Unicode value and the lines that consist of them. */
export function cleanEmbeddedText(rawText: string): string {
  return rawText
    .split(/\r\n?|\n/)
    .filter((line) => (line.match(UNMAPPED_GLYPH)?.length ?? 0) <= line.length * MAX_UNMAPPED_SHARE)
    .map((line) => removeUnstorableCharacters(line.replace(UNMAPPED_GLYPH, '')).trim())
    .filter(Boolean)
    .join('\n');
}

function hasFormBlanks(text: string): boolean {
  const lines = text.split('\n');
  const blankCount = lines.filter((line) => FORM_BLANK.test(line)).length;
  return blankCount >= Math.max(MIN_FORM_BLANK_COUNT, lines.length * MIN_FORM_BLANK_SHARE);
}

/** False for a page with no text, only a header, garbage, or blanks whose values the extractor does not return. */
export function isEmbeddedTextComplete(text: string): boolean {
  const { characterCount, share } = measureLegibility(text);
  return characterCount >= MIN_BODY_CHARACTER_COUNT && share >= MIN_LEGIBLE_SHARE && !hasFormBlanks(text);
}

/** Looks for a form field among the uncompressed objects at the start of the file. */
export async function hasFormFields(files: FileStore, pdfUri: string): Promise<boolean> {
  return /\/FT\s*\/(?:Tx|Ch)\b|\/AcroForm\b/.test(isomorphicDecode(await files.readBytes(pdfUri, FORM_PROBE_BYTES)));
}

/** Returns `recognizedText` followed by the embedded lines that it lacks, so that its offsets stay valid. */
export function appendMissingLines(recognizedText: string, embeddedText: string): string {
  const collapseSpaces = (text: string) => text.replace(/\s+/g, ' ');
  const knownText = collapseSpaces(recognizedText);
  const missingLines = embeddedText.split('\n').filter((line) => !knownText.includes(collapseSpaces(line)));
  return [recognizedText, ...missingLines].filter(Boolean).join('\n');
}
