import type { SearchService } from '../search/searchService';
import type { SearchHit } from '../search/types';
import { SEND_LIMITS } from './limits';

export const HIT_EXCERPT_LENGTH = 400;
const TITLE_WEIGHT = 2;
const FIRST_TERM_WEIGHT = 2;

export interface TermHit extends SearchHit {
  term: string;
}

export interface RankedRecord {
  recordId: string;
  /** The best hit of each term comes before any term's second hit. */
  hits: TermHit[];
}

function scoreTerm(hits: TermHit[], termIndex: number): number {
  if (hits.length === 0) return 0;
  return (hits.some((hit) => hit.field === 'title') ? TITLE_WEIGHT : 1) * (termIndex === 0 ? FIRST_TERM_WEIGHT : 1);
}

function interleave<Item>(lists: Item[][]): Item[] {
  const rounds = Array.from({ length: Math.max(...lists.map((list) => list.length)) });
  return rounds.flatMap((_, index) => lists.flatMap((list) => list.slice(index, index + 1)));
}

/** Close matches are used only for a term that has no exact one. */
async function searchTerm(search: SearchService, term: string): Promise<TermHit[]> {
  const { hits } = await search.searchRecords(term, null, { excerptLength: HIT_EXCERPT_LENGTH });
  const exactHits = hits.filter((hit) => !hit.isCloseMatch);
  return (exactHits.length > 0 ? exactHits : hits).map((hit) => ({ ...hit, term }));
}

/** Searches each term and returns the best records. One that scores under half of the best is left out. */
export async function rankRecords(search: SearchService, terms: string[]): Promise<RankedRecord[]> {
  const hitsByTerm = await Promise.all(terms.map((term) => searchTerm(search, term)));
  const recordIds = new Set(hitsByTerm.flat().map((hit) => hit.record.id));
  const records = [...recordIds].map((recordId) => {
    const ownHitsByTerm = hitsByTerm.map((hits) => hits.filter((hit) => hit.record.id === recordId));
    const score = ownHitsByTerm.reduce((sum, hits, termIndex) => sum + scoreTerm(hits, termIndex), 0);
    return { recordId, score, hits: interleave(ownHitsByTerm) };
  });
  const bestScore = Math.max(...records.map((record) => record.score));
  return records
    .filter((record) => record.score >= bestScore / 2)
    .sort((first, second) => second.score - first.score)
    .slice(0, SEND_LIMITS.recordCount);
}
