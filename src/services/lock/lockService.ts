import type { BackgroundService, ServiceContext } from '../ServiceContext';

export type LockService = BackgroundService;

export async function createLockService(_context: ServiceContext): Promise<LockService> {
  return { start() {}, async stop() {} };
}
