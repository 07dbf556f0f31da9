import { expect, test } from '../support/fixtures';

test('dragging a part by its handle changes the saved order', async ({ app, page }) => {
  await app.open({ url: '/editor', recognition: 'fake' });
  await app.evaluate(async ({ fakes, readSpecimen }) => {
    fakes.picker.enqueueResult(await Promise.all(['id-card-back.jpg', 'id-card-front.jpg'].map(readSpecimen)));
  });
  await page.getByRole('textbox', { name: 'Title' }).fill('Identity card');
  await page.getByRole('button', { name: 'Photos' }).click();
  await expect(page.getByText('Parts · 2')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photos' })).toBeEnabled();

  const handle = (await page.getByTestId('drag-handle').first().boundingBox())!;
  const x = handle.x + handle.width / 2;
  const y = handle.y + handle.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect.poll(() => app.evaluate(({ fakes }) => fakes.system.haptics)).toContain('impact');
  await page.mouse.move(x, y + handle.height * 1.3, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Part 1 of 2, id-card-front.jpg' })).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Record saved')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Part 2 of 2, id-card-back.jpg' })).toBeVisible();
});
