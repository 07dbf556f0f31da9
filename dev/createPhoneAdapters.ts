import Constants from 'expo-constants';

import type { Adapters } from '@/device/Adapters';
import { createDeviceAdapters } from '@/device/native/createDeviceAdapters';

import { createFakeBilling } from './billing/createFakeBilling';
import { registerDevMenu } from './registerDevMenu';

const SYNC_SERVER_PORT = 8000;

/** `npm run dev` starts the sync server on the computer that serves the bundle. */
function getDevelopmentServerUrl(): string | null {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? `http://${new URL(`http://${hostUri}`).hostname}:${SYNC_SERVER_PORT}` : null;
}

/** Returns the phone's adapters with a fake store and the development sync server. */
export function createPhoneAdapters(): Adapters {
  const billing = createFakeBilling();
  registerDevMenu(billing);
  const adapters = createDeviceAdapters(billing);
  const syncServerUrl = adapters.system.syncServerUrl ?? getDevelopmentServerUrl();
  return { ...adapters, system: { ...adapters.system, syncServerUrl } };
}
