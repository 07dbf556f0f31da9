const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 15 * 60_000;

interface RetryTimer {
  /** Schedules a retry unless one is scheduled. Each delay is about twice the previous one. */
  schedule(): void;
  /** Cancels the scheduled retry, and makes the next delay the shortest. */
  reset(): void;
}

/** Exponential backoff. The jitter keeps phones from returning all at once after an outage. */
export function createRetryTimer(retry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  return {
    schedule() {
      const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
      timer ??= setTimeout(() => {
        timer = undefined;
        retryCount += 1;
        retry();
      }, delayMs);
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      retryCount = 0;
    },
  };
}
