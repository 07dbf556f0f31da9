import { selectWords, type WordCriteria } from '@/db/repositories/searchWordRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { getSubstringEditDistance } from './editDistance';
import type { SearchTerm } from './types';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** From this length, one edit is also allowed inside a longer word: a compound, or a word that is still being typed. */
const MIN_LENGTH_FOR_INNER_MATCH = 7;
const MAX_WORD_LENGTH = 64;
const MIN_SPLIT_WORD_LENGTH = 2;
/** A transposition changes three of a word's bigrams. */
const MAX_BIGRAMS_PER_EDIT = 3;

/** A term that is widened by similar spellings. `near` is contained in `far`. */
export interface CloseTerms {
  /** Whole words within one edit. */
  near: SearchTerm;
  far: SearchTerm;
}

/**
 * Returns fragments of which one survives any `maxEditCount` edits of `pattern`: of one more segment than edits,
 * one is untouched, unless a transposition has replaced its first character with the one before.
 */
function getSurvivingFragments(pattern: string, maxEditCount: number): string[] {
  const segmentCount = maxEditCount + 1;
  return Array.from({ length: segmentCount }).flatMap((_, index) => {
    const start = Math.floor((index * pattern.length) / segmentCount);
    const segment = pattern.slice(start, Math.floor(((index + 1) * pattern.length) / segmentCount));
    return index === 0 ? [segment] : [segment, pattern.charAt(start - 1) + segment.slice(1)];
  });
}

/** Every close word meets these criteria, and few others do, so that few edit distances need computing. */
function getCandidateCriteria(word: string, maxEditCount: number): WordCriteria {
  const letters = [...word];
  const bigrams = letters.slice(1).map((letter, index) => letters[index] + letter);
  const fragments = getSurvivingFragments(` ${word} `, maxEditCount);
  if (word.length >= MIN_LENGTH_FOR_INNER_MATCH) fragments.push(...getSurvivingFragments(word, 1));
  return {
    fragments,
    minLength: word.length - maxEditCount,
    filters: [
      { substrings: letters, maxMissingCount: maxEditCount },
      { substrings: bigrams, maxMissingCount: MAX_BIGRAMS_PER_EDIT * maxEditCount },
    ],
  };
}

/** Returns the ways in which a stray space can divide `word`. */
function getSplits(word: string): string[][] {
  return Array.from({ length: word.length - 2 * MIN_SPLIT_WORD_LENGTH + 1 }, (_, index) => {
    const offset = index + MIN_SPLIT_WORD_LENGTH;
    return [word.slice(0, offset), word.slice(offset)];
  });
}

/** Numbers get no close matches: one that differs by a digit is another number. */
function isEligible(word: string): boolean {
  const letterCount = word.replace(/\d/g, '').length;
  return (
    letterCount >= MIN_LENGTH_FOR_ONE_EDIT && word.length <= MAX_WORD_LENGTH && !/[ \u{10000}-\u{10ffff}]/u.test(word)
  );
}

/** Widens an exact term with the typos and misread forms of its word that the library contains. */
export async function findCloseTerms(sql: SqlExecutor, term: SearchTerm): Promise<CloseTerms> {
  const word = term.patterns.find(isEligible);
  if (word === undefined) return { near: term, far: term };
  const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const splits = getSplits(word);
  const candidates = await selectWords(sql, getCandidateCriteria(word, maxEditCount), splits.flat());

  const nearWords: SearchTerm['closeWords'] = [];
  const farWords: SearchTerm['closeWords'] = [];
  for (const candidate of candidates) {
    if (candidate.word.includes(word)) continue;
    const editCount = getSubstringEditDistance(` ${word} `, ` ${candidate.word} `);
    // An inner match has one edit, and at most two more for the spaces.
    const isInnerMatch =
      word.length >= MIN_LENGTH_FOR_INNER_MATCH &&
      editCount <= 3 &&
      getSubstringEditDistance(word, candidate.word) <= 1;
    if (editCount <= 1) nearWords.push(candidate);
    else if (editCount <= maxEditCount || isInnerMatch) farWords.push(candidate);
  }

  const vocabulary = new Set(candidates.map((candidate) => candidate.word));
  const splitPatterns = splits
    .filter((halves) => halves.every((half) => vocabulary.has(half)))
    .map((halves) => ` ${halves.join(' ')} `);
  const patterns = [...new Set([...term.patterns, ...splitPatterns])];
  return {
    near: { ...term, patterns, closeWords: nearWords },
    far: { ...term, patterns, closeWords: [...nearWords, ...farWords] },
  };
}
