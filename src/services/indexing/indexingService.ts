import type { BackgroundService, ServiceContext } from '../ServiceContext';

export type IndexingService = BackgroundService;

export function createIndexingService(_context: ServiceContext): IndexingService {
  return { start() {}, async stop() {} };
}
