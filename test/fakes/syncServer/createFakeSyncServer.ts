import { randomInt, randomUUID } from 'node:crypto';

import type { ChangeEvent, SignInResult, SyncVersion } from '@/api/syncSchemas';

import { createListeners } from '../createListeners';
import {
  createErrorResponse,
  listChanges,
  pushVersion,
  readPart,
  storePart,
  type FakeAccount,
  type FakeResponse,
} from './fakeAccount';

export interface FakeRequest {
  method: string;
  url: URL;
  headers: Headers;
  /** The file of an upload, otherwise the JSON text. */
  body: Uint8Array | string;
}

export interface FakeServerState {
  accountsByEmail: Map<string, FakeAccount>;
  accountsByToken: Map<string, FakeAccount>;
}

/** The sync server in memory. test/api/syncContract.test.ts holds it to the behavior of the real one. */
export interface FakeSyncServer {
  url: string;
  pageSize: number;
  quotaBytes: number;
  handleRequest(request: FakeRequest): FakeResponse;
  /** Calls `listener` with the account's state, now and after each change, or with null once `token` is invalid. */
  subscribe(token: string, listener: (event: ChangeEvent | null) => void): () => void;
  /** Returns the code that was last mailed to `email`. */
  readCode(email: string): Promise<string>;
  getAccount(email: string): FakeAccount;
  getVersions(email: string): SyncVersion[];
  revokeTokens(): void;
  createBackup(): Promise<FakeServerState>;
  /** Also replaces the epochs, as an operator does after a restore. */
  restoreBackup(backup: FakeServerState): Promise<void>;
}

function copyState({ accountsByEmail, accountsByToken }: FakeServerState): FakeServerState {
  const copies = new Map<string, FakeAccount>();
  for (const [email, account] of accountsByEmail) {
    copies.set(email, { ...account, records: new Map(account.records), parts: new Map(account.parts) });
  }
  const sessions = [...accountsByToken].map(([token, { email }]) => [token, copies.get(email)!] as const);
  return { accountsByEmail: copies, accountsByToken: new Map(sessions) };
}

export function createFakeSyncServer(): FakeSyncServer {
  const codes = new Map<string, string>();
  const changeListeners = createListeners<void>();
  let state: FakeServerState = { accountsByEmail: new Map(), accountsByToken: new Map() };

  function handleSignIn(path: string, body: { email: string; code?: string }): FakeResponse {
    const email = body.email.trim().toLowerCase();
    if (!email.includes('@')) return createErrorResponse(422, 'invalid_request');
    if (path === '/auth/codes') {
      codes.set(email, String(randomInt(1_000_000)).padStart(6, '0'));
      return { status: 204 };
    }
    if (!codes.has(email)) return createErrorResponse(400, 'expired_code');
    if (codes.get(email) !== body.code) return createErrorResponse(400, 'invalid_code');
    codes.delete(email);
    const account = state.accountsByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      syncEpoch: randomUUID(),
      changeSequence: 0,
      records: new Map(),
      parts: new Map(),
    };
    const result: SignInResult = { token: randomUUID(), accountId: account.id, email, syncEpoch: account.syncEpoch };
    state.accountsByEmail.set(email, account);
    state.accountsByToken.set(result.token, account);
    return { status: 200, body: result };
  }

  function handleSync(account: FakeAccount, { method, url, headers, body }: FakeRequest): FakeResponse {
    const { syncEpoch } = account;
    if (headers.get('X-Sync-Epoch') !== syncEpoch)
      return createErrorResponse(409, 'sync_epoch_mismatch', { syncEpoch });
    if (url.pathname === '/sync/records') return pushVersion(account, JSON.parse(String(body)));
    if (url.pathname === '/sync/changes') {
      const limit = Number(url.searchParams.get('limit') ?? server.pageSize);
      return listChanges(account, Number(url.searchParams.get('since')), limit);
    }
    const id = url.pathname.replace('/sync/parts/', '');
    if (method === 'GET' || typeof body === 'string') return readPart(account, id);
    return storePart(account, { id, sha256: headers.get('X-Part-Sha256'), bytes: body }, server.quotaBytes);
  }

  function routeRequest(request: FakeRequest): FakeResponse {
    const path = request.url.pathname;
    if (request.method === 'POST' && path.startsWith('/auth/'))
      return handleSignIn(path, JSON.parse(String(request.body)));
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const account = state.accountsByToken.get(token);
    if (!account) return createErrorResponse(401, 'unauthorized');
    if (path.startsWith('/sync/')) return handleSync(account, request);

    state.accountsByToken.delete(token);
    if (path === '/account') {
      state.accountsByEmail.delete(account.email);
      state.accountsByToken = new Map([...state.accountsByToken].filter(([, owner]) => owner !== account));
    }
    return { status: 204 };
  }

  const server: FakeSyncServer = {
    url: 'https://sync.example.com',
    pageSize: 100,
    quotaBytes: Infinity,
    handleRequest(request) {
      const response = routeRequest(request);
      changeListeners.emit();
      return response;
    },
    subscribe(token, listener) {
      let previousJson: string | undefined;
      function sendState(): void {
        const account = state.accountsByToken.get(token);
        const event = account ? { changeSequence: account.changeSequence, syncEpoch: account.syncEpoch } : null;
        if (JSON.stringify(event) !== previousJson) listener(event);
        previousJson = JSON.stringify(event);
      }
      sendState();
      return changeListeners.subscribe(sendState);
    },
    async readCode(email) {
      const code = codes.get(email.trim().toLowerCase());
      if (!code) throw new Error(`No sign-in code was mailed to ${email}.`);
      return code;
    },
    getAccount(email) {
      const account = state.accountsByEmail.get(email);
      if (!account) throw new Error(`No account exists for ${email}.`);
      return account;
    },
    getVersions: (email) =>
      [...(state.accountsByEmail.get(email)?.records.values() ?? [])].map(({ version }) => version),
    revokeTokens() {
      state.accountsByToken.clear();
      changeListeners.emit();
    },
    createBackup: async () => copyState(state),
    async restoreBackup(backup) {
      state = copyState(backup);
      for (const account of state.accountsByEmail.values()) account.syncEpoch = randomUUID();
      changeListeners.emit();
    },
  };
  return server;
}
