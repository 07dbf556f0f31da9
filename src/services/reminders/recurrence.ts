import { addMonths, countMonthsBetween } from '@/utils/calendarDate';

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
