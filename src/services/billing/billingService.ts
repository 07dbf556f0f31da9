import type { BackgroundService, ServiceContext } from '../ServiceContext';

export type BillingService = BackgroundService;

export function createBillingService(_context: ServiceContext): BillingService {
  return { start() {}, async stop() {} };
}
