import type { SqlExecutor } from '@/device/SqliteConnection';

export const TITLE_ENTRY_NUMBER = 0;
export const NOTE_ENTRY_NUMBER = 1;

export interface EntryKey {
  recordSequence: number;
  number: number;
}

/** The folded text of a title, note, filename or page in one record. */
export interface SearchEntry extends EntryKey {
  partId: string | null;
  page: number | null;
  text: string;
}

const ENTRY_COLUMNS = 'record_sequence AS recordSequence, number, part_id AS partId, page, text';
const NEXT_ENTRY_NUMBER = `
  (SELECT coalesce(max(number), ${NOTE_ENTRY_NUMBER}) + 1 FROM search_entry WHERE record_sequence = sequence)`;

export interface IndexableRecord {
  sequence: number;
  title: string;
  note: string;
  parts: { id: string; filename: string; hasPages: number }[];
  nextEntryNumber: number;
}

export async function selectIndexableRecord(sql: SqlExecutor, recordId: string): Promise<IndexableRecord | null> {
  const [row] = await sql.getRows<Omit<IndexableRecord, 'parts'> & { parts: string }>(
    `SELECT sequence, title, note, ${NEXT_ENTRY_NUMBER} AS nextEntryNumber,
       (SELECT json_group_array(json_object(
           'id', id, 'filename', filename, 'hasPages', EXISTS (SELECT 1 FROM page_text WHERE part_id = part.id)))
         FROM part WHERE id IN (SELECT part_id FROM record_part WHERE record_id = record.id)) AS parts
     FROM record WHERE id = ?`,
    [recordId],
  );
  return row ? { ...row, parts: JSON.parse(row.parts) } : null;
}

export async function upsertSearchRecord(sql: SqlExecutor, sequence: number, foldedTitle: string): Promise<void> {
  await sql.run(
    `INSERT INTO search_record (sequence, created_at, title)
     SELECT sequence, created_at, ? FROM record WHERE sequence = ?
     ON CONFLICT DO UPDATE SET created_at = excluded.created_at, title = excluded.title`,
    [foldedTitle, sequence],
  );
}

export async function deleteSearchRecord(sql: SqlExecutor, recordId: string): Promise<void> {
  await sql.run('DELETE FROM search_record WHERE sequence = (SELECT sequence FROM record WHERE id = ?)', [recordId]);
}

/** Returns an unused key in each record that has the part. */
export function selectNextEntryKeys(sql: SqlExecutor, partId: string): Promise<EntryKey[]> {
  return sql.getRows(
    `SELECT sequence AS recordSequence, ${NEXT_ENTRY_NUMBER} AS number
     FROM record WHERE id IN (SELECT record_id FROM record_part WHERE part_id = ?)`,
    [partId],
  );
}

/** Returns the entries of a record's title, note and filenames. */
export function selectFieldEntries(sql: SqlExecutor, recordSequence: number): Promise<SearchEntry[]> {
  return sql.getRows(
    `SELECT ${ENTRY_COLUMNS} FROM search_entry INDEXED BY search_entry_without_page
     WHERE record_sequence = ? AND page IS NULL`,
    [recordSequence],
  );
}

export function selectEntriesOfRecord(sql: SqlExecutor, recordId: string): Promise<SearchEntry[]> {
  return sql.getRows(
    `SELECT ${ENTRY_COLUMNS} FROM search_entry WHERE record_sequence = (SELECT sequence FROM record WHERE id = ?)`,
    [recordId],
  );
}

/** Returns the entries of a part's pages, or of one `page`, in all of its records. */
export function selectPageEntries(sql: SqlExecutor, partId: string, page?: number): Promise<SearchEntry[]> {
  return sql.getRows(`SELECT ${ENTRY_COLUMNS} FROM search_entry WHERE part_id = ? AND page BETWEEN ? AND ?`, [
    partId,
    page ?? 0,
    page ?? Number.MAX_SAFE_INTEGER,
  ]);
}

export async function insertEntries(sql: SqlExecutor, entries: SearchEntry[]): Promise<void> {
  await sql.run(
    `INSERT INTO search_entry (record_sequence, number, part_id, page, text)
     SELECT value ->> 'recordSequence', value ->> 'number', value ->> 'partId', value ->> 'page', value ->> 'text'
     FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

export async function deleteEntries(sql: SqlExecutor, keys: EntryKey[]): Promise<void> {
  await sql.run(
    `DELETE FROM search_entry WHERE id IN (
       SELECT entry.id FROM json_each(?) CROSS JOIN search_entry AS entry
       ON record_sequence = value ->> 0 AND number = value ->> 1)`,
    [JSON.stringify(keys.map((key) => [key.recordSequence, key.number]))],
  );
}
