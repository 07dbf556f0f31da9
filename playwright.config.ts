import { defineConfig } from '@playwright/test';

import type { DeviceOptions } from './e2e/support/fixtures';
import { findChromium } from './test/support/findChromium';

const regularPhone = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const smallPhone = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) => [
  { name: `screenshots-${colorScheme}`, use: { ...regularPhone, colorScheme } },
  { name: `screenshots-${colorScheme}-small`, use: { ...smallPhone, colorScheme } },
]);

export default defineConfig<DeviceOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        // Skia's Canvas needs WebGL, which a machine without a GPU offers only through SwiftShader.
        '--enable-unsafe-swiftshader',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: regularPhone },
    ...screenshotProjects.map(({ name, use }) => ({
      name,
      testDir: 'e2e/screenshots',
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
});
