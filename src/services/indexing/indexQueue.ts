import { logError } from '@/utils/logError';

import type { BackgroundService, ServiceContext } from '../ServiceContext';
import { startNextAttempt } from './jobTransitions';
import type { PageReader } from './pageReader';
import { runAttempt } from './runAttempt';

/** Every `indexChanged` makes the visible screens query again. */
const NOTIFICATION_INTERVAL_MS = 1000;
const STORAGE_RETRY_DELAY_MS = 60_000;

export interface IndexQueue extends BackgroundService {
  /** Processes the stored jobs, unless that is under way or the queue is stopped. */
  wake(): void;
  waitUntilIdle(): Promise<void>;
}

/** Works through the `index_job` table one page at a time, choosing the job again after each page. */
export function createIndexQueue(context: ServiceContext, pageReader: PageReader): IndexQueue {
  const { adapters, database, events } = context;
  let isStarted = false;
  let hasNewWork = false;
  let activeRun: Promise<void> | null = null;
  let notificationTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromAppState: (() => void) | undefined;

  function flushNotification(): void {
    if (notificationTimer === undefined) return;
    clearTimeout(notificationTimer);
    notificationTimer = undefined;
    events.emit('indexChanged');
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(wake, STORAGE_RETRY_DELAY_MS);
  }

  async function processJobs(): Promise<void> {
    while (isStarted) {
      const attempt = await database.runTransaction(startNextAttempt);
      if (attempt === 'queueEmpty') return;
      const outcome = attempt === 'pageSkipped' ? attempt : await runAttempt(context, pageReader, attempt);
      notificationTimer ??= setTimeout(flushNotification, NOTIFICATION_INTERVAL_MS);
      if (outcome === 'diskFull') return scheduleRetry();
    }
  }

  async function runUntilIdle(): Promise<void> {
    while (hasNewWork) {
      hasNewWork = false;
      clearTimeout(retryTimer);
      await processJobs().catch((error) => {
        logError('Indexing', error);
        scheduleRetry();
      });
    }
    activeRun = null;
    flushNotification();
  }

  function wake(): void {
    if (!isStarted) return;
    hasNewWork = true;
    activeRun ??= runUntilIdle();
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeRun) await activeRun;
  }

  return {
    wake,
    waitUntilIdle,

    start() {
      isStarted = true;
      events.on('recordsChanged', wake);
      unsubscribeFromAppState = adapters.system.subscribeToAppState((state) => state === 'active' && wake());
      wake();
    },

    async stop() {
      isStarted = false;
      events.off('recordsChanged', wake);
      unsubscribeFromAppState?.();
      await waitUntilIdle();
      clearTimeout(retryTimer);
    },
  };
}
