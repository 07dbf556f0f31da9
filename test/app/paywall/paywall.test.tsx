import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { StoreEntitlement } from '@/device/Billing';
import { unavailableBilling } from '@/device/native/unavailableBilling';

import { createTestAdapters } from '../../support/createTestAdapters';
import { openTestLibrary, type TestLibraryOptions } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';
import { simulateAbsence } from '../../support/simulateAbsence';

const BUY_ANNUAL = 'Buy for $19.99 a year';

async function openLibraryWithRecords(recordCount: number, options?: TestLibraryOptions) {
  const library = await openTestLibrary(options);
  for (let number = 1; number <= recordCount; number++) await library.saveRecord({ title: `Record ${number}` });
  return library;
}

async function submitNewRecord(title: string): Promise<void> {
  await pressByLabel('Add a record');
  await enterText('Title', title);
  await pressByLabel('Save');
}

async function renderPaywall() {
  const app = await renderApp({ initialUrl: '/paywall' });
  await screen.findByText(BUY_ANNUAL);
  return app;
}

describe('the free limit', () => {
  test('acceptance check 1: saving a sixth record opens the Paywall, and the counter reads 5 of 5', async () => {
    await renderApp();
    for (let number = 1; number <= 5; number++) {
      await submitNewRecord(`Record ${number}`);
      await pressByLabel('Back');
    }
    await submitNewRecord('Record 6');
    expect(await screen.findByText('All 5 free records are in use. Your draft is kept.')).toBeOnTheScreen();
    expect(screen.getByText('Or archive a record to make room for free')).toBeOnTheScreen();

    await pressByLabel('Close');
    await screen.findByLabelText('Title');
    await pressByLabel('Close');
    await pressByText('Finish later');
    expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
  });

  test('after a purchase the kept draft is ready to save', async () => {
    await renderApp({ library: await openLibraryWithRecords(5) });
    await submitNewRecord('Warranty');
    await pressByText(BUY_ANNUAL);
    expect(await screen.findByText('Full Access is on. Your draft is ready to save.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Warranty');

    await pressByLabel('Save');
    await pressByLabel('Back');
    expect(await screen.findByText('6 records')).toBeOnTheScreen();
  });

  test('a purchase that completes after the Paywall was closed leaves the current screen open', async () => {
    const app = await renderApp({ library: await openLibraryWithRecords(5) });
    let completePurchase = (_entitlement: StoreEntitlement) => {};
    jest.spyOn(app.fakes.billing, 'purchase').mockReturnValue(new Promise((resolve) => (completePurchase = resolve)));
    await submitNewRecord('Warranty');
    await pressByText(BUY_ANNUAL);
    await screen.findByText('Waiting for the store');
    await pressByLabel('Close');
    await screen.findByLabelText('Title');

    completePurchase({ fullAccess: true, source: 'annual' });
    await screen.findByText(/Full Access is on/);
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(app.getPathname()).toBe('/editor');
  });

  test('a lapse hides nothing, and the counts stay truthful above the limit', async () => {
    const { fakes } = await renderApp({ library: await openLibraryWithRecords(7, { hasFullAccess: true }) });
    fakes.billing.source = 'none';
    simulateAbsence(fakes.system, 1_000);
    const counter = await screen.findByText('7 of 5');
    expect(await screen.findAllByText(/^Record \d$/)).toHaveLength(7);

    fireEvent.press(counter);
    expect(await screen.findByText(/You have 7 active records/)).toBeOnTheScreen();
    expect(screen.getByText('Or archive 3 records to make room for free')).toBeOnTheScreen();
  });
});

describe('prices', () => {
  test('acceptance check 12: Retry shows the prices once the store is reachable', async () => {
    const { fakes } = await renderApp();
    fakes.billing.isReachable = false;
    await pressByText('0 of 5');
    expect(await screen.findByText('Couldn’t load prices')).toBeOnTheScreen();
    expect(screen.getByLabelText('Buy Full Access')).toBeDisabled();

    fakes.billing.isReachable = true;
    await pressByLabel('Retry');
    expect(await screen.findByLabelText('Annual, $19.99 a year, $1.67 a month, Save 44%')).toBeOnTheScreen();
    expect(screen.getByText('$2.99')).toBeOnTheScreen();
    expect(screen.getByText('$49.99')).toBeOnTheScreen();
  });

  test('nothing can be bought while they load', async () => {
    const { fakes } = await renderApp();
    jest.spyOn(fakes.billing, 'getProducts').mockReturnValue(new Promise(() => {}));
    router.navigate('/paywall');
    expect(await screen.findByLabelText('Buy Full Access')).toBeDisabled();
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('the monthly equivalent follows the locale and the store’s currency', async () => {
    const { fakes } = await renderApp();
    fakes.system.locale = { languageTag: 'de-DE', regionCode: 'DE', firstWeekday: 1 };
    const annual = { id: 'annual', localizedPrice: '18,00 €', price: 18, currency: 'EUR' } as const;
    jest.spyOn(fakes.billing, 'getProducts').mockResolvedValue([annual]);
    router.navigate('/paywall');
    expect(await screen.findByText(/^1,50\s€ a month$/)).toBeOnTheScreen();
  });

  test('a build without a store says so instead of blaming the connection', async () => {
    const adapters = Object.assign(await createTestAdapters(), { billing: unavailableBilling });
    await renderApp({ adapters, initialUrl: '/paywall' });
    expect(await screen.findByText('Purchases aren’t available in this version of Sheaf.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Buy Full Access')).toBeDisabled();
  });
});

describe('the store’s answer', () => {
  test('buying the selected plan shows that it is owned', async () => {
    await renderPaywall();
    await pressByText('Lifetime');
    await pressByText('Buy for $49.99 once');
    expect(await screen.findByText('You have Full Access')).toBeOnTheScreen();
    expect(screen.getByText('Lifetime purchase')).toBeOnTheScreen();
  });

  test('a double tap starts one purchase', async () => {
    const { fakes } = await renderPaywall();
    const purchase = jest.spyOn(fakes.billing, 'purchase').mockReturnValue(new Promise(() => {}));
    fireEvent.press(screen.getByText(BUY_ANNUAL));
    fireEvent.press(screen.getByText(BUY_ANNUAL));
    await screen.findByText('Waiting for the store');
    expect(screen.getByLabelText('Restore purchases')).toBeDisabled();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a cancelled purchase grants nothing', async () => {
    const { fakes, services } = await renderPaywall();
    fakes.billing.cancelNextPurchase();
    await pressByText(BUY_ANNUAL);
    expect(await screen.findByText(/^Purchase cancelled/)).toBeOnTheScreen();
    expect((await services.billing.getStatus()).fullAccess).toBe(false);
  });

  test('a failed purchase says so and can be repeated', async () => {
    const { fakes } = await renderPaywall();
    fakes.billing.failOnce('purchase');
    await pressByText(BUY_ANNUAL);
    expect(await screen.findByText(/^The purchase didn’t go through/)).toBeOnTheScreen();

    await pressByText(BUY_ANNUAL);
    expect(await screen.findByText('Annual plan')).toBeOnTheScreen();
  });

  test('restoring a family purchase grants Full Access', async () => {
    const { fakes } = await renderPaywall();
    fakes.billing.source = 'family';
    await pressByText('Restore purchases');
    expect(await screen.findByText('Shared by your family')).toBeOnTheScreen();
  });

  test('restoring without a purchase says that there is nothing to restore', async () => {
    await renderPaywall();
    await pressByText('Restore purchases');
    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('an owner is offered nothing to buy, also offline', async () => {
    const library = await openTestLibrary({ hasFullAccess: true });
    library.fakes.billing.isReachable = false;
    await renderApp({ library, initialUrl: '/paywall' });
    expect(await screen.findByText('You have Full Access')).toBeOnTheScreen();
    expect(screen.queryByText(/^Buy/)).not.toBeOnTheScreen();
  });
});
