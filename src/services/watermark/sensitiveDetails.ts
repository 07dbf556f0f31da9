import type { Rectangle } from '@/utils/geometry';

import type { PageText, WordBox } from '../records/types';
import { DATE_PATTERN, getDateKeys } from '@/utils/datePatterns';

const MIN_DIGIT_COUNT = 6;
const MIN_MACHINE_LINE_LENGTH = 24;
/** A gap wider than this many characters separates two columns. */
const MAX_GAP_IN_CHARACTERS = 2;
/** Recognizers report tight boxes, which can miss the tips of letters. In fractions of the box, and of the page. */
const PADDING = { ofBox: 0.12, max: 0.004 };

/** Groups that each hold a digit. An IBAN may also have a bank code of four letters after its first group. */
const NUMBER_PATTERN =
  /(?:\b[A-Z]{2}\d\d [A-Z]{4} )?(?:\b[A-Z]{1,4}-)?[A-Z]*\d[A-Z\d]*(?:[ ./-][A-Z]{0,4}\d[A-Z\d]*)*/g;
/** "1,860.00" or "2.340,00". Amounts are what a payslip is sent for, so they are not suggested. */
const MONEY_PATTERN = /(?<![\d.,])(?:\d{1,3}(?:[.,']\d{3})+|\d+)[.,]\d\d(?![.,-]?\d)/g;
/** Letters that recognizers return for digits. */
const DIGIT_LOOKALIKES: Record<string, string> = { O: '0', Q: '0', D: '0', I: '1', L: '1', Z: '2', S: '5', B: '8' };

export interface SensitiveDetail {
  kind: 'number' | 'date' | 'machineLine';
  text: string;
  /** In fractions of the page. */
  box: Rectangle;
  /** The detail without its formatting, for finding it elsewhere. A date can have two readings. */
  codes: string[];
}

type Span = Pick<WordBox, 'start' | 'end'>;

function isMachineLine(line: string): boolean {
  const characters = line.replace(/\s/g, '');
  if (characters.length < MIN_MACHINE_LINE_LENGTH) return /[A-Z\d]<<</.test(characters);
  const hasFillers = /[<«]{2}/.test(characters) || /[A-Z\d]<[A-Z\d]/.test(characters);
  const codeLength = characters.match(/[A-Z\d<«]/g)?.length ?? 0;
  return hasFillers ? codeLength > characters.length * 0.7 : /^(?=.*\d{6}[MF<]?\d)[A-Z\d]{30,}$/.test(line.trim());
}

/** Works along either axis, since the text of a photo may run sideways. */
function isNearby(first: WordBox, second: WordBox): boolean {
  const length = first.end - first.start + second.end - second.start;
  const gapX = Math.max(first.x - second.x - second.width, second.x - first.x - first.width);
  const gapY = Math.max(first.y - second.y - second.height, second.y - first.y - first.height);
  return (
    gapX <= ((first.width + second.width) / length) * MAX_GAP_IN_CHARACTERS &&
    gapY <= ((first.height + second.height) / length) * MAX_GAP_IN_CHARACTERS
  );
}

/** Splits a line at wide gaps, so that the numbers of neighboring columns stay apart. */
function splitColumns(words: WordBox[]): Span[] {
  const columns: Span[] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    const column = columns.at(-1);
    if (column && previousWord && isNearby(previousWord, word)) column.end = word.end;
    else columns.push({ start: word.start, end: word.end });
  });
  return columns;
}

function getPaddedBounds(words: WordBox[]): Rectangle {
  const getRange = (starts: number[], ends: number[]) => {
    const start = Math.min(...starts);
    const end = Math.max(...ends);
    const padding = Math.min((end - start) * PADDING.ofBox, PADDING.max);
    return [Math.max(0, start - padding), Math.min(1, end + padding)] as const;
  };
  const [left, right] = getRange(
    words.map((word) => word.x),
    words.map((word) => word.x + word.width),
  );
  const [top, bottom] = getRange(
    words.map((word) => word.y),
    words.map((word) => word.y + word.height),
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function findMatches(text: string, pattern: RegExp, offset: number): Span[] {
  return [...text.matchAll(pattern)].map(({ index, 0: match }) => ({
    start: offset + index,
    end: offset + index + match.length,
  }));
}

function findInColumn(pageText: string, { start, end }: Span): (Span & Pick<SensitiveDetail, 'kind'>)[] {
  const text = pageText.slice(start, end);
  const mask = (match: string) => '#'.repeat(match.length);
  const dates = findMatches(text, DATE_PATTERN, start);
  const numbers = findMatches(
    text.replace(DATE_PATTERN, mask).replace(MONEY_PATTERN, mask),
    NUMBER_PATTERN,
    start,
  ).filter((span) => pageText.slice(span.start, span.end).replace(/\D/g, '').length >= MIN_DIGIT_COUNT);
  return [
    ...dates.map((span) => ({ ...span, kind: 'date' as const })),
    ...numbers.map((span) => ({ ...span, kind: 'number' as const })),
  ].sort((first, second) => first.start - second.start);
}

function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/[A-Z]/g, (letter) => DIGIT_LOOKALIKES[letter] ?? letter);
}

/** Finds long numbers, dates and machine-readable lines, in reading order. */
export function findSensitiveDetails({ text, wordBoxes }: PageText): SensitiveDetail[] {
  const getWords = ({ start, end }: Span) => (wordBoxes ?? []).filter((word) => word.start < end && word.end > start);

  return findMatches(text, /.+/g, 0).flatMap((line) => {
    const words = getWords(line);
    if (words.length === 0) return [];
    const spans = isMachineLine(text.slice(line.start, line.end))
      ? [{ ...line, kind: 'machineLine' as const }]
      : splitColumns(words).flatMap((column) => findInColumn(text, column));
    return spans
      .filter((span) => getWords(span).length > 0)
      .map(({ kind, ...span }) => {
        const detailText = text.slice(span.start, span.end);
        const codes = kind === 'date' ? getDateKeys(detailText) : [normalizeCode(detailText)];
        return { kind, text: detailText, box: getPaddedBounds(getWords(span)), codes };
      });
  });
}

function containsCode(text: string, code: string, maxErrorCount: number): boolean {
  for (let offset = 0; offset + code.length <= text.length; offset += 1) {
    let errorCount = 0;
    for (let index = 0; index < code.length && errorCount <= maxErrorCount; index += 1) {
      if (code[index] !== text[offset + index]) errorCount += 1;
    }
    if (errorCount <= maxErrorCount) return true;
  }
  return false;
}

function isContainedIn(detail: SensitiveDetail, other: SensitiveDetail): boolean {
  // The typeface of machine-readable lines is often misread, so one wrong character is allowed there.
  const maxErrorCount = other.kind === 'machineLine' ? 1 : 0;
  return detail.codes.some((code) => other.codes.some((otherCode) => containsCode(otherCode, code, maxErrorCount)));
}

/** Whether one detail gives away the other: the same number or date in any format, or a line that encodes it. */
export function isSameDetail(first: SensitiveDetail, second: SensitiveDetail): boolean {
  return isContainedIn(first, second) || isContainedIn(second, first);
}
