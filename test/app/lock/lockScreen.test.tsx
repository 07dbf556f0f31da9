import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { showToast } from '@/components/common';

import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';
import { simulateAbsence } from '../../support/simulateAbsence';
import { createJpeg } from '../../support/testFiles';

const TWO_MINUTES_MS = 120_000;
const WITH_HIDDEN = { includeHiddenElements: true };

/** Returns a library with one record and the lock on, whose prompts fail. */
async function openLockedLibrary() {
  const library = await openTestLibrary();
  const record = await library.saveRecord({ title: 'Passport', note: 'In the safe' });
  await library.services.lock.setEnabled(true, 'Enable');
  Object.assign(library.fakes.authenticator, { result: 'failed', promptMessages: [] });
  return { library, record };
}

async function unlockApp({ fakes }: RenderedApp): Promise<void> {
  const retryButton = await screen.findByLabelText('Retry');
  fakes.authenticator.result = 'succeeded';
  fireEvent.press(retryButton);
  await waitFor(() => expect(screen.queryByText('Sheaf is locked')).not.toBeOnTheScreen());
  fakes.authenticator.result = 'failed';
}

async function renderUnlockedApp(): Promise<RenderedApp> {
  const app = await renderApp(await openLockedLibrary());
  await unlockApp(app);
  await screen.findByText('Passport');
  return app;
}

async function relockApp({ fakes }: RenderedApp): Promise<void> {
  simulateAbsence(fakes.system, TWO_MINUTES_MS);
  await screen.findByLabelText('Retry');
}

describe('at launch', () => {
  test('nothing is mounted behind the lock until Retry succeeds', async () => {
    const app = await renderApp(await openLockedLibrary());
    expect(await screen.findByText('Couldn’t confirm it’s you')).toBeOnTheScreen();
    expect(screen.queryByText(/Library|Passport/, WITH_HIDDEN)).not.toBeOnTheScreen();
    await waitFor(() => expect(app.fakes.system.haptics).toEqual(['error']));

    await unlockApp(app);
    expect(await screen.findByText('Passport')).toBeOnTheScreen();
  });

  test('a successful prompt opens Library without a tap', async () => {
    const { library } = await openLockedLibrary();
    library.fakes.authenticator.result = 'succeeded';
    await renderApp({ library });
    expect(await screen.findByText('Passport')).toBeOnTheScreen();
    expect(library.fakes.authenticator.promptMessages).toEqual(['Unlock Sheaf']);
  });

  test('cancelling the prompt and relaunching leaves the app locked', async () => {
    const app = await renderApp(await openLockedLibrary());
    await screen.findByLabelText('Retry');
    await app.relaunch();
    expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('Passport', WITH_HIDDEN)).not.toBeOnTheScreen();
  });

  test('a deep link waits behind the lock and arrives after unlocking', async () => {
    const { library, record } = await openLockedLibrary();
    const app = await renderApp({ library, initialUrl: `/record/${record.id}` });
    await screen.findByLabelText('Retry');
    expect(screen.queryByText('In the safe', WITH_HIDDEN)).not.toBeOnTheScreen();

    await unlockApp(app);
    expect(await screen.findByText('In the safe')).toBeOnTheScreen();
  });

  test('a link that is opened on the lock screen arrives after unlocking', async () => {
    const { library, record } = await openLockedLibrary();
    const app = await renderApp({ library });
    await screen.findByLabelText('Retry');
    router.navigate(`/record/${record.id}`);
    await unlockApp(app);
    expect(await screen.findByText('In the safe')).toBeOnTheScreen();
  });

  test('a notification tap waits behind the lock and opens its record after unlocking', async () => {
    const { library, record } = await openLockedLibrary();
    const app = await renderApp({ library });
    await screen.findByLabelText('Retry');
    app.fakes.notifier.tapNotification(record.id);
    expect(screen.queryByText('In the safe', WITH_HIDDEN)).not.toBeOnTheScreen();

    await unlockApp(app);
    expect(await screen.findByText('In the safe')).toBeOnTheScreen();
  });

  test('the app switcher is protected again', async () => {
    const { fakes } = await renderApp(await openLockedLibrary());
    await waitFor(() => expect(fakes.authenticator.isAppSwitcherProtected).toBe(true));
  });

  test('a phone without a passcode gets an explanation and lets its owner in', async () => {
    const { library } = await openLockedLibrary();
    library.fakes.authenticator.isPasscodeSet = false;
    const app = await renderApp({ library });
    expect(await screen.findByText(/no longer has a passcode/)).toBeOnTheScreen();

    await pressByText('Open Sheaf');
    expect(await screen.findByText('Passport')).toBeOnTheScreen();
    expect(app.services.lock.store.getState().isEnabled).toBe(true);
  });
});

