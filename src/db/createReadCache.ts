import type { SqlExecutor, SqlValue } from '@/device/SqliteConnection';

/**
 * Returns a function that begins a series of reads. Its executor answers from memory any statement that this series
 * or the one before has run, unless the database was written to between their beginnings.
 */
export function createReadCache(sql: SqlExecutor): () => Promise<SqlExecutor> {
  let latest = { changeCount: -1, rowsByKey: new Map<string, unknown[]>() };

  return async () => {
    const [row] = await sql.getRows<{ changeCount: number }>('SELECT total_changes() AS changeCount');
    const changeCount = row?.changeCount ?? 0;
    const previousRowsByKey = changeCount === latest.changeCount ? latest.rowsByKey : undefined;
    const rowsByKey = new Map<string, unknown[]>();
    latest = { changeCount, rowsByKey };

    return {
      ...sql,
      async getRows<Row>(statement: string, parameters?: SqlValue[]) {
        const key = statement + JSON.stringify(parameters);
        const rows = rowsByKey.get(key) ?? previousRowsByKey?.get(key) ?? (await sql.getRows(statement, parameters));
        rowsByKey.set(key, rows);
        return rows as Row[];
      },
    };
  };
}
