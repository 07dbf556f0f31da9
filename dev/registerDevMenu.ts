import { registerDevMenuItems } from 'expo-dev-client';

import type { Services } from '@/services/openServices';

import type { FakeBilling } from './billing/createFakeBilling';
import { observeServices } from './observeServices';
import { createSpecimenReader } from './samples/createSpecimenReader';
import { loadSampleRecords } from './samples/loadSampleRecords';
import { setEntitlement } from './samples/saveRecord';

function listMenuActions(services: Services, billing: FakeBilling): Record<string, () => void> {
  const readSpecimen = createSpecimenReader((uri) => services.context.adapters.files.readBytes(uri));
  return {
    'Load sample records': () => loadSampleRecords(services, { billing, readSpecimen }),
    'Store: fail the next price request': () => billing.failOnce('getProducts'),
    'Store: fail the next purchase': () => billing.failOnce('purchase'),
    'Store: cancel the next purchase': () => billing.cancelNextPurchase(),
    'Store: grant family sharing': () => setEntitlement(services, billing, 'family'),
    'Store: let Full Access lapse': () => setEntitlement(services, billing, 'none'),
  };
}

/** Adds the sample records and the fake store's controls to the development build's menu. */
export function registerDevMenu(billing: FakeBilling): void {
  observeServices((services) => {
    const actions = Object.entries(listMenuActions(services, billing));
    void registerDevMenuItems(actions.map(([name, callback]) => ({ name, callback, shouldCollapse: true })));
  });
}
