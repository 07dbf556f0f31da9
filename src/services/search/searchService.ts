import type { ServiceContext } from '../ServiceContext';

export type SearchService = object;

export function createSearchService(_context: ServiceContext, _dependencies: object): SearchService {
  return {};
}
