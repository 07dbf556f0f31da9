import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { readSetting, type Setting } from '@/db/repositories/settingRepository';
import type { NotificationPermission } from '@/device/Notifier';
import { logError } from '@/utils/logError';

import { lockEnabledSetting } from '../lock/lockSettings';
import type { LibraryService } from '../records/libraryService';
import type { BackgroundService, ServiceContext } from '../ServiceContext';
import { saveSetting } from '../settings/saveSetting';
import { readAlertLog } from './alertLog';
import { findNextAlert, type Alert } from './alerts';
import { reconcileNotifications } from './reconcileNotifications';
import type { Reminder } from './types';

/** Android reports the same permission before the first prompt and after one refusal. */
const hasPromptedSetting: Setting<boolean> = { key: 'hasPromptedForAlerts', schema: z.boolean(), defaultValue: false };

/** 'notRequested' means that the next saved reminder prompts. */
export type AlertPermission = NotificationPermission | 'notRequested';

export interface AlertService extends BackgroundService {
  getAlertPermission(): Promise<AlertPermission>;
  /** Prompts unless this phone has prompted before. Call it after saving a reminder; it never rejects. */
  requestPermissionOnce(): Promise<void>;
  /** Prompts while the system still can, and otherwise opens the system settings. */
  enableAlerts(): Promise<void>;
  /** Returns the next alert that `reminder` would have if it were saved. */
  previewAlert(recordId: string, reminder: Reminder): Promise<Alert | null>;
  /** Resolves after a run that started no earlier than the call. Waiting calls share one run, and none rejects. */
  reconcileNotifications(): Promise<void>;
}

export function createAlertService(context: ServiceContext, library: LibraryService): AlertService {
  const { database, events } = context;
  const { notifier, system } = context.adapters;
  const runLock = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let unsubscribeFromAppState: (() => void) | undefined;

  function enqueueRun(): Promise<void> {
    return (queuedRun ??= runLock.runExclusive(async () => {
      queuedRun = null;
      await reconcileNotifications(context, library).catch((error) => logError('Reconciling notifications', error));
    }));
  }

  function handleSettingChange({ key }: { key: string }): void {
    if (key === lockEnabledSetting.key || key === hasPromptedSetting.key) void enqueueRun();
  }

  async function getAlertPermission(): Promise<AlertPermission> {
    const permission = await notifier.getPermission();
    const isFirstPrompt = permission === 'undetermined' && !(await readSetting(database, hasPromptedSetting));
    return isFirstPrompt ? 'notRequested' : permission;
  }

  async function promptForPermission(): Promise<void> {
    await notifier.requestPermission();
    // The event of this write makes the screens and the scheduled notifications follow the answer.
    await saveSetting(context, hasPromptedSetting, true);
  }

  return {
    getAlertPermission,
    reconcileNotifications: enqueueRun,

    async requestPermissionOnce() {
      try {
        if ((await getAlertPermission()) === 'notRequested') await promptForPermission();
      } catch (error) {
        // The reminder is saved, and the alerts-off banner offers the prompt again.
        logError('Requesting notification permission', error);
      }
    },

    async enableAlerts() {
      if ((await notifier.getPermission()) === 'denied') await system.openSettings();
      else await promptForPermission();
    },

    async previewAlert(recordId, reminder) {
      return findNextAlert({ recordId, reminder }, await readAlertLog(context));
    },

    start() {
      events.on('recordsChanged', enqueueRun);
      events.on('settingChanged', handleSettingChange);
      unsubscribeFromAppState = system.subscribeToAppState((state) => {
        if (state === 'active') void enqueueRun();
      });
      void enqueueRun();
    },

    async stop() {
      events.off('recordsChanged', enqueueRun);
      events.off('settingChanged', handleSettingChange);
      unsubscribeFromAppState?.();
      await runLock.waitForUnlock();
    },
  };
}
