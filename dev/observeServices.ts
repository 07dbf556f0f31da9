import type { ServiceAdapters } from '@/device/Adapters';
import { openServices, type Services } from '@/services/openServices';

import { createListeners } from '../test/fakes/createListeners';

const listeners = createListeners<Services>();

/** Calls a listener with the services that the screens will use, before any of them renders. */
export const observeServices = listeners.subscribe;

export async function openObservedServices(adapters: ServiceAdapters): Promise<Services> {
  const services = await openServices(adapters);
  listeners.emit(services);
  return services;
}
