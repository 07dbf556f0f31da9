import dayjs from 'dayjs';

import type { ReminderFormValues } from '@/forms/reminderForm';
import type { Reminder } from '@/services/reminders/types';

import { REMINDER_DEFAULTS, type RecordInput } from '../../dev/samples/saveRecord';
import { openTestLibrary, type TestLibrary, type TestLibraryOptions } from './openTestLibrary';

export function createReminder(values: Partial<Reminder> & Pick<Reminder, 'dueDate'>): Reminder {
  return { id: 'reminder', ...REMINDER_DEFAULTS, ...values };
}

export function createFormValues(values: Partial<ReminderFormValues> & { dueDate: string }): ReminderFormValues {
  return { type: 'expiry', offsetDays: 7, repeat: 'none', label: '', ...values };
}

export interface ReminderLibrary extends TestLibrary {
  /** Saves a record named Lease, and returns its id. */
  saveReminders(...reminders: NonNullable<RecordInput['reminders']>): Promise<string>;
  readReminder(recordId: string): Promise<Reminder>;
  /** Sets the clock to a local time and fires the notifications that are due by then. */
  advanceClockTo(localTime: string): void;
  /** The local times of the scheduled notifications, in order. */
  getScheduledTimes(): string[];
  /** Reconciles, then returns `getScheduledTimes()`. */
  reconcileTimes(): Promise<string[]>;
}

/** Opens a library with notifications allowed, at noon on Monday 8 March 2027, local time. */
export async function openReminderLibrary(options?: TestLibraryOptions): Promise<ReminderLibrary> {
  const library = await openTestLibrary({ hasFullAccess: true, ...options });
  const { notifier, system } = library.fakes;
  notifier.permission = 'granted';
  system.setTime(new Date('2027-03-08T12:00'));
  const getScheduledTimes = () => notifier.scheduled.map(({ at }) => dayjs(at).format('YYYY-MM-DD HH:mm')).sort();

  const helpers: Omit<ReminderLibrary, keyof TestLibrary> = {
    getScheduledTimes,
    saveReminders: async (...reminders) => (await library.saveRecord({ title: 'Lease', reminders })).id,
    async readReminder(recordId) {
      const reminder = (await library.services.records.getRecord(recordId))?.reminders[0];
      if (!reminder) throw new Error(`Record ${recordId} has no reminder.`);
      return reminder;
    },
    advanceClockTo(localTime) {
      system.setTime(new Date(localTime));
      notifier.deliverUntil(new Date(localTime));
    },
    async reconcileTimes() {
      await library.services.reminders.reconcileNotifications();
      return getScheduledTimes();
    },
  };
  return Object.assign(library, helpers);
}
