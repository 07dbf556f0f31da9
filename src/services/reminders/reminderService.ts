import {
  countOccurrencesByDate,
  selectNextOccurrences,
  selectOccurrencesOnDate,
  type RowRange,
} from '@/db/repositories/reminderRepository';
import { createReminderFormSchema, type ReminderFormValues } from '@/forms/reminderForm';
import { getLocalDate, listDatesOfMonth } from '@/utils/calendarDate';

import type { LibraryService } from '../records/libraryService';
import type { RecordService } from '../records/recordService';
import type { RecordSummary } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { createAlertService, type AlertService } from './alertService';
import { getCurrentDueDate, listRecurrenceKeys } from './recurrence';
import { applyCompletion, applyFormValues } from './reminderChanges';
import type { Occurrence, Reminder } from './types';

const PAGE_SIZE = 30;

/** A calendar day shows one dot for each reminder, up to this many. */
export const MAX_MARK_COUNT = 3;

export interface ListedOccurrence extends Occurrence {
  record: RecordSummary;
}

export interface OccurrencePage {
  occurrences: ListedOccurrence[];
  nextOffset: number | null;
}

export interface ReminderService extends AlertService {
  /** Adds a reminder, or edits the one that the form `opened`. It does not prompt; see `requestPermissionOnce`. */
  saveReminder(recordId: string, values: ReminderFormValues, opened?: Reminder): Promise<void>;
  deleteReminder(recordId: string, reminderId: string): Promise<void>;
  setOccurrenceDone(occurrence: Occurrence, isDone: boolean): Promise<void>;
  hasOpenReminders(): Promise<boolean>;
  /** Lists each open reminder once, at its earliest open occurrence, so that overdue ones come first. */
  listUpcoming(offset?: number): Promise<OccurrencePage>;
  /** Lists the open occurrences on `date`, later repeats included. */
  listOnDate(date: string, offset?: number): Promise<OccurrencePage>;
  /** Maps each date in the month of `date` to its count of open occurrences, capped at `MAX_MARK_COUNT`. */
  getMonthMarks(date: string): Promise<Record<string, number>>;
}

export function createReminderService(
  context: ServiceContext,
  { library, records }: { library: LibraryService; records: RecordService },
): ReminderService {
  const { database } = context;
  const { system } = context.adapters;

  function buildReminder(values: ReminderFormValues, previous?: Reminder): Reminder {
    const result = createReminderFormSchema(getLocalDate(system.getTime()), previous).safeParse(values);
    if (!result.success) {
      const reason = result.error.issues.map((issue) => issue.message).join(' ');
      throw new ServiceError('reminderInvalid', { reason });
    }
    return applyFormValues(previous?.id ?? system.createUuid(), result.data, previous);
  }

  function changeReminder(recordId: string, id: string, change: (stored: Reminder) => Reminder): Promise<void> {
    return records.changeRecord(recordId, ({ reminders }) => {
      if (!reminders.some((reminder) => reminder.id === id)) throw new ServiceError('reminderNotFound');
      return { reminders: reminders.map((reminder) => (reminder.id === id ? change(reminder) : reminder)) };
    });
  }

  async function readPage(offset: number, select: (range: RowRange) => Promise<Occurrence[]>): Promise<OccurrencePage> {
    const rows = await select({ offset, limit: PAGE_SIZE + 1 });
    const summaries = await library.getSummaries(rows.map(({ recordId }) => recordId));
    const occurrences = rows.slice(0, PAGE_SIZE).flatMap((occurrence) => {
      const record = summaries.get(occurrence.recordId);
      return record ? { ...occurrence, record } : [];
    });
    return { occurrences, nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null };
  }

  return {
    ...createAlertService(context, library),

    saveReminder(recordId, values, opened) {
      if (!opened) {
        return records.changeRecord(recordId, ({ reminders }) => ({
          reminders: [...reminders, buildReminder(values)],
        }));
      }
      return changeReminder(recordId, opened.id, (stored) => {
        // Sync may have completed an occurrence while the form was open. An untouched date must not move it back.
        const isDateUntouched = values.dueDate === getCurrentDueDate(opened);
        return buildReminder(isDateUntouched ? { ...values, dueDate: getCurrentDueDate(stored) } : values, stored);
      });
    },

    deleteReminder: (recordId, reminderId) =>
      records.changeRecord(recordId, ({ reminders }) => ({
        reminders: reminders.filter(({ id }) => id !== reminderId),
      })),

    setOccurrenceDone: ({ recordId, reminder, date }, isDone) =>
      changeReminder(recordId, reminder.id, (stored) => {
        // After sync has moved the series, `date` is no longer one of its occurrences.
        const isSameSeries = stored.dueDate === reminder.dueDate && stored.repeat === reminder.repeat;
        if (!isSameSeries) throw new ServiceError('reminderChanged');
        return applyCompletion(stored, date, isDone);
      }),

    hasOpenReminders: async () => (await selectNextOccurrences(database, { offset: 0, limit: 1 })).length > 0,

    listUpcoming: (offset = 0) => readPage(offset, (range) => selectNextOccurrences(database, range)),

    listOnDate: (date, offset = 0) =>
      readPage(offset, (range) => selectOccurrencesOnDate(database, date, listRecurrenceKeys(date), range)),

    getMonthMarks(date) {
      const keysByDate = Object.fromEntries(listDatesOfMonth(date).map((day) => [day, listRecurrenceKeys(day)]));
      return countOccurrencesByDate(database, keysByDate, MAX_MARK_COUNT);
    },
  };
}
