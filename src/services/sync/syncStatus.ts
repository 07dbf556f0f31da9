import { readSetting } from '@/db/repositories/settingRepository';
import { countUnsyncedRecords } from '@/db/repositories/syncStateRepository';

import type { ServiceContext } from '../ServiceContext';
import type { RunnerState } from './syncRunner';
import { lastSyncAtSetting, syncAccountSetting, syncEnabledSetting } from './syncSettings';

export type SyncPhase = 'off' | 'upToDate' | 'syncing' | 'offline' | 'error' | 'signInRequired';

export interface SyncStatus extends Pick<RunnerState, 'progress' | 'error' | 'failures'> {
  phase: SyncPhase;
  /** The current account's address, or while sync is off the previous one's. */
  email: string | null;
  /** When a sync last left nothing behind. */
  lastSyncAt: number | null;
  /** Saves and deletions that the server does not have yet. */
  unsyncedCount: number;
}

function getPhase({ outcome, isRunning }: RunnerState, isConnected: boolean, unsyncedCount: number): SyncPhase {
  if (outcome === 'unauthorized') return 'signInRequired';
  if (!isConnected) return 'offline';
  if (isRunning) return 'syncing';
  if (outcome === 'failed') return 'error';
  return outcome === 'succeeded' && unsyncedCount === 0 ? 'upToDate' : 'syncing';
}

export async function readSyncStatus({ adapters, database }: ServiceContext, state: RunnerState): Promise<SyncStatus> {
  const [isEnabled, account, lastSyncAt, isConnected] = await Promise.all([
    readSetting(database, syncEnabledSetting),
    readSetting(database, syncAccountSetting),
    readSetting(database, lastSyncAtSetting),
    adapters.network.isConnected(),
  ]);
  const unsyncedCount = isEnabled ? await countUnsyncedRecords(database) : 0;
  return {
    phase: isEnabled ? getPhase(state, isConnected, unsyncedCount) : 'off',
    email: account?.email ?? null,
    lastSyncAt,
    unsyncedCount,
    progress: state.progress,
    error: state.error,
    failures: state.failures,
  };
}
