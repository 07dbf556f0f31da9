import { ServiceError } from '../ServiceError';
import { foldText, joinNumbers, STANDALONE_CHARACTER } from './foldText';
import type { SearchTerm } from './types';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

/** A word of one or two characters occurs inside too many others, so it matches only at the start of a word. */
const SHORT_FIRST_WORD = /^[^ _.,/:-]{1,2}(?: |$)/u;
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

function createTerm(phrase: string, joinsNumbers: boolean): SearchTerm {
  // `12 345 67` must find 1234567, so a short group of digits may match inside a number.
  const isDigitGroup = joinsNumbers && /^\d+$/.test(phrase);
  // `e-mail` also finds `email`, and `long-term` finds that word hyphenated across lines.
  const spellings = STANDALONE_CHARACTER.test(phrase) ? [phrase] : [phrase, phrase.replace(/(?<![_.,/:-]) /g, '')];
  const patterns = spellings.map((text) => (SHORT_FIRST_WORD.test(text) && !isDigitGroup ? ` ${text}` : text));
  return { patterns: [...new Set(patterns)], joinsNumbers, closeWords: [] };
}

function foldWords(words: string[]): string[] {
  return [...new Set(words.map((word) => foldText(word).trim()))].filter((phrase) => phrase !== '');
}

/** Query words are separated by whitespace. Punctuation inside one makes it a phrase. */
export function parseQuery(query: string): ParsedQuery {
  const text = query.trim();
  if (text.length > MAX_QUERY_LENGTH) throw new ServiceError('queryTooLong', { maxLength: MAX_QUERY_LENGTH });
  if (!isSearchableQuery(text)) return { terms: [], typedNumberTerms: [] };
  return {
    terms: foldWords(text.split(/\s+/)).map((phrase) => createTerm(joinNumbers(phrase), /\d/.test(phrase))),
    typedNumberTerms: foldWords(text.split(WHITESPACE_OUTSIDE_NUMBER))
      .filter((phrase) => /\d/.test(phrase))
      .map((phrase) => createTerm(phrase, false)),
  };
}
