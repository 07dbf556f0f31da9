import type { AuthenticationResult, Authenticator } from '@/device/Authenticator';

export interface FakeAuthenticator extends Authenticator {
  isPasscodeSet: boolean;
  /** The answer to every prompt. A pending promise keeps the prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult>;
  promptMessages: string[];
  isAppSwitcherProtected: boolean;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    isPasscodeSet: true,
    result: 'succeeded',
    promptMessages: [],
    isAppSwitcherProtected: false,
    hasPasscode: async () => authenticator.isPasscodeSet,
    async authenticate(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      return authenticator.isPasscodeSet ? authenticator.result : 'noPasscode';
    },
    async setAppSwitcherProtection(isEnabled) {
      authenticator.isAppSwitcherProtected = isEnabled;
    },
  };
  return authenticator;
}
