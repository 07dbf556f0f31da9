import { writeSetting, type Setting } from '@/db/repositories/settingRepository';

import type { ServiceContext } from '../ServiceContext';

export async function saveSetting<Value>(
  { database, events }: ServiceContext,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  await writeSetting(database, setting, value);
  events.emit('settingChanged', { key: setting.key });
}
