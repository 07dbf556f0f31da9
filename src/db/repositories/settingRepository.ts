import type { z } from 'zod';

import type { SqlExecutor } from '@/device/SqliteConnection';

/** A value stored as JSON under `key`. Each feature declares its own. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export async function readSetting<Value>(sql: SqlExecutor, setting: Setting<Value>): Promise<Value> {
  const [row] = await sql.getRows<{ value: string }>('SELECT value FROM setting WHERE key = ?', [setting.key]);
  return row ? setting.schema.parse(JSON.parse(row.value)) : setting.defaultValue;
}

export async function writeSetting<Value>(sql: SqlExecutor, setting: Setting<Value>, value: Value): Promise<void> {
  const json = JSON.stringify(setting.schema.parse(value));
  await sql.run('INSERT OR REPLACE INTO setting (key, value) VALUES (?, ?)', [setting.key, json]);
}
