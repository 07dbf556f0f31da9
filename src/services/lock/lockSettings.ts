import { z } from 'zod';

import type { Setting } from '@/db/repositories/settingRepository';

export const lockEnabledSetting: Setting<boolean> = { key: 'lockEnabled', schema: z.boolean(), defaultValue: false };
