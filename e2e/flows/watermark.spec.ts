import sharp from 'sharp';

import { dragOnPage } from '../support/dragOnPage';
import { expect, test } from '../support/fixtures';

/** Where the passport specimen shows its number and its holder's surname, as fractions of the page. */
const NUMBER = { x: 0.66, y: 0.264, width: 0.13, height: 0.02 };
const SURNAME = { x: 0.34, y: 0.264, width: 0.11, height: 0.02 };
const PHOTO = { x: 0.1, y: 0.3, width: 0.2, height: 0.3 };

async function getMeanLuminance(jpeg: Buffer, { x, y, width, height }: typeof PHOTO): Promise<number> {
  const size = await sharp(jpeg).metadata();
  const [left, areaWidth] = [Math.round(x * size.width), Math.round(width * size.width)];
  const [top, areaHeight] = [Math.round(y * size.height), Math.round(height * size.height)];
  const pixels = await sharp(jpeg)
    .extract({ left, top, width: areaWidth, height: areaHeight })
    .grayscale()
    .raw()
    .toBuffer();
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

test('a box drawn while zoomed in and a covered number are black in the shared copy', async ({ app, page }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await app.open({ samples: true });
  await app.navigate(`/record/${(await app.getSample('passport')).id}`);
  await press('Watermarked copy');
  await page.getByRole('textbox').fill('For rental application only');

  await press('Cover');
  await press('Cover PX7305214');
  await expect(page.getByText('Machine-readable line on page 1')).toBeVisible();
  await dragOnPage(page, [0.15, 0.4], [0.25, 0.5]);
  const getPageWidth = async () => (await page.getByTestId('cover-page').boundingBox())?.width ?? 0;
  await press('Zoom in');
  await expect.poll(getPageWidth).toBeCloseTo(2 * (page.viewportSize()?.width ?? 0), 0);
  await dragOnPage(page, [0.15, 0.4], [PHOTO.x, PHOTO.y]);
  await dragOnPage(page, [0.25, 0.5], [PHOTO.x + PHOTO.width, PHOTO.y + PHOTO.height]);
  await press('Done');
  await press('Export image');
  await expect(page.getByText('Added to Shared copies')).toBeVisible();

  const copy = await app.evaluate(({ fakes }) => {
    const [file] = fakes.shareSheet.shares[0]?.files ?? [];
    return { filename: file?.filename, bytes: Array.from(file?.bytes ?? []) };
  });
  const jpeg = Buffer.from(copy.bytes);
  expect(copy.filename).toBe('For rental application only 2027-01-10.jpg');
  expect(await getMeanLuminance(jpeg, PHOTO)).toBeLessThan(20);
  expect(await getMeanLuminance(jpeg, NUMBER)).toBeLessThan(30);
  expect(await getMeanLuminance(jpeg, SURNAME)).toBeGreaterThan(100);

  await press('Close');
  await expect(page.getByRole('button', { name: /^Reopen “For rental application only”/ })).toBeVisible();
});