describe('on resume', () => {
  test('acceptance check 9: after 2 minutes in the background the lock screen precedes any content', async () => {
    const app = await renderUnlockedApp();
    app.fakes.system.setAppState('background');
    await waitFor(() => expect(screen.queryByText('Passport')).not.toBeOnTheScreen());
    app.fakes.system.advanceTime(TWO_MINUTES_MS);
    app.fakes.system.setAppState('active');

    await waitFor(() => expect(screen.getByText(/Passport|Sheaf is locked/)).toHaveTextContent('Sheaf is locked'));
    expect(screen.getByText('Passport', WITH_HIDDEN)).not.toBeVisible();
  });

  test('content is covered while the app is inactive, and returns without a prompt', async () => {
    const { fakes } = await renderUnlockedApp();
    const promptCount = fakes.authenticator.promptMessages.length;
    fakes.system.setAppState('inactive');
    await waitFor(() => expect(screen.getByText('Passport', WITH_HIDDEN)).not.toBeVisible());

    fakes.system.setAppState('active');
    expect(await screen.findByText('Passport')).toBeVisible();
    expect(fakes.authenticator.promptMessages).toHaveLength(promptCount);
  });

  test('a draft survives a long visit to the camera', async () => {
    const app = await renderUnlockedApp();
    const photo = await createJpeg('Receipt');
    let returnFromCamera = () => {};
    app.fakes.picker.enqueueResult(new Promise((resolve) => (returnFromCamera = () => resolve([photo]))));
    await pressByLabel('Add a record');
    await enterText('Title', 'Washer receipt');
    await pressByText('Camera');
    await relockApp(app);
    returnFromCamera();

    await unlockApp(app);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Washer receipt');
    expect(await screen.findByLabelText(/^Part 1 of 1/)).toBeOnTheScreen();
  });

  test('an open sheet is hidden and ignores touches', async () => {
    const app = await renderUnlockedApp();
    router.navigate('/settings');
    await pressByText('Document language');
    await screen.findByText('Korean');
    await relockApp(app);
    expect(screen.getByText('Korean', WITH_HIDDEN)).not.toBeVisible();
    fireEvent.press(screen.getByText('Korean', WITH_HIDDEN));

    await unlockApp(app);
    expect(await app.services.indexing.getScript()).toBe('latin');
  });

  test('a toast is neither shown nor spoken', async () => {
    await relockApp(await renderUnlockedApp());
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    showToast('Passport saved');
    expect(await screen.findByText('Passport saved', WITH_HIDDEN)).not.toBeVisible();
    expect(announce).not.toHaveBeenCalledWith('Passport saved');
  });

  test('the keyboard closes', async () => {
    const app = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await relockApp(app);
    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  });

  test('Android back leaves the app instead of navigating behind the lock', async () => {
    const app = await renderUnlockedApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await relockApp(app);

    const handleBack = addListener.mock.lastCall?.[1] as () => boolean;
    expect(handleBack()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('after a cancelled prompt', () => {
  test('the prompt’s own return from the background opens no second prompt', async () => {
    const { library } = await openLockedLibrary();
    const { authenticator, system } = library.fakes;
    const authenticate = jest.spyOn(authenticator, 'authenticate').mockImplementation(async () => {
      system.setAppState('background');
      return 'failed';
    });
    await renderApp({ library });
    await screen.findByLabelText('Retry');
    system.setAppState('active');

    await pressByLabel('Retry');
    await screen.findByLabelText('Retry');
    expect(authenticate).toHaveBeenCalledTimes(2);
  });

  test('leaving and returning prompts again', async () => {
    const { fakes } = await renderApp(await openLockedLibrary());
    await screen.findByLabelText('Retry');
    fakes.authenticator.result = 'succeeded';
    simulateAbsence(fakes.system, 1_000);
    expect(await screen.findByText('Passport')).toBeOnTheScreen();
  });
});
