import type { StoreEntitlement } from '@/device/Billing';

import { openTestLibrary } from '../../support/openTestLibrary';
import { simulateAbsence } from '../../support/simulateAbsence';
import { waitUntil } from '../../support/waitUntil';

const NO_ENTITLEMENT: StoreEntitlement = { fullAccess: false, source: 'none' };

/** Leaves the next call of `method` unanswered, and returns the function that answers it. */
function deferAnswer<Method extends 'entitlement' | 'restore'>(
  store: Record<Method, () => Promise<StoreEntitlement>>,
  method: Method,
): (entitlement: StoreEntitlement) => void {
  const original = store[method];
  let resolveAnswer: (entitlement: StoreEntitlement) => void;
  store[method] = () => {
    store[method] = original;
    return new Promise((resolve) => (resolveAnswer = resolve));
  };
  return (entitlement) => resolveAnswer(entitlement);
}

test.each(['monthly', 'annual', 'lifetime'] as const)('the %s product removes the free limit', async (id) => {
  const { services } = await openTestLibrary();
  expect(await services.billing.purchase(id)).toBe('purchased');
  expect(await services.billing.getStatus()).toMatchObject({ source: id, verifiedAt: expect.any(Number) });
  expect((await services.library.getUsage()).activeLimit).toBeNull();
});

test('a purchase that awaits approval grants nothing', async () => {
  const { fakes, services } = await openTestLibrary();
  jest.spyOn(fakes.billing, 'purchase').mockResolvedValueOnce(NO_ENTITLEMENT);
  expect(await services.billing.purchase('annual')).toBe('pending');
  expect((await services.billing.getStatus()).fullAccess).toBe(false);
});

test('the entitlement survives a relaunch and a failed refresh while the store is unreachable', async () => {
  const library = await openTestLibrary();
  await library.services.billing.purchase('monthly');
  library.fakes.billing.isReachable = false;
  const { billing } = await library.relaunch();
  await billing.refreshEntitlement();
  expect(await billing.getStatus()).toMatchObject({ fullAccess: true, source: 'monthly' });
});

test('a launch picks up family sharing', async () => {
  const library = await openTestLibrary();
  library.fakes.billing.source = 'family';
  const { billing } = await library.relaunch();
  await waitUntil(async () => expect(await billing.getStatus()).toMatchObject({ fullAccess: true, source: 'family' }));
});

test('a foreground picks up a lapse', async () => {
  const { fakes, services } = await openTestLibrary({ hasFullAccess: true });
  fakes.billing.source = 'none';
  simulateAbsence(fakes.system, 1_000);
  await waitUntil(async () => expect(await services.billing.getStatus()).toMatchObject(NO_ENTITLEMENT));
});

test('a slow refresh does not overwrite a newer purchase', async () => {
  const { fakes, services } = await openTestLibrary();
  const answerRefresh = deferAnswer(fakes.billing, 'entitlement');
  const refreshing = services.billing.refreshEntitlement();
  await services.billing.purchase('annual');
  answerRefresh(NO_ENTITLEMENT);
  await refreshing;
  expect((await services.billing.getStatus()).source).toBe('annual');
});

test('a slow refresh does not overwrite a newer refresh', async () => {
  const { fakes, services } = await openTestLibrary();
  const answerRefresh = deferAnswer(fakes.billing, 'entitlement');
  const refreshing = services.billing.refreshEntitlement();
  fakes.billing.source = 'family';
  await services.billing.refreshEntitlement();
  answerRefresh(NO_ENTITLEMENT);
  await refreshing;
  expect((await services.billing.getStatus()).source).toBe('family');
});

test('a slow restore does not overwrite a newer purchase', async () => {
  const { fakes, services } = await openTestLibrary();
  const answerRestore = deferAnswer(fakes.billing, 'restore');
  const restoring = services.billing.restore();
  await services.billing.purchase('annual');
  answerRestore(NO_ENTITLEMENT);
  await restoring;
  expect((await services.billing.getStatus()).source).toBe('annual');
});

test('closing does not wait for the store, and discards its late answer', async () => {
  const library = await openTestLibrary({ hasFullAccess: true });
  const answerRefresh = deferAnswer(library.fakes.billing, 'entitlement');
  const refreshing = library.services.billing.refreshEntitlement();
  await library.close();
  answerRefresh(NO_ENTITLEMENT);
  await expect(refreshing).resolves.toBeUndefined();
});

test('settingChanged is emitted only when the entitlement changes', async () => {
  const { services } = await openTestLibrary({ isStarted: false });
  const keys: string[] = [];
  services.context.events.on('settingChanged', ({ key }) => keys.push(key));
  await services.billing.purchase('annual');
  await services.billing.refreshEntitlement();
  expect(keys).toEqual(['entitlement']);
});

test('an empty product list is a failure to load prices', async () => {
  const { fakes, services } = await openTestLibrary();
  jest.spyOn(fakes.billing, 'getProducts').mockResolvedValueOnce([]);
  await expect(services.billing.getPlans()).rejects.toMatchObject({ code: 'pricesUnavailable' });
});
