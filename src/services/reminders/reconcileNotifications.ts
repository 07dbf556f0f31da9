import { readSetting } from '@/db/repositories/settingRepository';
import type { Notifier } from '@/device/Notifier';
import { createFormatters } from '@/utils/formatters';

import { lockEnabledSetting } from '../lock/lockSettings';
import type { LibraryService } from '../records/libraryService';
import type { ServiceContext } from '../ServiceContext';
import { readAlertLog, writeAlertLog } from './alertLog';
import type { Alert } from './alerts';
import { computeExpectedAlerts } from './expectedAlerts';
import { createNotificationKey, createNotificationText, parseNotificationKey } from './notificationContent';

/** Dismisses the delivered notifications of deleted records, and with the lock on those that name a record. */
async function dismissStaleNotifications(
  notifier: Notifier,
  library: LibraryService,
  isLockEnabled: boolean,
): Promise<void> {
  const delivered = await notifier.listDelivered();
  const records = await library.getSummaries(delivered.map(({ recordId }) => recordId));
  for (const { id, recordId, key } of delivered) {
    if (!records.has(recordId) || (isLockEnabled && !parseNotificationKey(key).isPrivate)) await notifier.dismiss(id);
  }
}

/** Makes the system's notifications agree with the database, and leaves those that already do. Runs must not overlap. */
export async function reconcileNotifications(context: ServiceContext, library: LibraryService): Promise<void> {
  const { database } = context;
  const { notifier, system } = context.adapters;
  const formatters = createFormatters(system);
  const isLockEnabled = await readSetting(database, lockEnabledSetting);
  const log = await readAlertLog(context);
  const alerts = (await notifier.getPermission()) === 'granted' ? await computeExpectedAlerts(database, log) : [];
  const records = await library.getSummaries(alerts.map(({ recordId }) => recordId));
  const expected = alerts.flatMap((alert) => {
    const record = records.get(alert.recordId);
    if (!record) return [];
    const recordTitle = isLockEnabled ? null : record.title;
    return { alert, recordTitle, key: createNotificationKey(alert, recordTitle) };
  });

  // Cancelling comes first, to stay within the system's limit. A second notification with the same key is cancelled.
  const missingKeys = new Set(expected.map(({ key }) => key));
  for (const { id, key } of log.scheduled) {
    if (!missingKeys.delete(key)) await notifier.cancel(id);
  }
  await dismissStaleNotifications(notifier, library, isLockEnabled);

  const scheduledAlerts: Alert[] = [];
  for (const { alert, recordTitle, key } of expected) {
    if (missingKeys.has(key)) {
      if (alert.time <= system.getTime()) continue;
      const { title, body } = createNotificationText(alert, recordTitle, formatters);
      await notifier.schedule(new Date(alert.time), title, body, { recordId: alert.recordId, key });
    }
    scheduledAlerts.push(alert);
  }
  await writeAlertLog(context, log, scheduledAlerts);
}
