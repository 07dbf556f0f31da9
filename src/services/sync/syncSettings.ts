import { z } from 'zod';

import type { Setting } from '@/db/repositories/settingRepository';

export const syncEnabledSetting: Setting<boolean> = { key: 'syncEnabled', schema: z.boolean(), defaultValue: false };
