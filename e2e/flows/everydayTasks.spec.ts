import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { PROJECT_DIRECTORY } from '../support/paths';
import type { PreviewApp } from '../support/PreviewApp';

/** For steps that recognize text or render a copy, which run in software here. */
const PROCESSING_TIMEOUT_MS = 90_000;

test.slow();

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Starts on the Library and ends on the new record's screen. */
async function addRecord(page: Page, title: string, specimenFilenames: string[]): Promise<void> {
  await pressButton(page, /^Add( a record)?$/);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Photos');
  const paths = specimenFilenames.map((filename) => join(PROJECT_DIRECTORY, 'dev/specimens', filename));
  await (await fileChooser).setFiles(paths);
  await expect(page.getByText(`Parts · ${paths.length}`)).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function expectSharedFilenames(app: PreviewApp, expected: string[]): Promise<void> {
  const listFilenames = () =>
    app.evaluate(({ fakes }) => fakes.shareSheet.shares.flatMap(({ files }) => files.map((file) => file.filename)));
  await expect.poll(listFilenames, { timeout: PROCESSING_TIMEOUT_MS }).toEqual(expected);
}

test('two records go to a landlord with a purpose that is typed once', async ({ app, page }) => {
  const purpose = 'For the flat at 14 Lantern Row';
  await app.open({ recognition: 'fake' });
  await addRecord(page, 'Identity card', ['id-card-front.jpg', 'id-card-back.jpg']);
  await pressButton(page, 'Watermarked copy');
  await page.getByRole('textbox', { name: 'What is this copy for?' }).fill(purpose);
  await pressButton(page, 'Export PDF of 2 pages');
  await expectSharedFilenames(app, [`${purpose} 2027-01-10.pdf`]);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await addRecord(page, 'Proof of address', ['electricity-bill.jpg']);
  await pressButton(page, 'Watermarked copy');
  await pressButton(page, /^For the flat/);
  await pressButton(page, 'Export image');
  await expectSharedFilenames(app, [`${purpose} 2027-01-10.pdf`, `${purpose} 2027-01-10.jpg`]);
});

test('a receipt is found by a printed word and sent for a warranty claim', async ({ app, page }) => {
  await app.open();
  await addRecord(page, 'New laptop', ['laptop-receipt.jpg']);
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('warranty');
  await page.getByText('Text in photo · Part 1').click({ timeout: PROCESSING_TIMEOUT_MS });
  await pressButton(page, 'Share original');
  await pressButton(page, 'Share laptop-receipt.jpg');
  await expectSharedFilenames(app, ['laptop-receipt.jpg']);

  await pressButton(page, /Open record$/);
  await expect(page.getByRole('button', { name: 'Add reminder' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('searchbox')).toHaveValue('warranty');
});

test('a passport’s expiry is listed, and its alert opens the record', async ({ app, page }) => {
  await app.open({ recognition: 'fake' });
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await pressButton(page, 'Choose a record');
  await addRecord(page, 'Passport', ['passport-page.jpg']);
  await pressButton(page, 'Add reminder');
  for (const name of ['Due date', 'January 2027', '2031', 'Jun', /June 14, 2031/, 'Save']) {
    await pressButton(page, name);
  }
  await expect(page.getByText('Reminder saved')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('Expires Jun 14, 2031')).toBeVisible();

  await page.getByRole('tab', { name: 'Reminders' }).click();
  await expect(page.getByText('In 4 years')).toBeVisible();
  await expect.poll(() => app.evaluate(({ fakes }) => fakes.notifier.scheduled)).toHaveLength(1);
  const { id } = await app.getSample('passport');
  await app.evaluate(({ fakes }, recordId) => fakes.notifier.tapNotification(recordId), id);
  await expect(page.getByRole('heading', { name: 'Passport' })).toBeVisible();
});
