import type { SqlExecutor } from '@/device/SqliteConnection';
import type { Reminder } from '@/services/reminders/types';

type ReminderRow = Omit<Reminder, 'done'> & { done: number };

const REMINDER_COLUMNS = `
  reminder.id, type, due_date AS dueDate, offset_days AS offsetDays, repeat, label, done,
  completed_through AS completedThrough`;

function parseReminderRow(row: ReminderRow): Reminder {
  return { ...row, done: Boolean(row.done) };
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
