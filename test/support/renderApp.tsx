import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { act, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';

import type { Adapters } from '@/device/Adapters';
import { AdaptersContext } from '@/device/AdaptersContext';
import { ServicesOpenerContext } from '@/hooks/startup/ServicesOpenerContext';
import { openServices, type Services } from '@/services/openServices';

import { registerCleanup } from './cleanups';
import type { NodeAdapters } from './createNodeAdapters';
import { createTestAdapters } from './createTestAdapters';
import type { TestLibrary } from './openTestLibrary';
import { resetStores } from './resetStores';

const ROUTES_DIRECTORY = './src/app';

// Load the routes at import time, so that a cold Babel cache does not count against the first test's timeout.
const routes = getMockContext(ROUTES_DIRECTORY);
for (const routePath of routes.keys()) routes(routePath);

export interface RenderOptions {
  /** A library with data. It is closed, and the app opens its files. */
  library?: TestLibrary;
  adapters?: NodeAdapters;
  initialUrl?: string;
  /** With false, `renderApp` does not wait for the services, as a test of a failed launch requires. */
  waitsForServices?: boolean;
}

export interface RenderedApp {
  adapters: NodeAdapters;
  fakes: NodeAdapters['fakes'];
  /** The services that the screens use. */
  readonly services: Services;
  getPathname(): string;
  /** Unmounts the app and closes its services. */
  close(): Promise<void>;
  relaunch(initialUrl?: string): Promise<RenderedApp>;
}

/** `renderRouter` turns on fake timers, which stall real I/O. The routes mount only once real timers are back. */
function renderRoutes(adapters: Adapters, initialUrl: string, servicesOpener: typeof openServices) {
  const useIsMounted = create(() => false);
  function Wrapper({ children }: PropsWithChildren) {
    return (
      useIsMounted() && (
        <AdaptersContext value={adapters}>
          <ServicesOpenerContext value={servicesOpener}>{children}</ServicesOpenerContext>
        </AdaptersContext>
      )
    );
  }
  const result = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Wrapper });
  jest.useRealTimers();
  act(() => useIsMounted.setState(true));
  return result;
}

/** Launches the app with its real routes and services, and closes it after the current test. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { library, initialUrl = '/', waitsForServices = true } = options;
  const adapters = library?.adapters ?? options.adapters ?? (await createTestAdapters());
  await library?.close();
  resetStores();

  let services: Services | undefined;
  let closing: Promise<void> | undefined;
  let closingServices: Promise<void> | undefined;
  const result = renderRoutes(adapters, initialUrl, async () => {
    const opened = await openServices(adapters);
    // Unmounting closes the services without waiting; `closeApp` waits for that same call.
    services = { ...opened, close: () => (closingServices ??= opened.close()) };
    return services;
  });

  async function closeApp(): Promise<void> {
    result.unmount();
    await services?.close();
  }

  const app: RenderedApp = {
    adapters,
    fakes: adapters.fakes,
    get services() {
      if (!services) throw new Error('The app has not opened its services.');
      return services;
    },
    getPathname: result.getPathname,
    close: () => (closing ??= closeApp()),
    async relaunch(nextUrl) {
      await app.close();
      return renderApp({ adapters, initialUrl: nextUrl });
    },
  };
  registerCleanup(app.close);
  if (waitsForServices) {
    // Start-up clears the cache, so it must finish before the test stages files there.
    await (await waitFor(() => app.services)).start();
  }
  return app;
}
