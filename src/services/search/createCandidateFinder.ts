import { selectRecordsWithWords } from '@/db/repositories/searchWordRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { extractWords } from './extractWords';
import { joinNumbers } from './foldText';
import type { SearchTerm } from './types';

/** A term beyond these limits is in so many records that reading the newest ones fills a page sooner. */
const LOOKUP_LIMITS = { maxWordCount: 1500, maxPostingCount: 8000 };
const TRIGRAM_LENGTH = 3;
/** Reading the text of this many records costs about as much as another lookup. */
const SUFFICIENT_CANDIDATE_COUNT = 10;

/** The sequences of the records that may match. Null when the index cannot narrow the search. */
type Candidates = number[] | null;

/** Returns the longest fragment of a padded vocabulary word that must exist wherever `pattern` matches. */
function getLookupFragment(pattern: string, joinsNumbers: boolean): string | null {
  // As typed, a number can start after a separator, which is the middle of its vocabulary word.
  const text = joinsNumbers ? pattern : joinNumbers(pattern).replace(/^ (?=\d)/, '');
  const fragments = extractWords(text).map((word) => {
    const prefix = text.includes(` ${word}`) ? ' ' : '';
    const fragment = prefix + word + (text.includes(`${prefix}${word} `) ? ' ' : '');
    return [...fragment].length < TRIGRAM_LENGTH ? prefix + fragment : fragment;
  });
  const [longest = ''] = fragments.sort((first, second) => second.length - first.length);
  return [...longest].length >= TRIGRAM_LENGTH ? longest : null;
}

function intersect(sequences: number[], candidates: Candidates): number[] {
  const distinctSequences = new Set(sequences);
  return candidates ? candidates.filter((sequence) => distinctSequences.has(sequence)) : [...distinctSequences];
}

/** Returns a function that narrows a search through the index. It looks each term up once. */
export function createCandidateFinder(sql: SqlExecutor): (terms: SearchTerm[]) => Promise<Candidates> {
  const lookups = new Map<string, Candidates>();

  async function findTermCandidates({ patterns, joinsNumbers, closeWords }: SearchTerm): Promise<Candidates> {
    const fragments = patterns.map((pattern) => getLookupFragment(pattern, joinsNumbers));
    if (!fragments.every((fragment) => fragment !== null)) return null;
    const lookup = { fragments, wordIds: closeWords.map((word) => word.id) };
    const key = JSON.stringify(lookup);
    if (!lookups.has(key)) lookups.set(key, await selectRecordsWithWords(sql, lookup, LOOKUP_LIMITS));
    return lookups.get(key) ?? null;
  }

  return async (terms) => {
    let candidates: Candidates = null;
    // Longer words are rarer.
    const longestFirst = [...terms].sort((first, second) => second.patterns[0]!.length - first.patterns[0]!.length);
    for (const term of longestFirst) {
      const sequences = await findTermCandidates(term);
      if (sequences === null) continue;
      candidates = intersect(sequences, candidates);
      if (candidates.length <= SUFFICIENT_CANDIDATE_COUNT) break;
    }
    return candidates;
  };
}
