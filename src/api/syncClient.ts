import createClient from 'openapi-fetch';

import type { Network, TransferRequest } from '@/device/Network';
import type { PartContent } from '@/services/records/types';
import { ServiceError } from '@/services/ServiceError';

import type { operations, paths } from './schema';
import { createResponseError, parseResponse } from './syncErrors';
import { parseJson } from '@/utils/parseJson';
import {
  changeEventSchema,
  changePageSchema,
  pushResultSchema,
  signInResultSchema,
  type ChangeEvent,
  type ChangePage,
  type PushResult,
  type SignInResult,
  type SyncVersion,
} from './syncSchemas';
import { runWithTimeout } from './syncTimeout';

export interface SyncSession {
  token: string;
  syncEpoch: string;
  /** Cancels the requests of this session. */
  signal?: AbortSignal;
}

export interface PartTransfer {
  part: PartContent;
  fileUri: string;
  onProgress?(transferredBytes: number): void;
}

interface ChangeHandlers {
  onChange(event: ChangeEvent): void;
  onClose(isUnauthorized: boolean): void;
}

/** The sync server's API. Every failure rejects with a `ServiceError`. */
export interface SyncClient {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<SignInResult>;
  signOut(token: string, signal?: AbortSignal): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  listChanges(session: SyncSession, since: number, limit?: number): Promise<ChangePage>;
  pushRecord(session: SyncSession, version: SyncVersion): Promise<PushResult>;
  uploadPart(session: SyncSession, transfer: PartTransfer): Promise<void>;
  /** The caller verifies the file. Rejects with `syncFileNotFound` when the server does not hold the part. */
  downloadPart(session: SyncSession, transfer: PartTransfer): Promise<void>;
  /** Returns a function that closes the connection, after which no handler is called. */
  subscribeToChanges(token: string, handlers: ChangeHandlers): () => void;
}

const CLOSE_CODE_UNAUTHORIZED = 4401;

function getAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Returns the body of a successful response. */
async function sendRequest(
  parentSignal: AbortSignal | undefined,
  request: (signal: AbortSignal) => Promise<{ data?: unknown; error?: unknown; response: Response }>,
): Promise<unknown> {
  const result = await runWithTimeout(parentSignal, ({ signal }) => request(signal)).catch((cause: unknown) => {
    throw new ServiceError('syncUnreachable', {}, { cause });
  });
  if (!result.response.ok) throw createResponseError(result.response.status, result.error);
  return result.data;
}

export function createSyncClient(network: Network, serverUrl: string): SyncClient {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const api = createClient<paths>({ baseUrl, fetch: (request) => network.fetch(request) });

  function transferFile<Result>(
    session: SyncSession,
    { part, fileUri, onProgress }: PartTransfer,
    send: (request: TransferRequest, abort: () => void) => Promise<Result>,
  ): Promise<Result> {
    return runWithTimeout(session.signal, ({ signal, restartTimeout, abort }) => {
      const request: TransferRequest = {
        url: `${baseUrl}/sync/parts/${encodeURIComponent(part.id)}`,
        headers: { ...getAuthorizationHeader(session.token), 'X-Sync-Epoch': session.syncEpoch },
        fileUri,
        signal,
        onProgress(transferredBytes) {
          restartTimeout();
          onProgress?.(Math.min(transferredBytes, part.sizeBytes));
        },
      };
      return send(request, abort);
    }).catch((cause: unknown) => {
      throw new ServiceError('syncTransferFailed', { filename: part.filename }, { cause });
    });
  }

  return {
    async requestCode(email) {
      await sendRequest(undefined, (signal) => api.POST('/auth/codes', { body: { email }, signal }));
    },

    async signIn(email, code) {
      const body = await sendRequest(undefined, (signal) =>
        api.POST('/auth/session', { body: { email, code }, signal }),
      );
      return parseResponse(signInResultSchema, body);
    },

    async signOut(token, parentSignal) {
      const headers = getAuthorizationHeader(token);
      await sendRequest(parentSignal, (signal) => api.DELETE('/auth/session', { headers, signal }));
    },

    async deleteAccount(token) {
      const headers = getAuthorizationHeader(token);
      await sendRequest(undefined, (signal) => api.DELETE('/account', { headers, signal }));
    },

    async listChanges(session, since, limit) {
      const headers = getAuthorizationHeader(session.token);
      const params = { header: { 'X-Sync-Epoch': session.syncEpoch }, query: { since, limit } };
      const body = await sendRequest(session.signal, (signal) => api.GET('/sync/changes', { headers, params, signal }));
      return parseResponse(changePageSchema, body);
    },

    async pushRecord(session, version) {
      const headers = getAuthorizationHeader(session.token);
      const params = { header: { 'X-Sync-Epoch': session.syncEpoch } };
      const body = await sendRequest(session.signal, (signal) =>
        api.POST('/sync/records', { headers, params, body: version, signal }),
      );
      return parseResponse(pushResultSchema, body);
    },

    async uploadPart(session, transfer) {
      const { filename, sha256, sizeBytes } = transfer.part;
      const partHeaders = { 'X-Part-Sha256': sha256, 'X-Part-Size': String(sizeBytes) } satisfies Partial<
        Record<keyof operations['uploadPart']['parameters']['header'], string>
      >;
      const { status, body } = await transferFile(session, transfer, (request) =>
        network.uploadFile({ ...request, headers: { ...request.headers, ...partHeaders } }),
      );
      if (status !== 204) throw createResponseError(status, parseJson(body), { filename });
    },

    async downloadPart(session, transfer) {
      const { filename, sizeBytes } = transfer.part;
      const { status } = await transferFile(session, transfer, (request, abort) =>
        network.downloadFile({
          ...request,
          // Free space was checked for `sizeBytes` only.
          onProgress: (transferredBytes) =>
            transferredBytes > sizeBytes ? abort() : request.onProgress(transferredBytes),
        }),
      );
      if (status === 404) throw new ServiceError('syncFileNotFound', { filename });
      if (status !== 200) throw createResponseError(status, undefined);
    },

    subscribeToChanges(token, { onChange, onClose }) {
      const socket = network.openWebSocket(`${baseUrl.replace(/^http/i, 'ws')}/sync/events`);
      // The token travels in a message, because access logs record URLs.
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = (message) => {
        const event = changeEventSchema.safeParse(parseJson(String(message.data)));
        if (event.success) onChange(event.data);
        else socket.close();
      };
      socket.onclose = (event) => onClose(event.code === CLOSE_CODE_UNAUTHORIZED);
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
