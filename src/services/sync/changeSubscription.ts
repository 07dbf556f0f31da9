import type { SyncClient } from '@/api/syncClient';
import type { ChangeEvent } from '@/api/syncSchemas';
import { readSetting } from '@/db/repositories/settingRepository';
import { logError } from '@/utils/logError';

import type { ServiceContext } from '../ServiceContext';
import { createRetryTimer } from './retryTimer';
import { readSession } from './syncAccount';
import { syncAccountSetting, syncCursorSetting } from './syncSettings';

/**
 * Keeps a WebSocket open and calls `requestSync` whenever the server has something that this phone lacks.
 * The server sends its state on each connection, so a disconnection misses nothing. Returns a function that ends it.
 */
export function subscribeToServerChanges(
  context: ServiceContext,
  client: SyncClient,
  requestSync: () => void,
): () => void {
  const retryTimer = createRetryTimer(() => void connect().catch(handleError));
  let closeSocket: (() => void) | undefined;
  let isEnded = false;

  function handleError(error: unknown): void {
    if (!isEnded) logError('Listening for server changes', error);
  }

  async function handleChange({ changeSequence, syncEpoch }: ChangeEvent): Promise<void> {
    retryTimer.reset();
    const [account, since] = await Promise.all([
      readSetting(context.database, syncAccountSetting),
      readSetting(context.database, syncCursorSetting),
    ]);
    if (!isEnded && (changeSequence > since || syncEpoch !== account?.syncEpoch)) requestSync();
  }

  async function connect(): Promise<void> {
    const { token } = await readSession(context);
    if (isEnded) return;
    closeSocket = client.subscribeToChanges(token, {
      onChange: (event) => void handleChange(event).catch(handleError),
      onClose(isUnauthorized) {
        // The sync meets the same 401, and pauses.
        if (isUnauthorized) requestSync();
        retryTimer.schedule();
      },
    });
  }

  connect().catch(handleError);
  return () => {
    isEnded = true;
    retryTimer.reset();
    closeSocket?.();
  };
}
