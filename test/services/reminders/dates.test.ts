import fc from 'fast-check';

import { findNextAlert, type Alert } from '@/services/reminders/alerts';
import { getNextDueDate, getOccurrenceAfter, listRecurrenceKeys } from '@/services/reminders/recurrence';
import { applyCompletion } from '@/services/reminders/reminderChanges';
import { REMINDER_OFFSET_DAYS, type Reminder } from '@/services/reminders/types';
import { addDays, getLocalDate } from '@/utils/calendarDate';

import { createReminder } from '../../support/openReminderLibrary';
import { setTimeZone } from '../../support/setTimeZone';

const PARAMETERS = { seed: 20270308, numRuns: 150 };
const DAY_MS = 24 * 60 * 60 * 1000;

/** Both ends of the offset range, a change at midnight, a half-hour change and a quarter-hour offset. */
const TIME_ZONES = [
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const formatUtcDate = (time: number) => new Date(time).toISOString().slice(0, 10);

/** An independent model of a series, on `Date.UTC`. */
function computeOccurrence({ dueDate, repeat }: Reminder, index: number): string {
  const [year = 0, month = 0, day = 0] = dueDate.split('-').map(Number);
  const monthIndex = month - 1 + index * (repeat === 'monthly' ? 1 : 12);
  const monthLength = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  return formatUtcDate(Date.UTC(year, monthIndex, Math.min(day, monthLength)));
}

const dates = fc
  .tuple(
    fc.integer({ min: 2024, max: 2036 }),
    fc.nat(11),
    fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
  )
  .map(([year, monthIndex, day]) => formatUtcDate(Date.UTC(year, monthIndex, day)));
const repeatingReminders = fc
  .record({
    dueDate: dates,
    repeat: fc.constantFrom('monthly', 'yearly'),
    offsetDays: fc.constantFrom(...REMINDER_OFFSET_DAYS),
  })
  .map(createReminder);

function listAlertsAt(now: number, reminder: Reminder, count: number): Alert[] {
  const state = { now, firedIds: new Set<string>(), delayedIds: new Set<string>() };
  const alerts: Alert[] = [];
  while (alerts.length < count)
    alerts.push(findNextAlert({ recordId: 'record', reminder }, state, alerts.at(-1)?.date)!);
  return alerts;
}

test.each([
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('%s from %s clamps each occurrence separately', (repeat, dueDate, expected) => {
  const previousDates = [dueDate, ...expected.slice(0, -1)];
  expect(previousDates.map((date) => getOccurrenceAfter({ dueDate, repeat }, date))).toEqual(expected);
});

test('alerts stay at 09:00 when daylight saving starts', () => {
  setTimeZone('America/New_York');
  const reminder = createReminder({ dueDate: '2027-02-14', repeat: 'monthly', offsetDays: 0 });
  const times = listAlertsAt(Date.UTC(2027, 0, 1), reminder, 2).map(({ time }) => new Date(time).toISOString());
  expect(times).toEqual(['2027-02-14T14:00:00.000Z', '2027-03-14T13:00:00.000Z']);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const clockFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  beforeEach(() => setTimeZone(timeZone));

  test('every occurrence keeps its calendar date and alerts at 09:00 on the offset day', () => {
    fc.assert(
      fc.property(repeatingReminders, (reminder) => {
        const actual = listAlertsAt(Date.UTC(2023, 0, 1), reminder, 14).map(({ date, time }) => [
          date,
          clockFormat.format(time),
        ]);
        const expected = Array.from({ length: 14 }, (_, index) => computeOccurrence(reminder, index)).map((date) => [
          date,
          `${formatUtcDate(Date.parse(date) - reminder.offsetDays * DAY_MS)} 09:00`,
        ]);
        expect(actual).toEqual(expected);
      }),
      PARAMETERS,
    );
  });

  test('at any time, the next alert is ahead and belongs to the first occurrence whose 09:00 is ahead', () => {
    const times = fc.integer({ min: 0, max: 13 * 365 * 48 }).map((step) => Date.UTC(2024, 0, 1) + (step * DAY_MS) / 48);
    fc.assert(
      fc.property(repeatingReminders, times, (reminder, now) => {
        const clock = clockFormat.format(now);
        let index = 0;
        while (`${computeOccurrence(reminder, index)} 09:00` <= clock) index++;
        const [alert] = listAlertsAt(now, reminder, 1);
        expect(getLocalDate(now)).toBe(clock.slice(0, 10));
        expect(alert?.date).toBe(computeOccurrence(reminder, index));
        expect(alert?.time).toBeGreaterThan(now);
      }),
      PARAMETERS,
    );
  });
});

test('undoing the completion of any occurrence restores the reminder', () => {
  fc.assert(
    fc.property(repeatingReminders, fc.nat(40), (first, index) => {
      const reminder = { ...first, completedThrough: index > 0 ? computeOccurrence(first, index - 1) : null };
      const date = computeOccurrence(first, index);
      const completed = applyCompletion(reminder, date, true);
      expect(getNextDueDate(completed)).toBe(computeOccurrence(first, index + 1));
      expect(applyCompletion(completed, date, false)).toEqual(reminder);
    }),
    PARAMETERS,
  );
});

test('a date lists the recurrence key of a series exactly when the series falls on it', () => {
  fc.assert(
    fc.property(repeatingReminders, fc.nat(30), fc.integer({ min: -3, max: 3 }), (reminder, index, dayOffset) => {
      const date = addDays(computeOccurrence(reminder, index), dayOffset);
      const key = reminder.dueDate.slice(reminder.repeat === 'monthly' ? 8 : 5);
      expect(listRecurrenceKeys(date).includes(key)).toBe(dayOffset === 0);
    }),
    { ...PARAMETERS, numRuns: 2000 },
  );
});
