import { z } from 'zod';

import { countRecords } from '@/db/repositories/recordRepository';
import { readSetting, type Setting } from '@/db/repositories/settingRepository';
import { ENTITLEMENT_SOURCES, type StoreEntitlement } from '@/device/Billing';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { ServiceError } from '../ServiceError';

export const FREE_RECORD_LIMIT = 5;

export interface Entitlement extends StoreEntitlement {
  verifiedAt: number | null;
}

export const entitlementSetting: Setting<Entitlement> = {
  key: 'entitlement',
  schema: z.object({ fullAccess: z.boolean(), source: z.enum(ENTITLEMENT_SOURCES), verifiedAt: z.number().nullable() }),
  defaultValue: { fullAccess: false, source: 'none', verifiedAt: null },
};

/** The free limit. Call it inside the transaction that creates or unarchives the record. */
export async function assertCanActivateRecord(sql: SqlExecutor): Promise<void> {
  const { fullAccess } = await readSetting(sql, entitlementSetting);
  if (!fullAccess && (await countRecords(sql, false)) >= FREE_RECORD_LIMIT) throw new ServiceError('freeLimitReached');
}
