// The stored state that ties this library to an account. None of these functions deletes a record.
import type { SyncSession } from '@/api/syncClient';
import type { SignInResult } from '@/api/syncSchemas';
import { deleteAllIncomingVersions } from '@/db/repositories/incomingVersionRepository';
import { countRecords } from '@/db/repositories/recordRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { updateAllSyncStates, updateUnsyncedStates } from '@/db/repositories/syncStateRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import {
  lastSyncAtSetting,
  syncAccountSetting,
  syncCursorSetting,
  syncEnabledSetting,
  type SyncAccount,
} from './syncSettings';

async function resetCursor(sql: SqlExecutor): Promise<void> {
  await writeSetting(sql, syncCursorSetting, 0);
  await deleteAllIncomingVersions(sql);
}

/** Assumes that the server has nothing from this phone, and this phone nothing from the server. */
async function startFullSync(sql: SqlExecutor, account: SyncAccount): Promise<void> {
  await writeSetting(sql, syncAccountSetting, account);
  await resetCursor(sql);
  await updateAllSyncStates(sql, 'pending');
}

/** Rejects with `syncUnauthorized` without a token, as after a 401 or a move to another phone. */
export async function readSession({ adapters, database }: ServiceContext): Promise<SyncSession> {
  const account = await readSetting(database, syncAccountSetting);
  const token = await adapters.secrets.getSecret('syncToken');
  if (!account || !token) throw new ServiceError('syncUnauthorized');
  return { token, syncEpoch: account.syncEpoch };
}

export function adoptSyncEpoch({ database }: ServiceContext, syncEpoch: string): Promise<void> {
  return database.runTransaction(async (sql) => {
    const account = await readSetting(sql, syncAccountSetting);
    if (account) await startFullSync(sql, { ...account, syncEpoch });
  });
}

/** Rejects with `syncAccountDiffers` when signing in as `email` would upload another account's records. */
export async function assertSameAccount({ database }: ServiceContext, email: string): Promise<void> {
  const account = await readSetting(database, syncAccountSetting);
  if (!account || account.email === email) return;
  const recordCount = (await countRecords(database, false)) + (await countRecords(database, true));
  if (recordCount > 0) throw new ServiceError('syncAccountDiffers', { previousEmail: account.email, recordCount });
}

export async function enableSync({ adapters, database, events }: ServiceContext, result: SignInResult): Promise<void> {
  // The token is absent while the account changes, so a kill cannot leave one account with another's token.
  await adapters.secrets.deleteSecret('syncToken');
  await database.runTransaction(async (sql) => {
    if ((await readSetting(sql, syncAccountSetting))?.id === result.accountId) {
      await updateUnsyncedStates(sql, 'pending');
    } else {
      await startFullSync(sql, { id: result.accountId, email: result.email, syncEpoch: result.syncEpoch });
      await writeSetting(sql, lastSyncAtSetting, null);
    }
    await writeSetting(sql, syncEnabledSetting, true);
  });
  await adapters.secrets.setSecret('syncToken', result.token);
  events.emit('settingChanged', { key: syncEnabledSetting.key });
}

export async function disableSync(
  { adapters, database, events }: ServiceContext,
  { isCloudDataDeleted }: { isCloudDataDeleted: boolean },
): Promise<void> {
  await adapters.secrets.deleteSecret('syncToken');
  await database.runTransaction(async (sql) => {
    await writeSetting(sql, syncEnabledSetting, false);
    await resetCursor(sql);
    if (isCloudDataDeleted) await updateAllSyncStates(sql, 'local');
    else await updateUnsyncedStates(sql, 'local');
  });
  events.emit('settingChanged', { key: syncEnabledSetting.key });
}
