import type { BackgroundService, ServiceContext } from '../ServiceContext';

export type ReminderService = BackgroundService;

export function createReminderService(_context: ServiceContext, _dependencies: object): ReminderService {
  return { start() {}, async stop() {} };
}
