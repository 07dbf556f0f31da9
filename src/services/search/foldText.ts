// Folding reduces text and queries to one form: lowercase words without accents, with one space around each.
import type { TextRange } from './types';

/** What can stand between two digits in folded text, followed by a space. `_` stands for any other separator. */
export const NUMBER_SEPARATORS = ['_', '.', ',', '/', ':', '-'];
export const NUMBER_SEPARATOR_PATTERN = `[${NUMBER_SEPARATORS.join('')}] `;

/** Kana, Han, Hangul syllables and emoji. They are written without spaces, so each counts as a word. */
export const STANDALONE_CHARACTER =
  /[\u2190-\u2bff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\u{1f000}-\u{3ffff}]/u;

// Marks of other scripts are kept: they are vowels in Devanagari and Thai, and change the consonant in kana.
// PDF text has U+0002 or U+FFFE in place of a hyphen at the end of a line.
const IGNORED_CHARACTERS =
  /[\u0002\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\u20d0-\u20ff\ufe00-\ufe0f\ufffe\p{Cf}]/gu;
const NON_WORD_CHARACTERS = /[^\0-\x7f\p{L}\p{N}\p{M}\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}]|[©®]/gu;
const STANDALONE_CHARACTERS = new RegExp(STANDALONE_CHARACTER, 'gu');
const NUMBER_SEPARATOR_MATCHER = new RegExp(NUMBER_SEPARATOR_PATTERN, 'g');
const MAX_NUMBER_SEPARATOR_LENGTH = 3;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};

/** `normalize` is a native call on the phone, and a page repeats few distinct characters. */
const foldedCharacters = new Map<string, string>();
const MAX_CACHED_CHARACTER_COUNT = 10_000;

/** Folds one character together with its combining marks. */
function foldCharacter(character: string): string {
  const cached = foldedCharacters.get(character);
  if (cached !== undefined) return cached;
  const folded = character
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(/./gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\p{Dash_Punctuation}/gu, '-')
    .replace(NON_WORD_CHARACTERS, ' ')
    .replace(STANDALONE_CHARACTERS, ' $& ');
  if (foldedCharacters.size < MAX_CACHED_CHARACTER_COUNT) foldedCharacters.set(character, folded);
  return folded;
}

function isDigit(character = ''): boolean {
  return character >= '0' && character <= '9';
}

function foldSeparator(separator: string, offset: number, text: string): string {
  const isInsideNumber =
    isDigit(text[offset - 1]) &&
    isDigit(text[offset + separator.length]) &&
    separator.length <= MAX_NUMBER_SEPARATOR_LENGTH &&
    !separator.includes('\n');
  if (!isInsideNumber) return ' ';
  const symbol = separator.trim();
  return NUMBER_SEPARATORS.includes(symbol) ? `${symbol} ` : '_ ';
}

type Replacer = (match: string, offset: number, text: string) => string;

/** Applied in order. No pattern matches ASCII words with single spaces, so most text runs no JavaScript. */
const FOLDING_STEPS: [RegExp, Replacer][] = [
  // A word that is hyphenated across lines.
  [/[-\u00ad\u2010](?<=[\p{L}\p{M}].)[ \t]*\r?\n[ \t]*(?=\p{L})/gu, () => ''],
  // A character with marks, Hangul jamo or half-width voicing marks; or any other character outside ASCII.
  [/[^][\p{M}\u1160-\u11ff\uff9e\uff9f]+|[^\0\x01\x03-\x7f]/gu, foldCharacter],
  // Everything between words, unless it already is one space that is not inside a number.
  [/[^a-zA-Z\d\x80-\uffff]{2,}|[^a-zA-Z\d\x80-\uffff ]| (?=\d)/g, foldSeparator],
];

export function foldText(text: string): string {
  return FOLDING_STEPS.reduce(
    (input, [pattern, replacer]) => input.replace(pattern, replacer),
    ` ${text} `,
  ).toLowerCase();
}

/** Removes the separators inside the numbers of folded text. */
export function joinNumbers(foldedText: string): string {
  return foldedText.replace(NUMBER_SEPARATOR_MATCHER, '');
}

/** A replacement that changed the text's length. */
interface Edit {
  input: TextRange;
  output: TextRange;
}

/** Returns the range of a step's input that produced the code unit at `offset` of its output. */
function getInputRange(edits: Edit[], offset: number): TextRange {
  let low = 0;
  let high = edits.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (edits[middle]!.output.start <= offset) low = middle + 1;
    else high = middle;
  }
  const edit = edits[low - 1];
  if (edit && offset < edit.output.end) return edit.input;
  const start = edit ? offset + edit.input.end - edit.output.end : offset;
  return { start, end: start + 1 };
}

export interface FoldedText {
  text: string;
  /** Maps a non-empty range of `text` to the source characters that produced it. */
  getSourceRange(range: TextRange): TextRange;
}

/** Folds like `foldText`, and keeps a map of offsets. */
export function foldTextWithOffsets(source: string): FoldedText {
  const editsByStep: Edit[][] = [];
  let text = ` ${source} `;
  for (const [pattern, replacer] of FOLDING_STEPS) {
    const edits: Edit[] = [];
    let shift = 0;
    text = text.replace(pattern, (match: string, offset: number, input: string) => {
      const replacement = replacer(match, offset, input);
      if (match.length > 1 || replacement.length !== 1) {
        const start = offset + shift;
        edits.push({
          input: { start: offset, end: offset + match.length },
          output: { start, end: start + replacement.length },
        });
        shift += replacement.length - match.length;
      }
      return replacement;
    });
    editsByStep.push(edits);
  }

  return {
    text: text.toLowerCase(),
    getSourceRange(range) {
      const padded = editsByStep.reduceRight(
        ({ start, end }, edits) => ({
          start: getInputRange(edits, start).start,
          end: getInputRange(edits, end - 1).end,
        }),
        range,
      );
      return { start: Math.max(0, padded.start - 1), end: Math.min(source.length, padded.end - 1) };
    },
  };
}
