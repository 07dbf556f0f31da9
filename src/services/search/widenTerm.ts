// Widens a term with the typos and misread forms of its word that the library contains.
import {
  selectOccurringPatterns,
  selectSimilarWordCandidates,
  type Similarity,
} from '@/db/repositories/searchLookupRepository';
import { selectWordIds } from '@/db/repositories/searchWordRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { containsWithinEdits } from './editDistance';
import type { SearchTerm, VocabularyWord } from './types';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** From this length, one edit is also allowed inside a longer word: a compound, or a word that is still being typed. */
const MIN_LENGTH_FOR_INNER_MATCH = 7;
const MAX_WORD_LENGTH = 64;
const MIN_SPLIT_WORD_LENGTH = 2;
const MIN_SELECTIVE_FRAGMENT_LENGTH = 4;

/** Numbers get no close matches: one that differs by a digit is another number. */
function isEligible(word: string): boolean {
  const letterCount = word.replace(/\d/g, '').length;
  return (
    letterCount >= MIN_LENGTH_FOR_ONE_EDIT && word.length <= MAX_WORD_LENGTH && !/[ \u{10000}-\u{10ffff}]/u.test(word)
  );
}

/** Returns groups of fragments. After any one edit of `pattern`, all fragments of some group survive. */
function getSurvivorsOfOneEdit(pattern: string): string[][] {
  const middle = Math.floor(pattern.length / 2);
  const [before, center, after] = [pattern.slice(0, middle), pattern.charAt(middle), pattern.slice(middle + 1)];
  // No edit touches both sides. Short sides are in too many words to be looked up alone.
  if (after.length >= MIN_SELECTIVE_FRAGMENT_LENGTH) return [[before], [after]];
  const transposed = [[before + after.charAt(0)], [before.slice(-1) + after]];
  return [[before + center], [center + after], [before, after], ...transposed];
}

/** Of three segments one survives two edits, unless a transposition has replaced its first character. */
function getSurvivorsOfTwoEdits(pattern: string): string[][] {
  // The outer segments get the spare characters, because the beginnings and endings of words vary least.
  const middleLength = Math.floor(pattern.length / 3);
  const start = Math.floor((pattern.length - middleLength) / 2);
  const end = start + middleLength;
  return [
    [pattern.slice(0, start)],
    [pattern.slice(start, end)],
    [pattern.slice(end)],
    [pattern.charAt(start - 1) + pattern.slice(start + 1, end)],
    [pattern.charAt(end - 1) + pattern.slice(end + 1)],
  ];
}

async function findSimilarWords(sql: SqlExecutor, similarity: Similarity): Promise<VocabularyWord[]> {
  const { word, maxEditCount, isWholeWord } = similarity;
  const pattern = isWholeWord ? ` ${word} ` : word;
  const fragmentGroups = maxEditCount === 1 ? getSurvivorsOfOneEdit(pattern) : getSurvivorsOfTwoEdits(pattern);
  const candidates = await selectSimilarWordCandidates(sql, similarity, fragmentGroups);
  return candidates.filter(
    (candidate) => !candidate.word.includes(word) && containsWithinEdits(` ${candidate.word} `, pattern, maxEditCount),
  );
}

/** Returns a pattern for each way in which a stray space divides `word` somewhere in the library. */
async function findSplitPatterns(sql: SqlExecutor, word: string): Promise<string[]> {
  const splits = Array.from({ length: word.length - 2 * MIN_SPLIT_WORD_LENGTH + 1 }, (_, index) => {
    const offset = index + MIN_SPLIT_WORD_LENGTH;
    return [word.slice(0, offset), word.slice(offset)];
  });
  const wordIds = await selectWordIds(sql, splits.flat());
  const pairs = splits
    .filter((halves) => halves.every((half) => wordIds.has(half)))
    .map((halves) => ({
      pattern: ` ${halves.join(' ')} `,
      wordIds: [...halves].sort((first, second) => second.length - first.length).map((half) => wordIds.get(half)!),
    }));
  return pairs.length > 0 ? selectOccurringPatterns(sql, pairs) : [];
}

/** Adds the whole words within one edit. */
export async function addNearSpellings(sql: SqlExecutor, term: SearchTerm): Promise<SearchTerm> {
  const word = term.patterns.find(isEligible);
  if (word === undefined) return term;
  const closeWords = await findSimilarWords(sql, { word, maxEditCount: 1, isWholeWord: true });
  const patterns = [...term.patterns, ...(await findSplitPatterns(sql, word))];
  return closeWords.length > 0 || patterns.length > term.patterns.length ? { ...term, patterns, closeWords } : term;
}

/** Adds the whole words within two edits, and the longer words that contain the word with one edit. */
export async function addFarSpellings(sql: SqlExecutor, term: SearchTerm): Promise<SearchTerm> {
  const word = term.patterns.find(isEligible) ?? '';
  const words = [...term.closeWords];
  if (word.length >= MIN_LENGTH_FOR_INNER_MATCH) {
    words.push(...(await findSimilarWords(sql, { word, maxEditCount: 1, isWholeWord: false })));
  }
  if (word.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    words.push(...(await findSimilarWords(sql, { word, maxEditCount: 2, isWholeWord: true })));
  }
  const closeWords = [...new Map(words.map((closeWord) => [closeWord.id, closeWord])).values()];
  return closeWords.length > term.closeWords.length ? { ...term, closeWords } : term;
}
