import type { ServiceContext } from '../ServiceContext';

export type SettingsService = object;

export function createSettingsService(_context: ServiceContext): SettingsService {
  return {};
}
