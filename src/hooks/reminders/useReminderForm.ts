import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createReminderFormSchema, getReminderFormValues, type ReminderFormValues } from '@/forms/reminderForm';
import type { Reminder } from '@/services/reminders/types';

import { useToday } from './useToday';

export type ReminderForm = UseFormReturn<ReminderFormValues>;

/** `previous` is the reminder that is being edited. */
export function useReminderForm(previous: Reminder | undefined): ReminderForm {
  return useForm({
    resolver: zodResolver(createReminderFormSchema(useToday(), previous)),
    defaultValues: getReminderFormValues(previous),
  });
}
