import type { ReminderFormValues } from '@/forms/reminderForm';

import { getCurrentDueDate, getPreviousOccurrence } from './recurrence';
import type { Reminder } from './types';

/**
 * Returns the reminder that saving the form produces. The form shows the current occurrence, so the series keeps
 * its first due date and its progress unless the date or the repeat was changed.
 */
export function applyFormValues(id: string, values: ReminderFormValues, previous?: Reminder): Reminder {
  const { type, dueDate, offsetDays, repeat } = values;
  const label = values.label || null;
  const restarted = { id, type, dueDate, offsetDays, repeat, label, done: false, completedThrough: null };
  if (!previous || dueDate !== getCurrentDueDate(previous)) return restarted;
  if (repeat === previous.repeat) return { ...previous, type, offsetDays, label };
  return previous.done ? applyCompletion(restarted, dueDate, true) : restarted;
}

/** Completes the occurrences up to `occurrenceDate`, or reopens those from it on. The others keep their state. */
export function applyCompletion(reminder: Reminder, occurrenceDate: string, isDone: boolean): Reminder {
  if (reminder.repeat === 'none') return { ...reminder, done: isDone };
  const isCompleted = reminder.completedThrough !== null && occurrenceDate <= reminder.completedThrough;
  if (isCompleted === isDone) return reminder;
  const completedThrough = isDone ? occurrenceDate : getPreviousOccurrence(reminder, occurrenceDate);
  return { ...reminder, done: false, completedThrough };
}
