import { addDays, getLocalDate, getLocalTime } from '@/utils/calendarDate';

import { getNextDueDate, getOccurrenceAfter } from './recurrence';
import type { Occurrence, Reminder } from './types';

const ALERT_HOUR = 9;

/** The one notification of an occurrence. */
export interface Alert extends Occurrence {
  /** The same for the early alert and for its replacement on the due date. */
  id: string;
  alertDate: string;
  /** Milliseconds since the epoch, in the phone's current time zone. */
  time: number;
}

export interface AlertState {
  now: number;
  /** Alerts that the system has fired. */
  firedIds: ReadonlySet<string>;
  /** Alerts whose time has just passed, and which the system has yet to fire. */
  delayedIds: ReadonlySet<string>;
}

export function getAlertTime(alertDate: string): number {
  return getLocalTime(alertDate, ALERT_HOUR);
}

/** An alert that never fired at its chosen time comes on the due date, if that is still ahead. */
function findOccurrenceAlert(occurrence: Occurrence, { now, firedIds, delayedIds }: AlertState): Alert | null {
  const { recordId, reminder, date } = occurrence;
  const id = [recordId, reminder.id, date, reminder.offsetDays].join('/');
  if (firedIds.has(id)) return null;
  const isDelayedOn = (alertDate: string) => delayedIds.has(id) && alertDate === getLocalDate(now);
  const alertDate = [addDays(date, -reminder.offsetDays), date].find(
    (candidate) => getAlertTime(candidate) > now || isDelayedOn(candidate),
  );
  return alertDate ? { ...occurrence, id, alertDate, time: getAlertTime(alertDate) } : null;
}

/** Returns the alert of the first open occurrence that still has one and is later than `afterDate`. */
export function findNextAlert(
  { recordId, reminder }: { recordId: string; reminder: Reminder },
  state: AlertState,
  afterDate = addDays(getLocalDate(state.now), -1),
): Alert | null {
  let date = getNextDueDate(reminder);
  if (date !== null && date <= afterDate) date = getOccurrenceAfter(reminder, afterDate);
  for (; date !== null; date = getOccurrenceAfter(reminder, date)) {
    const alert = findOccurrenceAlert({ recordId, reminder, date }, state);
    if (alert) return alert;
  }
  return null;
}
