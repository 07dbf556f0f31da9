export type AuthenticationResult = 'succeeded' | 'failed' | 'noPasscode';

export interface Authenticator {
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics, with the phone's passcode as fallback. A cancelled prompt is 'failed'. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
