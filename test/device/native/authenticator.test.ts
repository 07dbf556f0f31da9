import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { authenticator } from '@/device/native/authenticator';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-screen-capture', () => ({ allowScreenCaptureAsync: jest.fn(), preventScreenCaptureAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  { error: 'passcode_not_set', level: 'NONE', expected: 'noPasscode' },
  { error: 'not_enrolled', level: 'NONE', expected: 'noPasscode' },
  { error: 'not_enrolled', level: 'SECRET', expected: 'failed' },
  { error: 'user_cancel', level: 'SECRET', expected: 'failed' },
  { error: 'system_cancel', level: 'NONE', expected: 'failed' },
] as const)('reports $error at security level $level as $expected', async ({ error, level, expected }) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await authenticator.authenticate('Unlock Sheaf')).toBe(expected);
});

it("resets the library's Android state before it blocks capture, so that a recreated activity is protected", async () => {
  const calls: string[] = [];
  jest.mocked(allowScreenCaptureAsync).mockImplementation(async () => void calls.push('allow'));
  jest.mocked(preventScreenCaptureAsync).mockImplementation(async () => void calls.push('prevent'));

  await authenticator.setAppSwitcherProtection(true);

  expect(calls).toEqual(['allow', 'prevent']);
});
