import type { ServiceContext } from '../ServiceContext';

export type WatermarkService = object;

export function createWatermarkService(_context: ServiceContext, _dependencies: object): WatermarkService {
  return {};
}
