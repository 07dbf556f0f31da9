export type AuthenticationResult = 'succeeded' | 'failed' | 'noPasscode';

export interface Authenticator {
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics, with the phone's passcode as fallback. A cancelled prompt is 'failed'. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /**
   * Hides the app's content in the app switcher. On Android this also blocks screenshots, and lasts until the
   * activity is recreated: call it whenever the root view mounts. On iOS it is a blur that fades in over 0.3 s.
   */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
