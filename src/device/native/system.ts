import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState as NativeAppState, type AppStateStatus, Linking } from 'react-native';

import { logError } from '@/utils/logError';

import type { AppState, HapticFeedback, System } from '../System';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  // Expo substitutes the value when it bundles the app.
  syncServerUrl: process.env.EXPO_PUBLIC_SYNC_SERVER_URL || null,
  createUuid: () => randomUUID(),
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),

  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ firstWeekday }] = getCalendars();
    return { languageTag, regionCode, firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY };
  },

  getAppState: () => toAppState(NativeAppState.currentState),

  subscribeToAppState(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => listener(toAppState(status)));
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  playHaptic(feedback) {
    HAPTIC_PLAYERS[feedback]().catch((error: unknown) => logError('playHaptic', error));
  },
};
