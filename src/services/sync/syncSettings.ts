import { z } from 'zod';

import type { Setting } from '@/db/repositories/settingRepository';

const syncAccountSchema = z.object({ id: z.string(), email: z.string(), syncEpoch: z.string() });

export type SyncAccount = z.infer<typeof syncAccountSchema>;

export const syncEnabledSetting: Setting<boolean> = { key: 'syncEnabled', schema: z.boolean(), defaultValue: false };

/** The account that this library last synced with. It outlives sign-out, so that a different one is noticed. */
export const syncAccountSetting: Setting<SyncAccount | null> = {
  key: 'syncAccount',
  schema: syncAccountSchema.nullable(),
  defaultValue: null,
};

/** The `since` of the next pull. */
export const syncCursorSetting: Setting<number> = { key: 'syncCursor', schema: z.int(), defaultValue: 0 };

export const lastSyncAtSetting: Setting<number | null> = {
  key: 'lastSyncAt',
  schema: z.number().nullable(),
  defaultValue: null,
};
