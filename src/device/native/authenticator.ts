import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authenticator } from '../Authenticator';

const MAX_BLUR_INTENSITY = 1;

async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const authenticator: Authenticator = {
  hasPasscode,

  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'succeeded';
    // `not_enrolled` also reports missing biometrics on a phone that has a passcode, so no error code decides alone.
    const mayLackPasscode = result.error === 'passcode_not_set' || result.error === 'not_enrolled';
    return mayLackPasscode && !(await hasPasscode()) ? 'noPasscode' : 'failed';
  },

  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'android') {
      // The library ignores a repeated request, although a recreated activity has lost FLAG_SECURE.
      await ScreenCapture.allowScreenCaptureAsync();
      if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
    } else if (isEnabled) {
      await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    } else {
      await ScreenCapture.disableAppSwitcherProtectionAsync();
    }
  },
};
