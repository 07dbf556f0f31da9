import type { BackgroundService, ServiceContext } from '../ServiceContext';

export type AssistantService = BackgroundService;

export function createAssistantService(_context: ServiceContext, _dependencies: object): AssistantService {
  return { start() {}, async stop() {} };
}
