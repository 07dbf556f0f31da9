import { t } from '@/i18n';
import { countDaysBetween } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/formatters';

import type { Alert } from './alerts';

const KEY_SEPARATOR = '|';

export interface NotificationContent {
  title: string;
  body: string;
  /** Differs whenever the alert, its time or its text does. */
  key: string;
}

function describeAlert(alert: Alert, recordTitle: string | null, formatters: Formatters): [string, string] {
  const { reminder, date, alertDate } = alert;
  const when = t('reminders.notification.when', { count: countDaysBetween(alertDate, date) });
  if (recordTitle === null) {
    return [t('reminders.notification.privateTitle'), t('reminders.notification.privateBody', { when })];
  }
  const event = t(`reminders.notification.events.${reminder.type}`, { when, date: formatters.formatDate(date) });
  return [recordTitle, reminder.label === null ? event : `${reminder.label} · ${event}`];
}

/** With a null `recordTitle`, the content names no record, label or type. */
export function createNotificationContent(
  alert: Alert,
  recordTitle: string | null,
  formatters: Formatters,
): NotificationContent {
  const [title, body] = describeAlert(alert, recordTitle, formatters);
  const visibility = recordTitle === null ? 'private' : 'named';
  return { title, body, key: [alert.id, visibility, alert.time, title, body].join(KEY_SEPARATOR) };
}

export function parseNotificationKey(key: string): { alertId: string; isPrivate: boolean } {
  const [alertId = '', visibility] = key.split(KEY_SEPARATOR);
  return { alertId, isPrivate: visibility === 'private' };
}
