import type { Services } from '@/services/openServices';

/** Calls `listener` with the services that the root layout opens, before any screen renders. */
export function observeServices(listener: (services: Services) => void): void {
  // The app has no hook for development tools, so this wraps the module's export, as a Jest spy does.
  const servicesModule: typeof import('@/services/openServices') = require('@/services/openServices');
  const { openServices } = servicesModule;
  servicesModule.openServices = async (adapters) => {
    const services = await openServices(adapters);
    listener(services);
    return services;
  };
}
