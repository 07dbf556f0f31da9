import type { Page } from '@playwright/test';

const MAX_ATTEMPT_COUNT = 6;
const SETTLE_INTERVAL_MS = 200;

/** Outlines the system bars, so that content beneath them is noticed. */
const SYSTEM_BAR_STYLE = `
  html::before, html::after { position: fixed; z-index: 2147483647; mix-blend-mode: difference; }
  html::before {
    content: '9:41'; top: 0; left: 9%; color: white; font: 600 15px/env(safe-area-inset-top) sans-serif;
  }
  html::after {
    content: ''; bottom: 8px; left: 33%; width: 34%; border-radius: 3px; background: white;
    height: min(5px, env(safe-area-inset-bottom));
  }
  * { outline: none !important; }
`;

/** Waits for fonts, images and a still frame. A screen that keeps moving, such as a spinner, is captured as it is. */
export async function captureScreenshot(page: Page, path: string): Promise<void> {
  // A phone has no hover state, so the pointer moves to the status bar.
  await page.mouse.move(0, 0);
  await page.waitForFunction(
    () =>
      Array.from(document.images).every((image) => image.complete) && !document.querySelector('canvas[aria-busy=true]'),
  );
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const current = await page.screenshot({ type: 'jpeg', scale: 'css' });
    if (previous?.equals(current)) break;
    previous = current;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
  }
  await page.screenshot({ path, style: SYSTEM_BAR_STYLE });
}
