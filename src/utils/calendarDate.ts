import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A calendar date is `YYYY-MM-DD`. Arithmetic runs in UTC, where no day is skipped or repeated.
const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date that the phone's calendar shows at `time`, in milliseconds since the epoch. */
export function getLocalDate(time: number): string {
  return dayjs(time).format(DATE_FORMAT);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Counts month boundaries, ignoring the days. */
export function countMonthsBetween(start: string, end: string): number {
  return dayjs.utc(end).startOf('month').diff(dayjs.utc(start).startOf('month'), 'month');
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(start: string, end: string): number {
  return dayjs.utc(end).diff(dayjs.utc(start), 'day');
}

export function getStartOfMonth(date: string): string {
  return dayjs.utc(date).startOf('month').format(DATE_FORMAT);
}

/** Returns every date of the month that contains `date`. */
export function listDatesOfMonth(date: string): string[] {
  const start = getStartOfMonth(date);
  return Array.from({ length: dayjs.utc(date).daysInMonth() }, (_, index) => addDays(start, index));
}

/** Returns the time at which the phone's clock shows `hour` on `date`, in milliseconds since the epoch. */
export function getLocalTime(date: string, hour: number): number {
  return dayjs(date).hour(hour).valueOf();
}
