import type { Page } from '@playwright/test';

import { startServer, type TestServer } from '../../test/support/startServer';
import { expect, test } from '../support/fixtures';
import { PreviewApp } from '../support/PreviewApp';

const EMAIL = 'mara@example.com';
const SYNC_TIMEOUT_MS = 60_000;

let server: TestServer;

test.describe.configure({ timeout: 240_000 });
test.beforeAll(async () => {
  test.setTimeout(120_000);
  server = await startServer();
});
test.afterAll(() => server.stop());

async function signIn(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await server.readCode(EMAIL));
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Back' }).click();
}

/** Returns each record with its reminders and the hashes of its stored files. */
function readLibrary(app: PreviewApp) {
  return app.evaluate(async ({ adapters, services }) => {
    const rows = await services.context.database.getRows<{ id: string }>('SELECT id FROM record ORDER BY id');
    return Promise.all(
      rows.map(async ({ id }) => {
        const { title, note, category, parts, reminders } = (await services.records.getRecord(id))!;
        const hashes = await Promise.all(parts.map((part) => adapters.files.computeSha256(part.uri)));
        return { id, title, note, categoryName: category?.name, hashes, reminders };
      }),
    );
  });
}

test('a new phone gets everything back after signing in', async ({ app, browser, page }) => {
  await app.open({ samples: ['lease', 'passport'], syncServerUrl: server.url });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await signIn(page);

  const newContext = await browser.newContext();
  const newPage = await newContext.newPage();
  const newApp = new PreviewApp(newPage);
  await newApp.open({ syncServerUrl: server.url });
  await expect(newPage.getByText('No records yet')).toBeVisible();
  await newPage.getByRole('button', { name: /^New phone/ }).click();
  await signIn(newPage);
  await expect(newPage.getByText('Apartment lease')).toBeVisible();

  const library = await readLibrary(newApp);
  expect(library).toHaveLength(2);
  expect(library).toEqual(await readLibrary(app));
  await newApp.evaluate((sheaf) => sheaf.waitForIndexing());
  await newPage.getByRole('tab', { name: 'Search' }).click();
  await newPage.getByRole('searchbox').or(newPage.getByRole('textbox')).fill('tenant');
  await expect(newPage.getByRole('button', { name: /Apartment lease Text in PDF/ })).toBeVisible();
  await newContext.close();
});
