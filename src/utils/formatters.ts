import dayjs from 'dayjs';

import type { System } from '@/device/System';

/** A calendar date (`YYYY-MM-DD`, read as local time), an ISO timestamp, epoch milliseconds or a `Date`. */
type DateInput = string | number | Date;

export interface Formatters {
  /** "14 Jun", with the year when it is not the current one. */
  formatShortDate(date: DateInput): string;
  /** "12 May 2026". */
  formatDate(date: DateInput): string;
  /** "Mon 15 March", with the year when it is not the current one. */
  formatWeekdayDate(date: DateInput): string;
  /** "March 2027". */
  formatMonth(date: DateInput): string;
  formatTime(date: DateInput): string;
  /** Decimal units, as the phones' own storage screens use, after a no-break space. */
  formatByteSize(byteCount: number): string;
  formatPercent(fraction: number): string;
}

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Returns formatters that follow the phone's locale. */
export function createFormatters(system: Pick<System, 'getLocale' | 'getTime'>): Formatters {
  // The date picker and stored dates are Gregorian, also where the locale's default calendar is not.
  const formatDateTime = (date: DateInput, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(system.getLocale().languageTag, { ...options, calendar: 'gregory' }).format(
      dayjs(date).toDate(),
    );
  const formatNumber = (value: number, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(system.getLocale().languageTag, options).format(value);
  const getYearOption = (date: DateInput) => (dayjs(date).isSame(system.getTime(), 'year') ? undefined : 'numeric');

  return {
    formatShortDate: (date) => formatDateTime(date, { day: 'numeric', month: 'short', year: getYearOption(date) }),
    formatDate: (date) => formatDateTime(date, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatWeekdayDate: (date) =>
      formatDateTime(date, { weekday: 'short', day: 'numeric', month: 'long', year: getYearOption(date) }),
    formatMonth: (date) => formatDateTime(date, { month: 'long', year: 'numeric' }),
    formatTime: (date) => formatDateTime(date, { timeStyle: 'short' }),
    formatPercent: (fraction) => formatNumber(fraction, { style: 'percent' }),
    formatByteSize(byteCount) {
      let value = byteCount;
      let unitIndex = 0;
      while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1000;
        unitIndex += 1;
      }
      return `${formatNumber(value, { maximumFractionDigits: value < 10 ? 1 : 0 })}\u00a0${BYTE_UNITS[unitIndex]}`;
    },
  };
}
