import type { System } from '@/device/System';

const LOCK_TIMEOUT_MS = 60_000;

/** Covers drift and network time corrections. */
const CLOCK_TOLERANCE_MS = 2_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export function readClocks(system: System): ClockReading {
  return { wallTime: system.getTime(), monotonicTime: system.getMonotonicTime() };
}

/**
 * Neither clock suffices: the wall clock can be set back, and the monotonic clock can pause while the phone sleeps.
 * When they disagree the duration is unknown, which counts as a timeout.
 */
export function hasAbsenceTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallDuration = end.wallTime - start.wallTime;
  const monotonicDuration = end.monotonicTime - start.monotonicTime;
  return (
    Math.max(wallDuration, monotonicDuration) >= LOCK_TIMEOUT_MS ||
    Math.abs(wallDuration - monotonicDuration) > CLOCK_TOLERANCE_MS
  );
}
