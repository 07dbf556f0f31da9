import { ServiceError } from '../ServiceError';
import { foldText, joinNumbers } from './foldText';
import type { SearchTerm } from './types';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

/** A word of one or two characters occurs inside too many others, so it matches only at the start of a word. */
const SHORT_FIRST_WORD = /^[^ _.,/:-]{1,2}(?: |$)/u;
const OPTIONAL_PUNCTUATION = /(?<!\d)[-'’.]|[-'’.](?!\d)/g;
const WHITESPACE_OUTSIDE_NUMBER = /(?<!\d)\s+|\s+(?!\d)/;

export interface ParsedQuery {
  /** One for each query word, without the separators of its numbers. Empty when there is nothing to search for. */
  terms: SearchTerm[];
  /** One for each query word with a number, as it was typed. Digit groups separated by a space are one number. */
  typedNumberTerms: SearchTerm[];
}

export function isSearchableQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

function createPattern(spelling: string, joinsNumbers: boolean): string {
  const phrase = (joinsNumbers ? joinNumbers(foldText(spelling)) : foldText(spelling)).trim();
  // `12 345 67` must find 1234567, so a short group of digits may match inside a number.
  const isDigitGroup = joinsNumbers && /^\d+$/.test(phrase);
  return SHORT_FIRST_WORD.test(phrase) && !isDigitGroup ? ` ${phrase}` : phrase;
}

function createTerm(word: string, joinsNumbers: boolean): SearchTerm {
  // `e-mail` also finds `email`, and `long-term` finds that word hyphenated across lines.
  const spellings = [word, word.replace(OPTIONAL_PUNCTUATION, '')];
  const patterns = spellings.map((spelling) => createPattern(spelling, joinsNumbers));
  return { patterns: [...new Set(patterns)], joinsNumbers, closeWords: [] };
}

function hasDigit(word: string): boolean {
  return /\d/.test(foldText(word));
}

function splitQuery(query: string, separator: RegExp): string[] {
  return [...new Set(query.split(separator))].filter((word) => foldText(word).trim() !== '');
}

/** Query words are separated by whitespace. Punctuation inside one makes it a phrase. */
export function parseQuery(query: string): ParsedQuery {
  const text = query.trim();
  if (text.length > MAX_QUERY_LENGTH) throw new ServiceError('queryTooLong', { maxLength: MAX_QUERY_LENGTH });
  if (!isSearchableQuery(text)) return { terms: [], typedNumberTerms: [] };
  return {
    terms: splitQuery(text, /\s+/).map((word) => createTerm(word, hasDigit(word))),
    typedNumberTerms: splitQuery(text, WHITESPACE_OUTSIDE_NUMBER)
      .filter(hasDigit)
      .map((word) => createTerm(word, false)),
  };
}
