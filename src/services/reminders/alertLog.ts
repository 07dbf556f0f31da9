import { z } from 'zod';

import { readSetting, writeSetting, type Setting } from '@/db/repositories/settingRepository';
import type { ScheduledNotification } from '@/device/Notifier';
import { getLocalDate } from '@/utils/calendarDate';

import type { ServiceContext } from '../ServiceContext';
import { getAlertTime, type Alert, type AlertState } from './alerts';
import { parseNotificationKey } from './notificationContent';

/** Android delivers an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

const entrySchema = z.object({ id: z.string(), date: z.string(), alertDate: z.string(), time: z.number() });
type LogEntry = z.infer<typeof entrySchema>;

/** The alerts that this phone has scheduled, since no code runs when one fires. It holds no record content. */
const alertLogSetting: Setting<LogEntry[]> = { key: 'alertLog', schema: z.array(entrySchema), defaultValue: [] };

export interface AlertLog extends AlertState {
  entries: LogEntry[];
  scheduled: ScheduledNotification[];
}

/** An alert has fired when it was scheduled, its time has passed, and the system no longer holds it. */
export async function readAlertLog({ adapters, database }: ServiceContext): Promise<AlertLog> {
  const entries = await readSetting(database, alertLogSetting);
  const scheduled = await adapters.notifier.listScheduled();
  const now = adapters.system.getTime();
  const pendingIds = new Set(scheduled.map(({ key }) => parseNotificationKey(key).alertId));
  const firedIds = new Set<string>();
  const delayedIds = new Set<string>();
  for (const { id, alertDate, time } of entries) {
    // After a change of time zone, Android fires at `time` and iOS at the new local time.
    if (!pendingIds.has(id) && Math.min(time, getAlertTime(alertDate)) <= now) firedIds.add(id);
    if (pendingIds.has(id) && time <= now && now - time < MAX_DELIVERY_DELAY_MS) delayedIds.add(id);
  }
  return { now, firedIds, delayedIds, entries, scheduled };
}

/** Stores `scheduledAlerts`, and keeps each fired alert until its due date has passed. */
export async function writeAlertLog(
  { database }: ServiceContext,
  log: AlertLog,
  scheduledAlerts: Alert[],
): Promise<void> {
  const today = getLocalDate(log.now);
  const entries = [
    ...log.entries.filter(({ id, date }) => log.firedIds.has(id) && date >= today),
    ...scheduledAlerts.map((alert) => entrySchema.parse(alert)),
  ];
  if (JSON.stringify(entries) !== JSON.stringify(log.entries)) await writeSetting(database, alertLogSetting, entries);
}
