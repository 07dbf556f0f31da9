import { mergeRanges, type TermMatch } from './matchRanges';
import type { Excerpt, TextRange } from './types';

export const DEFAULT_EXCERPT_LENGTH = 120;
/** The match stays in the first lines, which remain visible when a narrow screen truncates the excerpt. */
const LEADING_CONTEXT_SHARE = 0.25;
/** How far a cut may move to fall between words. */
const MAX_CUT_DISTANCE = 15;
const ELLIPSIS = '…';

/** Returns the first match that has the most distinct terms within `windowLength` characters of its start. */
function findAnchor(matches: TermMatch[], windowLength: number): TextRange {
  let anchor: TextRange = { start: 0, end: 0 };
  let maxTermCount = 0;
  const totalTermCount = new Set(matches.map((match) => match.termIndex)).size;
  for (const [index, match] of matches.entries()) {
    const termIndexes = new Set([match.termIndex]);
    for (let next = index + 1; (matches[next]?.end ?? Infinity) <= match.start + windowLength; next++) {
      termIndexes.add(matches[next]!.termIndex);
    }
    if (termIndexes.size > maxTermCount) [anchor, maxTermCount] = [match, termIndexes.size];
    if (maxTermCount === totalTermCount) break;
  }
  return anchor;
}

/** Moves a cut from `offset` toward `limit` until it is between words, or at least between whole characters. */
function alignCut(text: string, offset: number, limit: number): number {
  if (offset === 0 || offset === text.length) return offset;
  const step = Math.sign(limit - offset);
  const maxDistance = Math.min(MAX_CUT_DISTANCE, Math.abs(limit - offset));
  for (let distance = 0; distance <= maxDistance; distance++) {
    const cut = offset + step * distance;
    if (/\s/.test(text.slice(Math.max(0, cut - 1), cut + 1))) return cut;
  }
  let cut = offset;
  while (cut !== limit && /[\udc00-\udfff\p{M}]/u.test(text.charAt(cut))) cut += step;
  return cut;
}

function findWindow(text: string, matches: TermMatch[], length: number): TextRange {
  const leadingLength = Math.floor(length * LEADING_CONTEXT_SHARE);
  const anchor = findAnchor(matches, length - leadingLength);
  const start = Math.max(0, Math.min(anchor.start - leadingLength, text.length - length));
  const end = Math.min(text.length, Math.max(start + length, anchor.end));
  return { start: alignCut(text, start, anchor.start), end: alignCut(text, end, anchor.end) };
}

function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

/** Cuts about `length` characters from `text` around its best match. `matches` must be ordered by start. */
export function createExcerpt(text: string, matches: TermMatch[], length: number): Excerpt {
  const { start, end } = findWindow(text, matches, length);
  const prefix = text.slice(0, start).trim() === '' ? '' : ELLIPSIS;
  const suffix = text.slice(end).trim() === '' ? '' : ELLIPSIS;
  const getTextUpTo = (offset: number) => prefix + collapseWhitespace(text.slice(start, offset)).trimStart();
  const body = getTextUpTo(end).trimEnd();
  const ranges = mergeRanges(matches.filter((match) => match.start < end && match.end > start)).map((range) => ({
    start: getTextUpTo(Math.max(start, range.start)).length,
    end: Math.min(body.length, getTextUpTo(Math.min(end, range.end)).length),
  }));
  return { text: body + suffix, ranges };
}
