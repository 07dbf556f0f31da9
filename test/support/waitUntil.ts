import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Repeats `assertion` until it stops throwing, like Testing Library's waitFor, for tests without React. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = 15_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
