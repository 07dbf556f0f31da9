import { selectPostings } from '@/db/repositories/searchLookupRepository';
import { TRIGRAM_LENGTH } from '@/db/wordKeys';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { extractWords } from './extractWords';
import { joinNumbers } from './foldText';
import type { SearchScope, SearchTerm } from './types';

/** A term beyond these limits is in so many records that reading the newest ones fills a page sooner. */
const LOOKUP_LIMITS = { maxWordCount: 1500, maxPostingCount: 8000 };

/** The sequences of the records that may match. Null when the index cannot narrow the search. */
type Candidates = number[] | null;

interface LookupResult {
  /** The terms, with their postings where those are exact. */
  terms: SearchTerm[];
  candidates: Record<SearchScope, Candidates>;
}

/**
 * Returns fragments of padded vocabulary words, one of which exists wherever `pattern` matches.
 * Returns none when the pattern is too short for the trigram index.
 */
function getLookupFragments(pattern: string, joinsNumbers: boolean): string[] {
  // As typed, a number can start after a separator, which is the middle of its vocabulary word.
  const text = joinsNumbers ? pattern : joinNumbers(pattern).replace(/^ (?=\d)/, '');
  const fragments = extractWords(text).map((word) => {
    const prefix = text.includes(` ${word}`) ? ' ' : '';
    const fragment = prefix + word + (text.includes(`${prefix}${word} `) ? ' ' : '');
    return [...fragment].length < TRIGRAM_LENGTH ? prefix + fragment : fragment;
  });
  const [longest = ''] = fragments.sort((first, second) => second.length - first.length);
  if ([...longest].length >= TRIGRAM_LENGTH) return [longest];
  // `4b` starts its vocabulary word, or follows the number before it there.
  return /^\d\p{L}$/u.test(longest) ? [...' 0123456789'].map((character) => character + longest) : [];
}

function intersect(sequences: number[], candidates: Candidates): number[] {
  const distinctSequences = new Set(sequences);
  return candidates ? candidates.filter((sequence) => distinctSequences.has(sequence)) : [...distinctSequences];
}

/** A phrase, or a number as typed, needs more than one of its words to occur. */
function isDecidedByFragments({ patterns, joinsNumbers }: SearchTerm, fragmentsByPattern: string[][]): boolean {
  return patterns.every(
    (pattern, index) =>
      pattern.trim() === fragmentsByPattern[index]?.[0]?.trim() && (joinsNumbers || !/\d/.test(pattern)),
  );
}

/** Narrows a search through the index. */
export async function lookUpTerms(sql: SqlExecutor, queryTerms: SearchTerm[]): Promise<LookupResult> {
  const candidates: LookupResult['candidates'] = { title: null, content: null };
  // Longer words are rarer.
  const terms = [...queryTerms].sort((first, second) => second.patterns[0]!.length - first.patterns[0]!.length);
  for (const [index, term] of terms.entries()) {
    const fragmentsByPattern = term.patterns.map((pattern) => getLookupFragments(pattern, term.joinsNumbers));
    if (fragmentsByPattern.some((fragments) => fragments.length === 0)) continue;
    const wordIds = term.closeWords.map((word) => word.id);
    const postings = await selectPostings(sql, { fragments: fragmentsByPattern.flat(), wordIds }, LOOKUP_LIMITS);
    if (!postings) continue;
    if (isDecidedByFragments(term, fragmentsByPattern)) terms[index] = { ...term, postings };
    candidates.title = intersect(postings.titleSequences, candidates.title);
    candidates.content = intersect(postings.sequences, candidates.content);
    if (candidates.content.length === 0) break;
  }
  return { terms, candidates };
}
