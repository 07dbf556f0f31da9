import type { SqlExecutor } from '@/device/SqliteConnection';
import type { Occurrence, Reminder } from '@/services/reminders/types';

type ReminderRow = Omit<Reminder, 'done'> & { done: number };
type OccurrenceRow = ReminderRow & Omit<Occurrence, 'reminder'>;

export interface RowRange {
  offset: number;
  limit: number;
}

const REMINDER_COLUMNS = `
  reminder.id, type, due_date AS dueDate, offset_days AS offsetDays, repeat, label, done,
  completed_through AS completedThrough`;

/** Must stay identical to the expression of the index `reminder_by_recurrence`, or queries scan the table. */
const RECURRENCE_KEY = "substr(due_date, CASE repeat WHEN 'monthly' THEN 9 WHEN 'yearly' THEN 6 ELSE 1 END)";

function parseReminderRow(row: ReminderRow): Reminder {
  return { ...row, done: Boolean(row.done) };
}

function parseOccurrenceRow({ recordId, date, ...row }: OccurrenceRow): Occurrence {
  return { recordId, date, reminder: parseReminderRow(row) };
}

/** Returns the reminders in the order in which they were written. */
export async function selectRemindersOfRecord(sql: SqlExecutor, recordId: string): Promise<Reminder[]> {
  const rows = await sql.getRows<ReminderRow>(
    `SELECT ${REMINDER_COLUMNS} FROM reminder WHERE record_id = ? ORDER BY rowid`,
    [recordId],
  );
  return rows.map(parseReminderRow);
}

export async function replaceRemindersOfRecord(
  sql: SqlExecutor,
  recordId: string,
  reminders: (Reminder & { nextDueDate: string | null })[],
): Promise<void> {
  await sql.run('DELETE FROM reminder WHERE record_id = ?', [recordId]);
  for (const { id, type, dueDate, offsetDays, repeat, label, done, completedThrough, nextDueDate } of reminders) {
    await sql.run(
      `INSERT INTO reminder
         (record_id, id, type, due_date, offset_days, repeat, label, done, completed_through, next_due_date)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [recordId, id, type, dueDate, offsetDays, repeat, label, Number(done), completedThrough, nextDueDate],
    );
  }
}

/** Returns the earliest open occurrence of each reminder, by date. */
export async function selectNextOccurrences(sql: SqlExecutor, { offset, limit }: RowRange): Promise<Occurrence[]> {
  const rows = await sql.getRows<OccurrenceRow>(
    `SELECT ${REMINDER_COLUMNS}, record_id AS recordId, next_due_date AS date FROM reminder
     WHERE next_due_date IS NOT NULL ORDER BY next_due_date, record_id, id LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(parseOccurrenceRow);
}

export async function selectOccurrencesOnDate(
  sql: SqlExecutor,
  date: string,
  recurrenceKeys: string[],
  { offset, limit }: RowRange,
): Promise<Occurrence[]> {
  const rows = await sql.getRows<OccurrenceRow>(
    `SELECT ${REMINDER_COLUMNS}, record_id AS recordId, ? AS date FROM reminder
     WHERE ${RECURRENCE_KEY} IN (SELECT value FROM json_each(?)) AND next_due_date <= ?
     ORDER BY ${RECURRENCE_KEY}, next_due_date, record_id, id LIMIT ? OFFSET ?`,
    [date, JSON.stringify(recurrenceKeys), date, limit, offset],
  );
  return rows.map(parseOccurrenceRow);
}

/** Reads at most `maxCount` index entries for each date, however many reminders fall on it. */
export async function countOccurrencesByDate(
  sql: SqlExecutor,
  recurrenceKeysByDate: Record<string, string[]>,
  maxCount: number,
): Promise<Record<string, number>> {
  const rows = await sql.getRows<{ date: string; occurrenceCount: number }>(
    `SELECT day.key AS date, (
       SELECT count(*) FROM (
         SELECT 1 FROM reminder
         WHERE ${RECURRENCE_KEY} IN (SELECT value FROM json_each(day.value)) AND next_due_date <= day.key LIMIT ?
       )
     ) AS occurrenceCount FROM json_each(?) AS day`,
    [maxCount, JSON.stringify(recurrenceKeysByDate)],
  );
  return Object.fromEntries(rows.map(({ date, occurrenceCount }) => [date, occurrenceCount]));
}
