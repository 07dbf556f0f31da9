// The sync endpoints of one account, with the rules of server/sheaf_server/sync.
import { createHash } from 'node:crypto';

import type { components } from '@/api/schema';
import type { SyncVersion } from '@/api/syncSchemas';

type Schemas = components['schemas'];

export interface FakeResponse {
  status: number;
  /** Bytes for a download, otherwise a JSON value. */
  body?: unknown;
}

export interface FakeAccount {
  id: string;
  email: string;
  syncEpoch: string;
  changeSequence: number;
  records: Map<string, { version: SyncVersion; changeSequence: number }>;
  parts: Map<string, Uint8Array>;
}

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  fields: Partial<Schemas['ErrorBody']> = {},
): FakeResponse {
  return { status, body: { code, detail: code, ...fields } };
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function listPartIds(version: SyncVersion | undefined): string[] {
  return version?.content?.parts.map((part) => part.id) ?? [];
}

export function pushVersion(account: FakeAccount, version: SyncVersion): FakeResponse {
  const respond = (body: Schemas['PushAccepted' | 'PushConflict' | 'PushMissingParts']) => ({ status: 200, body });
  if (!version.editHistory.includes(version.editId)) return createErrorResponse(422, 'invalid_request');
  const stored = account.records.get(version.id)?.version;
  if (stored?.editHistory.some((editId) => !version.editHistory.includes(editId))) {
    return respond({ status: 'conflict', record: stored });
  }
  const partIds = listPartIds(version).filter((partId) => !account.parts.has(partId));
  if (partIds.length > 0) return respond({ status: 'missing_parts', partIds });

  account.changeSequence += 1;
  account.records.set(version.id, { version, changeSequence: account.changeSequence });
  for (const partId of listPartIds(stored)) {
    const isReferenced = [...account.records.values()].some((record) => listPartIds(record.version).includes(partId));
    if (!isReferenced) account.parts.delete(partId);
  }
  return respond({ status: 'accepted', changeSequence: account.changeSequence });
}

export function listChanges(account: FakeAccount, since: number, limit: number): FakeResponse {
  const changes = [...account.records.values()]
    .filter((record) => record.changeSequence > since)
    .sort((first, second) => first.changeSequence - second.changeSequence);
  const page = changes.slice(0, limit);
  const body: Schemas['ChangePage'] = {
    records: page.map((record) => record.version),
    nextSince: page.at(-1)?.changeSequence ?? since,
    remainingCount: changes.length - page.length,
  };
  return { status: 200, body };
}

export function storePart(
  account: FakeAccount,
  { id, sha256, bytes }: { id: string; sha256: string | null; bytes: Uint8Array },
  quotaBytes: number,
): FakeResponse {
  const storedBytes = account.parts.get(id);
  if (storedBytes && computeSha256(storedBytes) !== sha256) return createErrorResponse(409, 'part_mismatch');
  const usedBytes = [...account.parts.values()].reduce((sum, part) => sum + part.length, 0);
  if (!storedBytes && usedBytes + bytes.length > quotaBytes) return createErrorResponse(413, 'quota_exceeded');
  if (computeSha256(bytes) !== sha256) return createErrorResponse(400, 'hash_mismatch');
  account.parts.set(id, bytes);
  return { status: 204 };
}

export function readPart(account: FakeAccount, id: string): FakeResponse {
  const bytes = account.parts.get(id);
  return bytes ? { status: 200, body: bytes } : createErrorResponse(404, 'not_found');
}
