import {
  selectMatchingRecords,
  selectMatchLocations,
  type MatchLocation,
} from '@/db/repositories/searchMatchRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { lookUpTerms } from './lookUpTerms';
import { createMatchFinder, type MatchFinder } from './matchRanges';
import type { ParsedQuery } from './parseQuery';
import type { SearchCursor, SearchPage, SearchScope, SearchTerm } from './types';
import { addFarSpellings, addNearSpellings } from './widenTerm';

const MAX_CONTENT_HITS_PER_RECORD = 3;
const SCOPES: SearchScope[] = ['title', 'content'];

interface Level {
  terms: SearchTerm[];
  isCloseMatch: boolean;
}

export interface RankedLocation extends MatchLocation {
  findMatches: MatchFinder;
  isCloseMatch: boolean;
}

interface LocationPage extends Omit<SearchPage, 'hits'> {
  locations: RankedLocation[];
}

/**
 * The levels go from strict to loose, and a record is listed at the first that it matches.
 * Close spellings are looked up only when their level is reached.
 */
function createLevels(sql: SqlExecutor, query: ParsedQuery): ((previousTerms: SearchTerm[]) => Promise<Level>)[] {
  const createCloseLevel = (addSpellings: typeof addNearSpellings) => async (previousTerms: SearchTerm[]) => ({
    terms: await Promise.all(previousTerms.map((term) => addSpellings(sql, term))),
    isCloseMatch: true,
  });
  const wordTerms = query.terms.filter((term) => !term.joinsNumbers);
  return [
    async () => ({ terms: [...query.typedNumberTerms, ...wordTerms], isCloseMatch: false }),
    async () => ({ terms: query.terms, isCloseMatch: false }),
    createCloseLevel(addNearSpellings),
    createCloseLevel(addFarSpellings),
  ];
}

function hasSameTerms(first: SearchTerm[], second: SearchTerm[]): boolean {
  return first.length === second.length && first.every((term, index) => term === second[index]);
}

/** Returns one page of locations, ordered by level, then titles before content, then newest first. */
export async function findLocations(
  sql: SqlExecutor,
  query: ParsedQuery,
  cursor: SearchCursor | null,
  pageSize: number,
): Promise<LocationPage> {
  const locations: RankedLocation[] = [];
  const listedRecords = [...(cursor?.listedRecords ?? [])];
  let nextCursor = cursor;
  let previousTerms: SearchTerm[] = [];

  for (const [levelIndex, createLevel] of createLevels(sql, query).entries()) {
    const { terms: levelTerms, isCloseMatch } = await createLevel(previousTerms);
    const isSkipped = levelIndex < (cursor?.levelIndex ?? 0) || hasSameTerms(levelTerms, previousTerms);
    previousTerms = levelTerms;
    if (isSkipped) continue;

    const { terms, candidates } = await lookUpTerms(sql, levelTerms);
    const findMatches = createMatchFinder(terms);
    const excludedSequences = listedRecords
      .filter((record) => record.levelIndex < levelIndex)
      .map((record) => record.sequence);
    const resumed = cursor?.levelIndex === levelIndex ? cursor : null;

    for (const scope of SCOPES.slice(resumed ? SCOPES.indexOf(resumed.scope) : 0)) {
      if (candidates[scope]?.length === 0) continue;
      const after = resumed?.scope === scope ? resumed.position : null;
      const freeCount = Math.max(0, pageSize - locations.length);
      // One more record than fits shows whether there is a next page.
      const criteria = { scope, terms, excludedSequences, candidates: candidates[scope], after, limit: freeCount + 1 };
      const positions = await selectMatchingRecords(sql, criteria);
      const sequences = positions.slice(0, freeCount).map((position) => position.sequence);
      const found =
        sequences.length > 0 ? await selectMatchLocations(sql, criteria, sequences, MAX_CONTENT_HITS_PER_RECORD) : [];

      for (const [index, position] of positions.entries()) {
        if (locations.length >= pageSize || index === freeCount) {
          return { locations, nextCursor, hasMoreExactHits: !isCloseMatch };
        }
        const ownLocations = found.filter((location) => location.sequence === position.sequence);
        locations.push(...ownLocations.map((location) => ({ ...location, findMatches, isCloseMatch })));
        listedRecords.push({ sequence: position.sequence, levelIndex });
        nextCursor = { levelIndex, scope, position, listedRecords };
      }
    }
  }
  return { locations, nextCursor: null, hasMoreExactHits: false };
}
