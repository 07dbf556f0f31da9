import type { AppState, HapticFeedback, Locale, System } from '@/device/System';

import { createListeners } from './createListeners';

export interface FakeSystem extends System {
  locale: Locale;
  haptics: HapticFeedback[];
  settingsOpenCount: number;
  /** Sets the user's clock, which keeps running unless `isFrozen`. The monotonic clock is unaffected. */
  setTime(time: Date | number, options?: { isFrozen: boolean }): void;
  /** Lets time pass on both clocks, without firing timers. */
  advanceTime(milliseconds: number): void;
  setAppState(state: AppState): void;
}

export function createFakeSystem({
  createUuid,
  syncServerUrl,
}: Pick<System, 'createUuid' | 'syncServerUrl'>): FakeSystem {
  const appStateListeners = createListeners<AppState>();
  let appState: AppState = 'active';
  let isClockFrozen = false;
  let clockOffset = 0;
  let monotonicOffset = 0;

  const getBaseTime = () => (isClockFrozen ? 0 : Date.now());

  const system: FakeSystem = {
    appVersion: '1.0.0',
    syncServerUrl,
    locale: { languageTag: 'en-US', regionCode: 'US', firstWeekday: 0 },
    haptics: [],
    settingsOpenCount: 0,
    createUuid: () => createUuid(),
    getTime: () => getBaseTime() + clockOffset,
    getMonotonicTime: () => performance.now() + monotonicOffset,
    getLocale: () => system.locale,
    getAppState: () => appState,
    subscribeToAppState: appStateListeners.subscribe,
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    playHaptic: (feedback) => void system.haptics.push(feedback),
    setTime(time, options) {
      isClockFrozen = options?.isFrozen ?? false;
      clockOffset = Number(time) - getBaseTime();
    },
    advanceTime(milliseconds) {
      clockOffset += milliseconds;
      monotonicOffset += milliseconds;
    },
    setAppState(state) {
      appState = state;
      appStateListeners.emit(state);
    },
  };
  return system;
}
