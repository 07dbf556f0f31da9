import type { FileStore } from '@/device/FileStore';

import { createFakeAuthenticator } from '../../test/fakes/createFakeAuthenticator';
import { createFakeConnection } from '../../test/fakes/createFakeConnection';
import { createFakeNotifier } from '../../test/fakes/createFakeNotifier';
import { createFakePicker } from '../../test/fakes/createFakePicker';
import { createFakeRecognizer } from '../../test/fakes/createFakeRecognizer';
import { createFakeSecrets } from '../../test/fakes/createFakeSecrets';
import { createFakeShareSheet } from '../../test/fakes/createFakeShareSheet';
import { createFakeSystem } from '../../test/fakes/createFakeSystem';
import { createFakeBilling } from '../billing/createFakeBilling';
import { chooseFiles, downloadFile } from './fileDialogs';

const SYNC_SERVER_PORT = 8000;

export type PreviewFakes = ReturnType<typeof createPreviewFakes>;

/** Keeps `target[key]` in localStorage, so that it survives a reload as it would survive a relaunch. */
function persistProperty<Target>(target: Target, key: keyof Target & string): void {
  const storageKey = `sheaf.${key}`;
  const json = localStorage.getItem(storageKey);
  if (json) target[key] = JSON.parse(json);
  addEventListener('pagehide', () => localStorage.setItem(storageKey, JSON.stringify(target[key])));
}

/** The fakes of the Jest tests, connected to the browser where it has an equivalent. */
export function createPreviewFakes(files: FileStore, disk: { freeBytes: number }) {
  const fakes = {
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(),
    connection: createFakeConnection(),
    disk,
    notifier: createFakeNotifier(),
    picker: createFakePicker(files, chooseFiles),
    recognizer: createFakeRecognizer(files),
    secrets: createFakeSecrets(),
    shareSheet: createFakeShareSheet(files, downloadFile),
    system: createFakeSystem({
      createUuid: () => crypto.randomUUID(),
      syncServerUrl: `http://${location.hostname}:${SYNC_SERVER_PORT}`,
    }),
  };
  persistProperty(fakes.billing, 'source');
  persistProperty(fakes.notifier, 'permission');
  persistProperty(fakes.secrets, 'values');
  addEventListener('online', () => fakes.connection.setOnline(true));
  addEventListener('offline', () => fakes.connection.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    fakes.system.setAppState(document.hidden ? 'background' : 'active'),
  );
  return fakes;
}
