import type { AuthenticationResult } from '@/device/Authenticator';

import { takeConsoleProblems } from '../../support/consoleProblems';
import { openTestLibrary, type TestLibraryOptions } from '../../support/openTestLibrary';
import { simulateAbsence } from '../../support/simulateAbsence';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

async function openWithLockEnabled(options?: TestLibraryOptions) {
  const library = await openTestLibrary(options);
  await library.services.lock.setEnabled(true, 'Enable');
  const { authenticator, system } = library.fakes;
  const getState = () => library.services.lock.store.getState();
  return { library, lock: library.services.lock, authenticator, system, getState };
}

/** Keeps the next prompt open, and returns the function that answers it. */
function deferPrompt(authenticator: { result: unknown }): (result: AuthenticationResult) => void {
  let answerPrompt: (result: AuthenticationResult) => void;
  authenticator.result = new Promise((resolve) => (answerPrompt = resolve));
  return (result) => answerPrompt(result);
}

describe('an absence', () => {
  test.each([
    [55_000, false],
    [MINUTE_MS, true],
  ])('of %i ms sets isLocked to %s', async (durationMs, isLocked) => {
    const { system, getState } = await openWithLockEnabled();
    simulateAbsence(system, durationMs);
    expect(getState().isLocked).toBe(isLocked);
  });

  test('does not lock while the lock is off', async () => {
    const { fakes, services } = await openTestLibrary();
    simulateAbsence(fakes.system, HOUR_MS);
    expect(services.lock.store.getState().isLocked).toBe(false);
  });

  test('is timed before the services have started', async () => {
    const { system, getState } = await openWithLockEnabled({ isStarted: false });
    simulateAbsence(system, MINUTE_MS);
    expect(getState().isLocked).toBe(true);
  });

  test('is not added to an earlier one', async () => {
    const { system, getState } = await openWithLockEnabled();
    simulateAbsence(system, 40_000);
    simulateAbsence(system, 40_000);
    expect(getState().isLocked).toBe(false);
  });

  test('is not restarted by passing through the inactive state', async () => {
    const { system, getState } = await openWithLockEnabled();
    system.setAppState('background');
    system.advanceTime(40_000);
    system.setAppState('inactive');
    simulateAbsence(system, 40_000);
    expect(getState().isLocked).toBe(true);
  });

  test('does not include time under a system dialog', async () => {
    const { system, getState } = await openWithLockEnabled();
    system.setAppState('inactive');
    system.advanceTime(HOUR_MS);
    system.setAppState('active');
    expect(getState().isLocked).toBe(false);
  });

  test.each([
    ['the clock is set back to the time of leaving', { awakeMs: HOUR_MS, wallMs: 0 }],
    ['the clock is set to the past', { awakeMs: 10_000, wallMs: -HOUR_MS }],
    ['sleep pauses the monotonic clock', { awakeMs: 1_000, wallMs: HOUR_MS }],
    ['the phone sleeps and the clock is then set to just after leaving', { awakeMs: 20_000, wallMs: 50_000 }],
  ])('locks when %s', async (_name, { awakeMs, wallMs }) => {
    const { system, getState } = await openWithLockEnabled();
    const leaveTime = system.getTime();
    system.setAppState('background');
    system.advanceTime(awakeMs);
    system.setTime(leaveTime + wallMs);
    system.setAppState('active');
    expect(getState().isLocked).toBe(true);
  });

  test('never reports an active, unlocked app between resuming and locking', async () => {
    const { lock, system } = await openWithLockEnabled();
    const exposures: boolean[] = [];
    lock.store.subscribe((state) => exposures.push(state.isAppActive && !state.isLocked));
    simulateAbsence(system, HOUR_MS);
    expect(exposures).toEqual([false, false]);
  });
});

describe('the prompt', () => {
  test.each(['before', 'after'])('does not relock when a slow passcode entry resolves %s resuming', async (order) => {
    const { lock, authenticator, system, getState } = await openWithLockEnabled();
    simulateAbsence(system, HOUR_MS);
    const answerPrompt = deferPrompt(authenticator);
    const unlocking = lock.unlock('Unlock');
    system.setAppState('background');
    system.advanceTime(2 * MINUTE_MS);
    if (order === 'after') system.setAppState('active');
    answerPrompt('succeeded');
    await unlocking;
    system.setAppState('active');
    expect(getState().isLocked).toBe(false);
  });

  test('starts a new absence when it succeeds and the app stays in the background', async () => {
    const { lock, system, getState } = await openWithLockEnabled();
    simulateAbsence(system, HOUR_MS);
    system.setAppState('background');
    await lock.unlock('Unlock');
    system.advanceTime(HOUR_MS);
    system.setAppState('active');
    expect(getState().isLocked).toBe(true);
  });

  test('does not suspend the timeout when the user leaves it unanswered', async () => {
    const { lock, authenticator, system, getState } = await openWithLockEnabled();
    const answerPrompt = deferPrompt(authenticator);
    const disabling = lock.setEnabled(false, 'Disable');
    simulateAbsence(system, HOUR_MS);
    answerPrompt('failed');
    await expect(disabling).rejects.toMatchObject({ code: 'authenticationFailed' });
    expect(getState()).toMatchObject({ isEnabled: true, isLocked: true });
  });

  test('opens once for concurrent requests', async () => {
    const { lock, authenticator, system } = await openWithLockEnabled();
    simulateAbsence(system, HOUR_MS);
    await Promise.all([lock.unlock('Unlock'), lock.unlock('Unlock')]);
    expect(authenticator.promptMessages).toEqual(['Enable', 'Unlock']);
  });

  test('counts as failed when the native call rejects', async () => {
    const { lock, authenticator, system, getState } = await openWithLockEnabled();
    simulateAbsence(system, HOUR_MS);
    jest.spyOn(authenticator, 'authenticate').mockRejectedValueOnce(new Error());
    await lock.unlock('Unlock');
    expect(getState()).toMatchObject({ isLocked: true, isAuthenticating: false, unlockFailure: 'failed' });
    expect(takeConsoleProblems()).toHaveLength(1);
  });

  test('cannot be skipped on a phone that has a passcode', async () => {
    const { lock, authenticator, system, getState } = await openWithLockEnabled();
    simulateAbsence(system, HOUR_MS);
    authenticator.result = 'failed';
    await lock.unlockWithoutPasscode('Unlock');
    expect(getState().isLocked).toBe(true);
  });
});

describe('the setting', () => {
  test('emits settingChanged', async () => {
    const { services } = await openTestLibrary();
    const keys: string[] = [];
    services.context.events.on('settingChanged', ({ key }) => keys.push(key));
    await services.lock.setEnabled(true, 'Enable');
    expect(keys).toContain('lockEnabled');
  });

  test('can be turned off after the passcode was removed', async () => {
    const { library, lock, authenticator, getState } = await openWithLockEnabled();
    authenticator.isPasscodeSet = false;
    await lock.setEnabled(false, 'Disable');
    await library.relaunch();
    expect(getState()).toMatchObject({ isEnabled: false, isLocked: false });
  });

  test('keeps its value when the write fails', async () => {
    const { library, lock, getState } = await openWithLockEnabled({ isStarted: false });
    jest.spyOn(library.services.context.database, 'run').mockRejectedValueOnce(new Error('Disk full.'));
    await expect(lock.setEnabled(false, 'Disable')).rejects.toThrow('Disk full.');
    expect(getState().isEnabled).toBe(true);
  });
});
