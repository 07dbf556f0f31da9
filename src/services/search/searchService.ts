import { createReadCache } from '@/db/createReadCache';
import { hasMatchingPage, selectMatchingPages } from '@/db/repositories/searchMatchRepository';

import type { LibraryService } from '../records/libraryService';
import type { RecordSummary, WordBox } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { createExcerpt, DEFAULT_EXCERPT_LENGTH } from './createExcerpt';
import { findLocations, type RankedLocation } from './findLocations';
import { createMatchFinder, mergeRanges } from './matchRanges';
import { parseQuery } from './parseQuery';
import type {
  MatchingPage,
  PageMatch,
  SearchCursor,
  SearchHit,
  SearchOptions,
  SearchPage,
  SearchTerm,
  TextRange,
} from './types';
import { addFarSpellings, addNearSpellings } from './widenTerm';

const DEFAULT_PAGE_SIZE = 20;

export interface SearchService {
  /**
   * Returns exact matches first, then close ones. A record gives one hit for its title,
   * and up to three for its note and parts, at most one for each.
   */
  searchRecords(query: string, cursor?: SearchCursor | null, options?: SearchOptions): Promise<SearchPage>;
  /** Returns the pages that contain any query word, in order. A word that the part lacks matches closely instead. */
  findMatchesInPart(partId: string, query: string): Promise<MatchingPage[]>;
}

function addRectangles(range: TextRange, wordBoxes: WordBox[]): PageMatch {
  const rectangles = wordBoxes
    .filter((box) => box.start < range.end && box.end > range.start)
    .map(({ x, y, width, height }) => ({ x, y, width, height }));
  return { ...range, rectangles };
}

export function createSearchService(
  { database, libraryFiles }: ServiceContext,
  { library }: { library: LibraryService },
): SearchService {
  // A keystroke changes only the last word, so the lookups for the other words repeat.
  const beginCachedReads = createReadCache(database);

  function createHit(location: RankedLocation, record: RecordSummary, excerptLength: number): SearchHit {
    const { field, part, page, sourceText, findMatches, isCloseMatch } = location;
    return {
      record,
      field,
      part: part && {
        id: part.id,
        kind: part.kind,
        filename: part.filename,
        position: part.position,
        thumbnail: libraryFiles.getThumbnail(part),
      },
      page,
      excerpt: createExcerpt(sourceText, findMatches(sourceText), excerptLength),
      isCloseMatch,
    };
  }

  async function widenIfAbsent(partId: string, term: SearchTerm): Promise<SearchTerm> {
    if (await hasMatchingPage(database, partId, term)) return term;
    return addFarSpellings(database, await addNearSpellings(database, term));
  }

  return {
    async searchRecords(query, cursor = null, options = {}) {
      const { pageSize = DEFAULT_PAGE_SIZE, excerptLength = DEFAULT_EXCERPT_LENGTH } = options;
      const parsedQuery = parseQuery(query);
      if (parsedQuery.terms.length === 0) return { hits: [], nextCursor: null, hasMoreExactHits: false };
      const { locations, ...paging } = await findLocations(await beginCachedReads(), parsedQuery, cursor, pageSize);
      const records = await library.getSummaries(locations.map((location) => location.recordId));
      const hits = locations.flatMap((location) => {
        // The record is missing when it was deleted between the two reads.
        const record = records.get(location.recordId);
        return record ? [createHit(location, record, excerptLength)] : [];
      });
      return { hits, ...paging };
    },

    async findMatchesInPart(partId, query) {
      const parsedQuery = parseQuery(query);
      const widenedTerms = await Promise.all(parsedQuery.terms.map((term) => widenIfAbsent(partId, term)));
      const terms = [...parsedQuery.typedNumberTerms, ...widenedTerms];
      if (terms.length === 0) return [];
      const findMatches = createMatchFinder(terms);
      const pages = await selectMatchingPages(database, partId, terms);
      return pages.map(({ page, text, wordBoxes }) => {
        const matches = findMatches(text);
        return {
          page,
          matches: mergeRanges(matches).map((range) => addRectangles(range, wordBoxes ?? [])),
          excerpt: createExcerpt(text, matches, DEFAULT_EXCERPT_LENGTH),
        };
      });
    },
  };
}
