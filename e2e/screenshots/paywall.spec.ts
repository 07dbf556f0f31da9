import { expect, test } from '../support/fixtures';

test('paywall at the limit', async ({ app, page, capture }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await app.open({ samples: ['idCard', 'lease', 'insurance', 'bill', 'receipt'] });
  await app.evaluate(({ fakes }) => fakes.billing.failOnce('getProducts'));
  await app.navigate('/paywall?reason=draft');
  await expect(page.getByText('Couldn’t load prices')).toBeVisible();
  await capture('paywall-error');

  await pressButton('Retry');
  await expect(page.getByText('Save 44%')).toBeVisible();
  await capture('paywall-prices');

  await app.evaluate(({ fakes }) => fakes.billing.cancelNextPurchase());
  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await pressButton(/^Buy for/);
  await expect(page.getByText(/Purchase cancelled/)).toBeVisible();
  await capture('paywall-cancelled');

  await app.evaluate(({ fakes }) => fakes.billing.failOnce('purchase'));
  await pressButton(/^Buy for/);
  await expect(page.getByText(/didn’t go through/)).toBeVisible();
  await capture('paywall-failed');

  await pressButton('Restore purchases');
  await expect(page.getByText(/Nothing to restore/)).toBeVisible();
  await capture('paywall-nothing-to-restore');

  await app.evaluate(({ fakes }) => void (fakes.billing.purchase = () => new Promise(() => {})));
  await pressButton(/^Buy for/);
  await expect(page.getByText('Waiting for the store')).toBeVisible();
  await capture('paywall-buying');
});

test('paywall without records', async ({ app, page, capture }) => {
  await app.open({
    url: '/paywall',
    beforeLaunch: ({ fakes }) => void (fakes.billing.getProducts = () => new Promise(() => {})),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('paywall-loading');

  await app.evaluate(({ fakes }) => void (fakes.billing.source = 'family'));
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('You have Full Access')).toBeVisible();
  await capture('paywall-restored');
});

test('paywall after a lapse', async ({ app, page, capture }) => {
  await app.open({ samples: true, url: '/settings' });
  await page.getByRole('button', { name: /^Full Access/ }).click();
  await app.evaluate((sheaf) => sheaf.setEntitlement('annual'));
  await expect(page.getByText(/^Change or cancel it/)).toBeVisible();
  await capture('paywall-owned');

  await app.evaluate(async ({ fakes, setEntitlement }) => {
    fakes.billing.getProducts = async () => [
      { id: 'monthly', localizedPrice: 'Rp 49.000,00', price: 49_000, currency: 'IDR' },
      { id: 'annual', localizedPrice: 'Rp 329.000,00', price: 329_000, currency: 'IDR' },
      { id: 'lifetime', localizedPrice: 'Rp 1.299.000,00', price: 1_299_000, currency: 'IDR' },
    ];
    await setEntitlement('none');
  });
  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await capture('paywall-lapsed-long-prices');
});
