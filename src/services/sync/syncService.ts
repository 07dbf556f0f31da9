import { createSyncClient, type SyncClient } from '@/api/syncClient';
import { emailFormSchema } from '@/forms/signInForm';
import { isSecureUrl } from '@/utils/isSecureUrl';

import type { BackgroundService, ServiceContext } from '../ServiceContext';
import { hasErrorCode, ServiceError } from '../ServiceError';
import type { PartIndexer } from './restoreMissingFiles';
import { assertSameAccount, disableSync, enableSync, readSession } from './syncAccount';
import { createSyncRunner } from './syncRunner';
import { startSyncScheduler, type SyncScheduler } from './syncScheduler';
import { readSyncStatus, type SyncStatus } from './syncStatus';

export interface SignInRequest {
  email: string;
  code: string;
  /** The user has agreed to upload this library to an account other than its previous one. */
  allowsAccountChange?: boolean;
}

export interface SyncService extends BackgroundService {
  /** False when the build has no server address, or a public one without TLS. */
  isAvailable: boolean;
  getStatus(): Promise<SyncStatus>;
  /** Mails a sign-in code. */
  requestCode(email: string): Promise<void>;
  /** Turns sync on. Rejects with `syncAccountDiffers` before it uses the code, unless `allowsAccountChange`. */
  signIn(request: SignInRequest): Promise<void>;
  /** Turns sync off, also when offline, and keeps every record. */
  signOut(): Promise<void>;
  /** Deletes the account and all that the server stores for it, then turns sync off. Keeps every local record. */
  deleteCloudData(): Promise<void>;
  /** Runs a sync without waiting for a backoff. It never rejects: `getStatus` has the outcome. */
  syncNow(options?: { checksFiles: boolean }): Promise<void>;
}

export function createSyncService(context: ServiceContext, { indexing }: { indexing: PartIndexer }): SyncService {
  const { network, secrets, system } = context.adapters;
  const serverUrl = system.syncServerUrl ?? '';
  const client = isSecureUrl(serverUrl) ? createSyncClient(network, serverUrl) : null;
  const lifetime = new AbortController();
  let scheduler: SyncScheduler | undefined;

  function getClient(): SyncClient {
    if (!client) throw new ServiceError('syncUnavailable');
    return client;
  }

  async function getConnectedClient(): Promise<SyncClient> {
    if (!(await network.isConnected())) throw new ServiceError('syncOffline');
    return getClient();
  }

  const runner = createSyncRunner(context, {
    getClient,
    indexer: indexing,
    onRunEnd: (outcome) => scheduler?.handleRunEnd(outcome),
  });

  /** Runs `work` while no sync uses the account. */
  async function changeAccount(work: () => Promise<void>): Promise<void> {
    scheduler?.stop();
    try {
      await runner.interrupt(work);
    } finally {
      // An overlapping change may have started a scheduler meanwhile.
      scheduler?.stop();
      scheduler &&= startSyncScheduler(context, runner, getClient);
      context.events.emit('syncStatusChanged');
    }
  }

  function normalizeEmail(email: string): string {
    const form = emailFormSchema.safeParse({ email });
    if (!form.success) throw new ServiceError('syncEmailInvalid');
    return form.data.email;
  }

  return {
    isAvailable: client !== null,
    getStatus: () => readSyncStatus(context, runner.getState()),
    syncNow: (options) => runner.requestRun({ ...options, retriesFailures: true }),

    async requestCode(email) {
      const connectedClient = await getConnectedClient();
      await connectedClient.requestCode(normalizeEmail(email)).catch((error: unknown) => {
        throw hasErrorCode(error, 'syncRequestRefused') ? new ServiceError('syncEmailInvalid') : error;
      });
    },

    async signIn({ email, code, allowsAccountChange }) {
      if (!allowsAccountChange) await assertSameAccount(context, normalizeEmail(email));
      const result = await (await getConnectedClient()).signIn(normalizeEmail(email), code);
      await changeAccount(() => enableSync(context, result));
    },

    async signOut() {
      const token = await secrets.getSecret('syncToken');
      await changeAccount(() => disableSync(context, { isCloudDataDeleted: false }));
      // Signing out does not depend on the server. If revocation fails, no copy of the token is left to use.
      if (token) await Promise.allSettled([client?.signOut(token, lifetime.signal)]);
    },

    async deleteCloudData() {
      const connectedClient = await getConnectedClient();
      await changeAccount(async () => {
        await connectedClient.deleteAccount((await readSession(context)).token);
        await disableSync(context, { isCloudDataDeleted: true });
      });
    },

    start() {
      scheduler = startSyncScheduler(context, runner, getClient);
    },

    async stop() {
      scheduler?.stop();
      scheduler = undefined;
      lifetime.abort();
      await runner.interrupt();
    },
  };
}
