import { createStore, type StoreApi } from 'zustand/vanilla';

import { readSetting } from '@/db/repositories/settingRepository';
import type { AuthenticationResult } from '@/device/Authenticator';
import type { AppState } from '@/device/System';
import { logError } from '@/utils/logError';

import type { BackgroundService, ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { saveSetting } from '../settings/saveSetting';
import { hasAbsenceTimedOut, readClocks, type ClockReading } from './absence';
import { lockEnabledSetting } from './lockSettings';

export interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** Changes in the same update as `isLocked`, so that no render lies between resuming and locking. */
  isAppActive: boolean;
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean;
  isAuthenticating: boolean;
  /** True when no prompt has opened since the user launched the app or returned to it. */
  isPromptDue: boolean;
  unlockFailure: Exclude<AuthenticationResult, 'succeeded'> | null;
}

export interface LockService extends BackgroundService {
  store: Pick<StoreApi<LockState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Opens the prompt, unless one is open. The outcome is in `store`. */
  unlock(promptMessage: string): Promise<void>;
  /** Unlocks a phone that has no passcode, and prompts on one that has. The lock stays enabled. */
  unlockWithoutPasscode(promptMessage: string): Promise<void>;
  /** Rejects with `authenticationFailed`, or with `passcodeRequired` when enabling on a phone without a passcode. */
  setEnabled(isEnabled: boolean, promptMessage: string): Promise<void>;
}

/** Resolves with the stored setting applied, so that the first render knows whether the app is locked. */
export async function createLockService(context: ServiceContext): Promise<LockService> {
  const { authenticator, system } = context.adapters;
  const isEnabledAtLaunch = await readSetting(context.database, lockEnabledSetting);
  const store = createStore<LockState>(() => ({
    isEnabled: isEnabledAtLaunch,
    isLocked: isEnabledAtLaunch,
    isAppActive: system.getAppState() === 'active',
    hasBeenUnlocked: !isEnabledAtLaunch,
    isAuthenticating: false,
    isPromptDue: true,
    unlockFailure: null,
  }));
  let absenceStart: ClockReading | null = null;

  function handleAppState(appState: AppState): void {
    const { isEnabled, isLocked, isAuthenticating } = store.getState();
    const hasTimedOut = isEnabled && absenceStart !== null && hasAbsenceTimedOut(absenceStart, readClocks(system));
    if (appState === 'background') absenceStart ??= readClocks(system);
    if (appState === 'active') absenceStart = null;
    // Android's passcode prompt sends the app to the background. Prompting again on that return would loop.
    const hasUserLeft = appState === 'background' && !isAuthenticating;
    store.setState({
      isAppActive: appState === 'active',
      isLocked: isLocked || hasTimedOut,
      ...(hasUserLeft && { isPromptDue: true, unlockFailure: null }),
    });
  }

  function clearLock(): void {
    // The result can arrive before the app is active again. Time spent in the prompt is not an absence.
    absenceStart = system.getAppState() === 'background' ? readClocks(system) : null;
    store.setState({ isLocked: false, hasBeenUnlocked: true, unlockFailure: null });
  }

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    store.setState({ isAuthenticating: true, isPromptDue: false, unlockFailure: null });
    const result = await authenticator.authenticate(promptMessage).catch((error: unknown) => {
      logError('Authenticating', error);
      return 'failed' as const;
    });
    if (result === 'succeeded') clearLock();
    store.setState({ isAuthenticating: false });
    return result;
  }

  async function unlock(promptMessage: string): Promise<void> {
    if (store.getState().isAuthenticating) return;
    const result = await authenticate(promptMessage);
    if (result !== 'succeeded') store.setState({ unlockFailure: result });
  }

  // Not in `start`, which follows the start-up cleanup: the user can leave before that has finished.
  const unsubscribe = system.subscribeToAppState(handleAppState);

  return {
    store,
    unlock,
    start() {},
    stop: async () => unsubscribe(),

    async unlockWithoutPasscode(promptMessage) {
      if (await authenticator.hasPasscode()) await unlock(promptMessage);
      else clearLock();
    },

    async setEnabled(isEnabled, promptMessage) {
      if (store.getState().isAuthenticating) return;
      const result = await authenticate(promptMessage);
      if (result === 'failed') throw new ServiceError('authenticationFailed');
      if (result === 'noPasscode' && isEnabled) throw new ServiceError('passcodeRequired');
      await saveSetting(context, lockEnabledSetting, isEnabled);
      store.setState({ isEnabled });
    },
  };
}
