import type { SyncClient } from '@/api/syncClient';

import type { ServiceContext, ServiceEvents } from '../ServiceContext';
import { subscribeToServerChanges } from './changeSubscription';
import { createRetryTimer } from './retryTimer';
import type { RunnerState, SyncRunner } from './syncRunner';

export interface SyncScheduler {
  handleRunEnd(outcome: RunnerState['outcome']): void;
  stop(): void;
}

/** Syncs now, and then after a local change, a server change, a reconnection, a return to the app or a backoff. */
export function startSyncScheduler(
  context: ServiceContext,
  runner: SyncRunner,
  getClient: () => SyncClient,
): SyncScheduler {
  const { network, system } = context.adapters;
  const requestSync = () => void runner.requestRun();
  const retrySync = () => void runner.requestRun({ retriesFailures: true });
  const retryTimer = createRetryTimer(retrySync);
  let wasConnected: boolean | undefined;
  let unsubscribeFromServer: (() => void) | undefined;

  function disconnect(): void {
    unsubscribeFromServer?.();
    unsubscribeFromServer = undefined;
  }

  /** A socket may not survive a disconnection or a suspension, and the cause of a backoff may be gone. */
  function restart(): void {
    disconnect();
    retryTimer.reset();
    retrySync();
  }

  function handleRecordsChanged({ source }: ServiceEvents['recordsChanged']): void {
    if (source === 'local') requestSync();
  }

  context.events.on('recordsChanged', handleRecordsChanged);
  const unsubscribeFromConnection = network.subscribeToConnection((isConnected) => {
    // Android also reports each change in a network's capabilities, which must not end the backoff.
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    context.events.emit('syncStatusChanged');
    restart();
  });
  const unsubscribeFromAppState = system.subscribeToAppState((appState) => {
    if (appState === 'active') restart();
    if (appState === 'background') disconnect();
  });
  requestSync();

  return {
    handleRunEnd(outcome) {
      if (outcome === 'failed') retryTimer.schedule();
      else retryTimer.reset();
      // With `error` set, the server did not answer; the retry finds out when it does.
      const isServerAnswering = outcome !== 'skipped' && runner.getState().error === null;
      if (!isServerAnswering || system.getAppState() === 'background') disconnect();
      else unsubscribeFromServer ??= subscribeToServerChanges(context, getClient(), requestSync);
    },

    stop() {
      context.events.off('recordsChanged', handleRecordsChanged);
      unsubscribeFromConnection();
      unsubscribeFromAppState();
      disconnect();
      retryTimer.reset();
    },
  };
}
