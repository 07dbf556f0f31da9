import type { SyncStatus } from '@/services/sync/syncStatus';

import { createFakeSyncServer } from '../../test/fakes/syncServer/createFakeSyncServer';
import { expect, test } from '../support/fixtures';

const SERVER_URL = 'http://127.0.0.1:8000';
const EMAIL = 'mara@example.com';
const LONG_EMAIL = 'maximiliane.featherstonehaugh-cholmondeley@correspondence.example.com';

test('sync', async ({ app, page, capture }) => {
  const server = createFakeSyncServer();
  /** While it is set, every request is refused with this status. */
  let errorStatus: number | null = null;
  await page.routeWebSocket(/\/sync\/events/, () => {});
  await page.route(`${SERVER_URL}/**`, async (route) => {
    const request = route.request();
    const { status, body } = errorStatus
      ? { status: errorStatus, body: {} }
      : server.handleRequest({
          method: request.method(),
          url: new URL(request.url()),
          headers: new Headers(request.headers()),
          body: request.postData() ?? '',
        });
    await route.fulfill({ status, body: JSON.stringify(body), headers: { 'Access-Control-Allow-Origin': '*' } });
  });

  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
  const syncNow = () => app.evaluate(({ services }) => services.sync.syncNow());

  async function captureWithText(text: string | RegExp, name: string): Promise<void> {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capture(`sync-${name}`);
  }

  async function submitEmail(email: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await pressButton('Send code');
  }

  await app.open({ url: '/settings', syncServerUrl: SERVER_URL });
  await app.evaluate((sheaf) => sheaf.saveRecord({ title: 'Apartment lease' }));
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await captureWithText('Enter your email', 'email');
  await submitEmail('mara@example');
  await captureWithText('Enter an email address', 'email-invalid');
  await submitEmail(EMAIL);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('4179');
  await captureWithText('Check your email', 'code');
  const code = await server.readCode(EMAIL);
  await codeField.fill(code === '417900' ? '417901' : '417900');
  await app.evaluate(({ fakes }) => fakes.system.advanceTime(30_000));
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeVisible();
  await captureWithText('That code isn’t right', 'code-wrong');
  await codeField.fill(code);
  await captureWithText('Everything on this phone', 'up-to-date');
  await pressButton(/Delete cloud data/);
  await captureWithText('Delete cloud data?', 'delete');
  await pressButton('Cancel');
  await pressButton('Back');
  await captureWithText('Up to date', 'settings');

  await app.evaluate(({ fakes }) => fakes.connection.setOnline(false));
  await app.evaluate((sheaf) => sheaf.saveRecord({ title: 'Passport' }));
  await captureWithText('1 change to upload', 'settings-offline');
  await pressButton(/Waiting for connection/);
  await captureWithText('They sync as soon as', 'offline');

  errorStatus = 503;
  await app.evaluate(({ fakes }) => fakes.connection.setOnline(true));
  await captureWithText('The sync server had a problem', 'error');

  errorStatus = null;
  await syncNow();
  await app.evaluate(async (sheaf) => {
    const title = 'Rental contract for the apartment at 14 Lantern Row, with the inventory and both addenda';
    const files = [await sheaf.readSpecimen('lease-3-pages.pdf')];
    sheaf.adapters.network.uploadFile = async () => ({ status: 413, body: '{"code":"quota_exceeded"}' });
    await sheaf.saveRecord({ title, files });
  });
  await captureWithText('Your cloud storage is too full', 'refused-record');

  errorStatus = 401;
  await syncNow();
  await captureWithText('sync is paused', 'sign-in-again');
  await pressButton(/^Sign out/);
  await captureWithText('Sign out and turn off sync?', 'sign-out');
  await pressButton('Sign out');
  await captureWithText('Sync is off', 'off');

  errorStatus = null;
  await pressButton('Turn on sync');
  await submitEmail(LONG_EMAIL);
  await captureWithText('Check your email', 'code-longest');
  await codeField.fill(await server.readCode(LONG_EMAIL));
  await captureWithText('Upload to a different account?', 'account-change');
  await pressButton('Cancel');
  await pressButton('Change email');
  await pressButton('Back');

  const progress = { direction: 'download', completedCount: 86, totalCount: 214, fraction: 0.4 } as const;
  const status: SyncStatus = {
    phase: 'syncing',
    email: LONG_EMAIL,
    progress,
    lastSyncAt: null,
    unsyncedCount: 0,
    error: null,
    failures: [],
  };
  await app.evaluate(({ services }, syncStatus) => {
    services.sync.getStatus = async () => syncStatus;
    services.context.events.emit('syncStatusChanged');
  }, status);
  await captureWithText('Downloading 87 of 214', 'downloading');
  await pressButton('Back');
  await captureWithText('Downloading 87 of 214', 'settings-downloading');

  await app.evaluate(({ services }) => {
    services.sync.getStatus = () => Promise.reject(new Error('The database is unreadable.'));
  });
  await app.navigate('/sync');
  await app.evaluate(({ services }) => services.context.events.emit('syncStatusChanged'));
  await captureWithText('Couldn’t load the sync status', 'status-failed');
});

test('sync status loading', async ({ app, page, capture }) => {
  await app.open({
    url: '/sync',
    syncServerUrl: SERVER_URL,
    beforeRender: ({ services }) => {
      services.sync.getStatus = () => new Promise(() => {});
    },
  });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('sync-loading');
});
