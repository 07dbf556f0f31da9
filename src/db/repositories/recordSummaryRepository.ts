import type { SqlExecutor, SqlValue } from '@/device/SqliteConnection';
import type { LibraryCursor, LibraryFilter, PartFile, RecordSummary } from '@/services/records/types';

import { parseRecordRow, RECORD_COLUMNS, type RecordRow } from './recordRepository';

export type StoredSummary = RecordSummary<Pick<PartFile, 'id' | 'kind' | 'thumbnailSize'>>;

interface SummaryRow extends RecordRow, Pick<RecordSummary, 'sequence' | 'partCount' | 'indexStatus'> {
  previews: string;
  nextReminder: string | null;
}

const PARTS_OF_RECORD = 'record_part JOIN part ON part.id = part_id WHERE record_id = record.id';

/** The first parameter is today's date. */
const SELECT_SUMMARIES = `
  SELECT ${RECORD_COLUMNS}, sequence,
    (SELECT count(*) FROM record_part WHERE record_id = record.id) AS partCount,
    (SELECT json_group_array(json_object(
        'id', part.id, 'kind', kind,
        'thumbnailSize', iif(thumbnail_width, json_object('width', thumbnail_width, 'height', thumbnail_height), NULL)
      ) ORDER BY position)
      FROM ${PARTS_OF_RECORD} AND position < 3) AS previews,
    (SELECT CASE
        WHEN max(index_state = 'failed') THEN 'failed'
        WHEN max(index_state IN ('pending', 'processing')) THEN 'pending'
        WHEN max(index_state = 'done') THEN 'done' END
      FROM ${PARTS_OF_RECORD}) AS indexStatus,
    (SELECT json_object('type', type, 'date', next_due_date) FROM reminder
      WHERE record_id = record.id AND next_due_date IS NOT NULL
      ORDER BY (type = 'expiry' AND next_due_date < ?) DESC, next_due_date LIMIT 1) AS nextReminder
  FROM record`;

function parseSummaryRow(row: SummaryRow): StoredSummary {
  return {
    ...parseRecordRow(row),
    sequence: row.sequence,
    partCount: row.partCount,
    indexStatus: row.indexStatus,
    previews: JSON.parse(row.previews),
    nextReminder: row.nextReminder === null ? null : JSON.parse(row.nextReminder),
  };
}

/** Returns up to `limit` records after `cursor`, newest first. */
export async function selectSummaryPage(
  sql: SqlExecutor,
  {
    filter,
    cursor,
    limit,
    today,
  }: { filter: LibraryFilter; cursor: LibraryCursor | null; limit: number; today: string },
): Promise<StoredSummary[]> {
  const conditions = ['archived = ?'];
  const parameters: SqlValue[] = [Number(filter.type === 'archived')];
  if (filter.type === 'category') {
    conditions.push('category_id = ?');
    parameters.push(filter.categoryId);
  }
  if (cursor) {
    conditions.push('(created_at, sequence) < (?, ?)');
    parameters.push(cursor.createdAt, cursor.sequence);
  }
  const rows = await sql.getRows<SummaryRow>(
    `${SELECT_SUMMARIES} WHERE ${conditions.join(' AND ')} ORDER BY created_at DESC, sequence DESC LIMIT ?`,
    [today, ...parameters, limit],
  );
  return rows.map(parseSummaryRow);
}

export async function selectSummariesById(sql: SqlExecutor, ids: string[], today: string): Promise<StoredSummary[]> {
  const rows = await sql.getRows<SummaryRow>(`${SELECT_SUMMARIES} WHERE id IN (SELECT value FROM json_each(?))`, [
    today,
    JSON.stringify(ids),
  ]);
  return rows.map(parseSummaryRow);
}
