import type { SqlExecutor } from '@/device/SqliteConnection';
import type { PartKind } from '@/services/records/types';

/** A part that several records share has one row, so it counts once. */
export async function selectPartBytesByKind(sql: SqlExecutor): Promise<Partial<Record<PartKind, number>>> {
  const rows = await sql.getRows<{ kind: PartKind; sizeBytes: number }>(
    'SELECT kind, size_bytes AS sizeBytes FROM part_total',
  );
  return Object.fromEntries(rows.map((row) => [row.kind, row.sizeBytes]));
}

export async function selectDatabaseBytes(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.getRows<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  return row?.sizeBytes ?? 0;
}
