import { screen, waitFor } from '@testing-library/react-native';

import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { pressByLabel } from '../../support/screenActions';

async function renderSettings(isLockEnabled: boolean) {
  const library = await openTestLibrary();
  await library.services.lock.setEnabled(isLockEnabled, 'Setup');
  const app = await renderApp({ library, initialUrl: '/settings' });
  await screen.findByLabelText('App lock');
  return app;
}

function isSwitchChecked(): boolean {
  return screen.queryByRole('switch', { name: 'App lock', checked: true }) !== null;
}

test.each([
  [true, 'Turn on app lock'],
  [false, 'Turn off app lock'],
])('setting the lock to %s prompts, and changes the app switcher protection', async (isEnabled, promptMessage) => {
  const { fakes } = await renderSettings(!isEnabled);
  await pressByLabel('App lock');
  await waitFor(() => expect(fakes.authenticator.isAppSwitcherProtected).toBe(isEnabled));
  expect(isSwitchChecked()).toBe(isEnabled);
  expect(fakes.authenticator.promptMessages.at(-1)).toBe(promptMessage);
});

test.each([true, false])('a failed prompt leaves the lock set to %s', async (isEnabled) => {
  const { fakes } = await renderSettings(isEnabled);
  fakes.authenticator.result = 'failed';
  await pressByLabel('App lock');
  expect(await screen.findByText('Couldn’t confirm it’s you')).toBeOnTheScreen();
  expect(isSwitchChecked()).toBe(isEnabled);
});

test('a phone without a passcode gets an explanation, and the lock stays off', async () => {
  const { fakes } = await renderSettings(false);
  fakes.authenticator.isPasscodeSet = false;
  await pressByLabel('App lock');
  expect(await screen.findByText(/Set a passcode in your phone’s settings/)).toBeOnTheScreen();

  await pressByLabel('Close');
  await waitFor(() => expect(screen.queryByText('Set a passcode first')).not.toBeOnTheScreen());
  expect(isSwitchChecked()).toBe(false);
});
