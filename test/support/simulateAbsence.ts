import type { FakeSystem } from '../fakes/createFakeSystem';

/** Sends the app to the background, lets `durationMs` pass on both clocks, and resumes it. */
export function simulateAbsence(system: FakeSystem, durationMs: number): void {
  system.setAppState('background');
  system.advanceTime(durationMs);
  system.setAppState('active');
}
