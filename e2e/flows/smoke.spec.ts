import { join } from 'node:path';

import { expect, test } from '../support/fixtures';
import { PROJECT_DIRECTORY } from '../support/paths';

test('a first record is saved, indexed and still there after a relaunch', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('No records yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add a record' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Passport and lease');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Files' }).click();
  const filenames = ['passport-page.jpg', 'lease-3-pages.pdf'];
  await (await fileChooser).setFiles(filenames.map((filename) => join(PROJECT_DIRECTORY, 'dev/specimens', filename)));
  await expect(page.getByText('Parts · 2')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Record saved')).toBeVisible();
  await app.evaluate((sheaf) => sheaf.waitForIndexing());

  await app.relaunch();
  await expect(page.getByText('Passport and lease')).toBeVisible();
  await expect(page.getByText('2 parts')).toBeVisible();
  await expect(page.getByText('Done')).toBeVisible();
});
