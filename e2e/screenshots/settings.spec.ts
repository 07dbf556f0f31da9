import { expect, test } from '../support/fixtures';

test('settings', async ({ app, page, capture }) => {
  await app.open({
    samples: ['idCard', 'lease', 'insurance'],
    url: '/settings',
    syncServerUrl: 'http://127.0.0.1:8000',
  });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByText('3 of 5 free records in use')).toBeVisible();
  await capture('settings-free');

  await page.getByText('Sheaf 1.0.0').scrollIntoViewIfNeeded();
  await capture('settings-end');

  await page.getByRole('button', { name: /Document language/ }).click();
  await expect(page.getByRole('radio', { name: /Korean/ })).toBeVisible();
  await capture('settings-language');

  await page.getByRole('radio', { name: /Japanese/ }).click();
  await expect(page.getByText('Index saved documents again?')).toBeVisible();
  await capture('settings-reindex-offer');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByText('What can leave this phone')).toBeVisible();
  await capture('settings-privacy');
  await page.getByText('Cloud and computer backups skip your library.').scrollIntoViewIfNeeded();
  await capture('settings-privacy-end');
});

test('settings while data is measured', async ({ app, page, capture }) => {
  await app.open({
    url: '/settings',
    beforeRender: ({ services }) => void (services.settings.getDataSize = () => new Promise(() => {})),
  });
  await page.getByRole('progressbar', { name: 'Loading' }).scrollIntoViewIfNeeded();
  await capture('settings-loading');

  await app.evaluate(({ fakes, services }) => {
    services.settings.getDataSize = () => Promise.reject(new Error());
    fakes.system.setAppState('active');
  });
  await expect(page.getByText(/Couldn’t measure it/)).toBeVisible();
  await capture('settings-error');

  await app.evaluate(async ({ fakes, services, setEntitlement }) => {
    services.settings.getDataSize = async () => ({
      totalBytes: 12_500e6,
      kinds: [
        { kind: 'image', sizeBytes: 6_200e6 },
        { kind: 'pdf', sizeBytes: 2_400e6 },
        { kind: 'video', sizeBytes: 3_100e6 },
        { kind: 'audio', sizeBytes: 680e6 },
        { kind: 'other', sizeBytes: 120e6 },
      ],
    });
    await setEntitlement('family');
    fakes.system.setAppState('active');
  });
  await expect(page.getByText('Videos 3.1 GB')).toBeVisible();
  await capture('settings-full-access');
});
