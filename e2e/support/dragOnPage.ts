import type { Page } from '@playwright/test';

type Fractions = [x: number, y: number];

/** Drags one finger in Cover mode, between two points given as fractions of the document's page. */
export async function dragOnPage(page: Page, from: Fractions, to: Fractions): Promise<void> {
  const bounds = await page.getByTestId('cover-page').boundingBox();
  if (!bounds) throw new Error('The element cover-page is not visible.');
  const locate = ([x, y]: Fractions) => [bounds.x + x * bounds.width, bounds.y + y * bounds.height] as const;
  await page.mouse.move(...locate(from));
  await page.mouse.down();
  await page.mouse.move(...locate(to), { steps: 6 });
  await page.mouse.up();
}
