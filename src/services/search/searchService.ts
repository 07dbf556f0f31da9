import type { ServiceContext } from '../ServiceContext';
import type { MatchingPage, SearchCursor, SearchOptions, SearchPage } from './types';

export interface SearchService {
  /** Returns one hit for each record: exact matches first, then close ones. */
  searchRecords(query: string, cursor?: SearchCursor | null, options?: SearchOptions): Promise<SearchPage>;
  /** Returns the pages that contain any query word, in order. A word that the part lacks matches closely instead. */
  findMatchesInPart(partId: string, query: string): Promise<MatchingPage[]>;
}

export function createSearchService(_context: ServiceContext, _dependencies: object): SearchService {
  return {
    searchRecords: async () => ({ hits: [], nextCursor: null }),
    findMatchesInPart: async () => [],
  };
}
