// The recognizer reports no confidence, so the shape of the words has to tell text from noise.

/** Letters with one capitalization: lower case, upper case or title case. */
const CASED_WORD = /^(?:\p{Lu}?\p{Ll}+|\p{Lu}+)$/u;
const UNCASED_WORD = /^[\p{Lo}\p{Lm}\p{M}\p{N}\p{P}]+$/u;
const NUMBER = /^\p{Lu}{0,3}-?\d+(?:[.,:/-]\d+)*$/u;
const LATIN_WORD = /^[a-z]+$/i;
const VOWEL = /[aeiouy]/i;
const EDGE_PUNCTUATION = /^[("'“‘„«¿$€£#*（]+|[)"'”’».,:;!?%*，。、；：）]+$/gu;
const MIN_WORD_LENGTH = 3;
const MIN_UNCASED_WORD_LENGTH = 2;

function isWellFormed(word: string): boolean {
  if (UNCASED_WORD.test(word) && /\p{L}/u.test(word)) return word.length >= MIN_UNCASED_WORD_LENGTH;
  if (word.length < MIN_WORD_LENGTH) return false;
  if (NUMBER.test(word)) return true;
  return CASED_WORD.test(word) && (VOWEL.test(word) || !LATIN_WORD.test(word));
}

export interface Legibility {
  /** The number of characters in well-formed words and numbers. */
  characterCount: number;
  /** Their share of all characters, from 0 to 1. */
  share: number;
}

export function measureLegibility(text: string): Legibility {
  const words = text.split(/\s+|(?<=\p{L})['’/-](?=\p{L})/u).map((word) => word.replace(EDGE_PUNCTUATION, ''));
  const legibleWords = words.filter(isWellFormed);
  const characterCount = legibleWords.join('').length;
  return { characterCount, share: characterCount / Math.max(1, words.join('').length) };
}
