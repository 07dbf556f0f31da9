import { addDays, addMonths, countMonthsBetween } from '@/utils/calendarDate';

import type { Reminder } from './types';

const MONTHS_PER_REPEAT = { monthly: 1, yearly: 12 };

/** Returns the first occurrence later than `date`, or null when there is none. */
export function getOccurrenceAfter(
  { dueDate, repeat }: Pick<Reminder, 'dueDate' | 'repeat'>,
  date: string,
): string | null {
  if (dueDate > date) return dueDate;
  if (repeat === 'none') return null;
  const step = MONTHS_PER_REPEAT[repeat];
  const monthCount = Math.floor(countMonthsBetween(dueDate, date) / step) * step;
  const candidate = addMonths(dueDate, monthCount);
  return candidate > date ? candidate : addMonths(dueDate, monthCount + step);
}

/** Returns the earliest occurrence that is not completed, or null when the reminder is done. */
export function getNextDueDate(reminder: Reminder): string | null {
  if (reminder.done) return null;
  return reminder.completedThrough ? getOccurrenceAfter(reminder, reminder.completedThrough) : reminder.dueDate;
}

/** Returns the occurrence that precedes `occurrenceDate`, or null when that is the first. */
export function getPreviousOccurrence({ dueDate, repeat }: Reminder, occurrenceDate: string): string | null {
  if (repeat === 'none' || occurrenceDate <= dueDate) return null;
  return addMonths(dueDate, countMonthsBetween(dueDate, occurrenceDate) - MONTHS_PER_REPEAT[repeat]);
}

/** Returns the date that forms and rows show: the next due date, or the last one once the reminder is done. */
export function getCurrentDueDate(reminder: Reminder): string {
  return getNextDueDate(reminder) ?? reminder.dueDate;
}

/** Returns the latest completed occurrence, or null when there is none. */
export function getLastCompletedDate(reminder: Reminder): string | null {
  return reminder.done ? reminder.dueDate : reminder.completedThrough;
}

/**
 * Returns the recurrence keys of the reminders that can fall on `date`. A reminder's key is the part of its first
 * due date that repeats: `DD` when monthly, `MM-DD` when yearly, and the whole date otherwise.
 */
export function listRecurrenceKeys(date: string): string[] {
  const month = date.slice(5, 7);
  const day = date.slice(8);
  const isEndOfMonth = addDays(date, 1).endsWith('-01');
  const clampedDays = isEndOfMonth ? ['29', '30', '31'].filter((laterDay) => laterDay > day) : [];
  return [date, ...[day, ...clampedDays].flatMap((dueDay) => [dueDay, `${month}-${dueDay}`])];
}
