import { Mutex } from 'async-mutex';

import type { SyncClient } from '@/api/syncClient';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { updateUnsyncedStates } from '@/db/repositories/syncStateRepository';
import { logError } from '@/utils/logError';

import type { ServiceContext } from '../ServiceContext';
import { hasErrorCode } from '../ServiceError';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { restoreMissingFiles, type PartIndexer } from './restoreMissingFiles';
import { adoptSyncEpoch, readSession } from './syncAccount';
import { createSyncReporter } from './syncReporter';
import type { SyncFailure, SyncProgress, SyncRun } from './SyncRun';
import { lastSyncAtSetting, syncEnabledSetting } from './syncSettings';

export interface RunnerState {
  /** How the latest run ended. `skipped` means that sync was off, or the phone offline. */
  outcome: 'skipped' | 'succeeded' | 'failed' | 'unauthorized';
  isRunning: boolean;
  progress: SyncProgress | null;
  /** What ended the latest run early, or null. */
  error: unknown;
  failures: SyncFailure[];
}

interface RunOptions {
  /** Also tries the items that failed earlier and have not changed since. */
  retriesFailures?: boolean;
  /** Also looks for missing originals, as the first run after a launch or a sign-in does. */
  checksFiles?: boolean;
}

export interface SyncRunner {
  getState(): RunnerState;
  /** Resolves after a run that started later than this call. Runs never overlap, and waiting requests share one. */
  requestRun(options?: RunOptions): Promise<void>;
  /** Cancels the current and the waiting run, forgets their outcome, and calls `work` before any further run. */
  interrupt(work?: () => Promise<void>): Promise<void>;
}

const INITIAL_STATE: RunnerState = { outcome: 'skipped', isRunning: false, progress: null, error: null, failures: [] };

interface RunnerDependencies {
  getClient(): SyncClient;
  indexer: PartIndexer;
  onRunEnd(outcome: RunnerState['outcome']): void;
}

export function createSyncRunner(
  context: ServiceContext,
  { getClient, indexer, onRunEnd }: RunnerDependencies,
): SyncRunner {
  const { adapters, database } = context;
  const mutex = new Mutex();
  const reporter = createSyncReporter(context.events);
  let state = INITIAL_STATE;
  let controller = new AbortController();
  let waitingRun: Promise<void> | null = null;
  let isRetryDue = false;
  let isFileCheckDue = true;

  function reportProgress(progress: SyncProgress): void {
    state = { ...state, progress };
    reporter.reportStatusChange();
  }

  async function exchangeChanges(signal: AbortSignal, postponedFailures: SyncFailure[]): Promise<SyncFailure[]> {
    const run: SyncRun = {
      context,
      client: getClient(),
      session: { ...(await readSession(context)), signal },
      postponedFailures: new Map(postponedFailures.map((failure) => [failure.id, failure])),
      failures: new Map(),
      reportProgress,
      reportChanges: reporter.reportChanges,
    };
    await pullChanges(run);
    await pushChanges(run);
    if (isFileCheckDue) isFileCheckDue = !(await restoreMissingFiles(run, indexer));
    return [...run.failures.values()];
  }

  async function runSync(signal: AbortSignal): Promise<Partial<RunnerState>> {
    if (!(await readSetting(database, syncEnabledSetting)) || !(await adapters.network.isConnected())) return {};
    const postponedFailures = isRetryDue ? [] : state.failures;
    isRetryDue = false;
    state = { ...state, isRunning: true };
    reporter.flush();

    const failures = await exchangeChanges(signal, postponedFailures).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'syncEpochMismatch')) throw error;
      await adoptSyncEpoch(context, String(error.values.syncEpoch));
      return exchangeChanges(signal, []);
    });
    if (failures.length > 0) return { outcome: 'failed', failures };
    await writeSetting(database, lastSyncAtSetting, adapters.system.getTime());
    return { outcome: 'succeeded' };
  }

  /** Records stay pending when the run was cancelled or the connection was lost. */
  async function handleRunError(signal: AbortSignal, error: unknown): Promise<Partial<RunnerState>> {
    const isUnauthorized = hasErrorCode(error, 'syncUnauthorized');
    try {
      if (signal.aborted || !(await adapters.network.isConnected())) return {};
      if (isUnauthorized) await adapters.secrets.deleteSecret('syncToken');
      await updateUnsyncedStates(database, 'error');
    } catch (storageError) {
      logError('Storing a sync failure', storageError);
    }
    return { outcome: isUnauthorized ? 'unauthorized' : 'failed', error };
  }

  async function executeRun(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    waitingRun = null;
    const result = await runSync(signal).catch((error: unknown) => handleRunError(signal, error));
    state = { ...INITIAL_STATE, ...result };
    reporter.flush();
    if (!signal.aborted) onRunEnd(state.outcome);
  }

  return {
    getState: () => state,

    requestRun({ retriesFailures = false, checksFiles = false } = {}) {
      const { signal } = controller;
      isRetryDue ||= retriesFailures;
      isFileCheckDue ||= checksFiles;
      return (waitingRun ??= mutex.runExclusive(() => executeRun(signal)));
    },

    interrupt(work) {
      controller.abort();
      controller = new AbortController();
      waitingRun = null;
      return mutex.runExclusive(async () => {
        state = INITIAL_STATE;
        isFileCheckDue = true;
        await work?.();
      });
    },
  };
}
