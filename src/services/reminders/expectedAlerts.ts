import { selectNextOccurrences } from '@/db/repositories/reminderRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';
import { addDays } from '@/utils/calendarDate';

import { findNextAlert, type Alert, type AlertState } from './alerts';
import { REMINDER_OFFSET_DAYS } from './types';

/** iOS holds 64 scheduled notifications for an app. */
const MAX_ALERT_COUNT = 60;
const MAX_OFFSET_DAYS = Math.max(...REMINDER_OFFSET_DAYS);

/** Small enough that the screens stay responsive between two batches. */
const BATCH_SIZE = 200;

function takeEarliest(alerts: Alert[], count: number): Alert[] {
  return alerts.sort((first, second) => first.time - second.time).slice(0, count);
}

/** Reads reminders by due date, and stops once no later one can displace an alert that was found. */
async function findNextAlerts(sql: SqlExecutor, state: AlertState): Promise<Alert[]> {
  let alerts: Alert[] = [];
  for (let offset = 0; ; offset += BATCH_SIZE) {
    const batch = await selectNextOccurrences(sql, { offset, limit: BATCH_SIZE });
    alerts = takeEarliest([...alerts, ...batch.flatMap((next) => findNextAlert(next, state) ?? [])], MAX_ALERT_COUNT);
    const lastDueDate = batch[BATCH_SIZE - 1]?.date;
    const lastAlertDate = alerts[MAX_ALERT_COUNT - 1]?.alertDate;
    if (!lastDueDate || (lastAlertDate && addDays(lastDueDate, -MAX_OFFSET_DAYS) >= lastAlertDate)) return alerts;
  }
}

/** Merges the series that continue from `nextAlerts` by time, until there are `count` alerts. */
function findLaterAlerts(nextAlerts: Alert[], state: AlertState, count: number): Alert[] {
  const findSuccessor = (alert: Alert) => findNextAlert(alert, state, alert.date) ?? [];
  const laterAlerts: Alert[] = [];
  let candidates = nextAlerts.flatMap(findSuccessor);
  while (laterAlerts.length < count) {
    const [earliest, ...others] = takeEarliest(candidates, count);
    if (!earliest) break;
    laterAlerts.push(earliest);
    candidates = others.concat(findSuccessor(earliest));
  }
  return laterAlerts;
}

/** Returns the alerts that should be scheduled: each reminder's next one by date, then later repeats by date. */
export async function computeExpectedAlerts(sql: SqlExecutor, state: AlertState): Promise<Alert[]> {
  const nextAlerts = await findNextAlerts(sql, state);
  return [...nextAlerts, ...findLaterAlerts(nextAlerts, state, MAX_ALERT_COUNT - nextAlerts.length)];
}
