export type AppState = 'active' | 'inactive' | 'background';
export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Locale {
  /** BCP 47, such as `de-CH`. */
  languageTag: string;
  regionCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface System {
  appVersion: string;
  /** The sync server's base URL, or null when the build has none. */
  syncServerUrl: string | null;
  createUuid(): string;
  /** Milliseconds since the epoch, on the clock that the user can set. */
  getTime(): number;
  /** Milliseconds on a clock that the user cannot set. It may pause while the phone sleeps. */
  getMonotonicTime(): number;
  getLocale(): Locale;
  getAppState(): AppState;
  /** Returns a function that unsubscribes. */
  subscribeToAppState(listener: (state: AppState) => void): () => void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
}
