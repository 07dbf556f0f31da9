import { expect, test } from '../support/fixtures';

test('a photo and a PDF are added, read, found and opened at the match', async ({ app, page }) => {
  await app.open();
  await app.evaluate(async ({ fakes, readSpecimen }) =>
    fakes.picker.enqueueResult([await readSpecimen('laptop-receipt.jpg'), await readSpecimen('lease-3-pages.pdf')]),
  );
  await page.getByRole('button', { name: /^Add/ }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Moving in');
  await page.getByRole('button', { name: 'Files' }).click();
  await expect(page.getByText('Parts · 2')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await app.evaluate(({ waitForIndexing }) => waitForIndexing());
  await expect(page.getByText('Done').filter({ visible: true }).first()).toBeVisible({ timeout: 90_000 });

  await app.navigate('/search');
  const searchField = page.getByPlaceholder('Search inside your documents');
  await searchField.fill('gazebo');
  await page.getByText('Text in PDF · Page 3').click();
  await expect(page.getByText('Page 3 of 3')).toBeVisible();
  await expect(page.getByTestId('pdf-view').locator('canvas').nth(2)).toBeInViewport({ ratio: 0.5 });

  await page.getByRole('button', { name: 'Back' }).click();
  await searchField.fill('warranty');
  await page.getByText('Text in photo · Part 1').click();
  await expect(page.getByRole('img', { name: 'laptop-receipt.jpg' })).toBeVisible();
  await expect(page.getByTestId('current-image-highlight')).toBeInViewport();
});

test('a match at the end of a long screenshot is brought into view', async ({ app, page }) => {
  await app.open();
  const record = await app.evaluate(async (sheaf) => {
    const canvas = new OffscreenCanvas(800, 7000);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context.');
    context.font = '40px sans-serif';
    for (const y of [100, 6900]) context.fillText('Payment to the locksmith on Monday', 40, y);
    const bytes = new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    const saved = await sheaf.saveRecord({
      title: 'Payments',
      files: [{ filename: 'a.png', mime: 'image/png', bytes }],
    });
    await sheaf.waitForIndexing();
    return saved;
  });

  await app.navigate(`/viewer?recordId=${record.id}&partId=${record.parts[0]?.id}&query=locksmith`);
  await expect(page.getByTestId('current-image-highlight')).toBeInViewport();
  await expect(page.getByTestId('image-highlight')).not.toBeInViewport();
  await page.getByRole('button', { name: 'Next match' }).click();
  await expect(page.getByText('Match 2 of 2')).toBeVisible();
  await expect(page.getByTestId('current-image-highlight')).toBeInViewport();
});
