import { join } from 'node:path';

import { test as base, expect, type ConsoleMessage } from '@playwright/test';

import { captureScreenshot } from './captureScreenshot';
import { PROJECT_DIRECTORY } from './paths';
import { PreviewApp } from './PreviewApp';

export { expect };

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  app: PreviewApp;
  /** Writes screenshots/<project>/<name>.png. */
  capture(name: string): Promise<void>;
  /** Console warnings and errors, uncaught errors and external requests. Any that remain after a test fail it. */
  problems: string[];
}

const LOOPBACK_URL = /^(data:|blob:|(http|ws):\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Messages from the browser and React Native for Web, which a phone would not log. */
const BROWSER_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket (connection to|is closed)/,
  /^Animated: `useNativeDriver` is not supported/,
  /GL Driver Message/,
];

function isProblem(message: ConsoleMessage): boolean {
  return ['error', 'warning'].includes(message.type()) && !BROWSER_MESSAGES.some((text) => text.test(message.text()));
}

export const test = base.extend<Fixtures & DeviceOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  problems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('console', (message) => isProblem(message) && problems.push(message.text()));
      context.on('weberror', (event) => problems.push(event.error().stack ?? event.error().message));
      context.on(
        'request',
        (request) => LOOPBACK_URL.test(request.url()) || problems.push(`Request to ${request.url()}`),
      );
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  async app({ context, page, safeAreaInsets }, provide) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(new PreviewApp(page));
  },

  async capture({ page }, provide, { project }) {
    await provide((name) =>
      captureScreenshot(page, join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`)),
    );
  },
});
