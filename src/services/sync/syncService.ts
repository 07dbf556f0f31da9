import type { BackgroundService, ServiceContext } from '../ServiceContext';

export type SyncService = BackgroundService;

export function createSyncService(_context: ServiceContext): SyncService {
  return { start() {}, async stop() {} };
}
