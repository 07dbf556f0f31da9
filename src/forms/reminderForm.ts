import { z } from 'zod';

import { t } from '@/i18n';
import { getCurrentDueDate } from '@/services/reminders/recurrence';
import { REMINDER_OFFSET_DAYS, REMINDER_REPEATS, REMINDER_TYPES, type Reminder } from '@/services/reminders/types';
import { removeUnstorableCharacters } from '@/utils/text';

export const MAX_LABEL_LENGTH = 60;
export const MIN_DUE_DATE = '1900-01-01';
export const MAX_DUE_DATE = '2199-12-31';

const fieldsSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  dueDate: z.iso
    .date({ error: t('reminders.form.dateRequired'), abort: true })
    .refine((date) => date >= MIN_DUE_DATE && date <= MAX_DUE_DATE, t('reminders.form.dateOutOfRange')),
  offsetDays: z.literal(REMINDER_OFFSET_DAYS),
  repeat: z.enum(REMINDER_REPEATS),
  label: z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(MAX_LABEL_LENGTH, t('reminders.form.labelTooLong')),
});

export type ReminderFormValues = z.infer<typeof fieldsSchema>;

/** Only an expiry can be set in the past. A `previous` reminder that has become overdue can keep its date. */
export function createReminderFormSchema(today: string, previous?: Reminder): typeof fieldsSchema {
  const keptDate = previous && previous.type !== 'expiry' ? getCurrentDueDate(previous) : null;
  return fieldsSchema.refine(({ type, dueDate }) => type === 'expiry' || dueDate >= today || dueDate === keptDate, {
    path: ['dueDate'],
    error: t('reminders.form.dateInPast'),
  });
}

export function getReminderFormValues(reminder?: Reminder): ReminderFormValues {
  if (!reminder) return { type: 'expiry', dueDate: '', offsetDays: 7, repeat: 'none', label: '' };
  const { type, offsetDays, repeat, label } = reminder;
  return { type, dueDate: getCurrentDueDate(reminder), offsetDays, repeat, label: label ?? '' };
}
