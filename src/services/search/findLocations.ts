import {
  selectMatchingRecords,
  selectMatchLocations,
  type MatchLocation,
} from '@/db/repositories/searchMatchRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { createCandidateFinder } from './createCandidateFinder';
import { findCloseTerms, type CloseTerms } from './findCloseTerms';
import type { ParsedQuery } from './parseQuery';
import type { SearchCursor, SearchPage, SearchScope, SearchTerm } from './types';

const MAX_CONTENT_HITS_PER_RECORD = 3;
const SCOPES: SearchScope[] = ['title', 'content'];

/** Each level matches every record that the one before it matches. A record is listed at the first that it matches. */
const LEVELS = ['asTyped', 'exact', 'near', 'far'] as const;
type Level = (typeof LEVELS)[number];

export interface RankedLocation extends MatchLocation {
  terms: SearchTerm[];
  isCloseMatch: boolean;
}

interface LocationPage extends Omit<SearchPage, 'hits'> {
  locations: RankedLocation[];
}

/** Returns a function that gives a level's terms. Close words are looked up only when a close level is reached. */
function createTermResolver(sql: SqlExecutor, query: ParsedQuery): (level: Level) => Promise<SearchTerm[]> {
  let closeTerms: Promise<CloseTerms[]> | undefined;
  return async (level) => {
    if (level === 'asTyped') return [...query.typedNumberTerms, ...query.terms];
    if (level === 'exact') return query.terms;
    closeTerms ??= Promise.all(query.terms.map((term) => findCloseTerms(sql, term)));
    return (await closeTerms).map((terms) => terms[level]);
  };
}

/** Returns one page of locations, ordered by level, then titles before content, then newest first. */
export async function findLocations(
  sql: SqlExecutor,
  query: ParsedQuery,
  cursor: SearchCursor | null,
  pageSize: number,
): Promise<LocationPage> {
  const resolveTerms = createTermResolver(sql, query);
  const findCandidates = createCandidateFinder(sql);
  const locations: RankedLocation[] = [];
  let lastCursor = cursor;

  for (const [levelIndex, level] of LEVELS.entries()) {
    if (cursor && levelIndex < cursor.levelIndex) continue;
    const previousLevel = LEVELS[levelIndex - 1];
    const terms = await resolveTerms(level);
    const excludedTerms = previousLevel ? await resolveTerms(previousLevel) : null;
    if (JSON.stringify(terms) === JSON.stringify(excludedTerms)) continue;
    const candidates = await findCandidates(terms);
    if (candidates?.length === 0) continue;

    const isCloseMatch = level === 'near' || level === 'far';
    const resumed = cursor?.levelIndex === levelIndex ? cursor : null;
    for (const scope of SCOPES.slice(resumed ? SCOPES.indexOf(resumed.scope) : 0)) {
      const after = resumed?.scope === scope ? resumed.position : null;
      const freeCount = Math.max(0, pageSize - locations.length);
      // One more record than fits shows whether there is a next page.
      const criteria = { scope, terms, excludedTerms, candidates, after, limit: freeCount + 1 };
      const positions = await selectMatchingRecords(sql, criteria);
      const sequences = positions.slice(0, freeCount).map((position) => position.sequence);
      const found =
        sequences.length > 0 ? await selectMatchLocations(sql, criteria, sequences, MAX_CONTENT_HITS_PER_RECORD) : [];

      for (const [index, position] of positions.entries()) {
        if (locations.length >= pageSize || index === freeCount) {
          return { locations, nextCursor: lastCursor, hasMoreExactHits: !isCloseMatch };
        }
        const ownLocations = found.filter((location) => location.sequence === position.sequence);
        locations.push(...ownLocations.map((location) => ({ ...location, terms, isCloseMatch })));
        lastCursor = { levelIndex, scope, position };
      }
    }
  }
  return { locations, nextCursor: null, hasMoreExactHits: false };
}
