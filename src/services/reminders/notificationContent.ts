import { t } from '@/i18n';
import { countDaysBetween } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/formatters';

import type { Alert } from './alerts';

const KEY_SEPARATOR = '|';

/** With a null `recordTitle`, the text names no record, label or type. */
export function createNotificationText(
  { reminder, date, alertDate }: Alert,
  recordTitle: string | null,
  formatters: Formatters,
): { title: string; body: string } {
  const when = t('reminders.notification.when', { count: countDaysBetween(alertDate, date) });
  if (recordTitle === null) {
    return { title: t('reminders.notification.privateTitle'), body: t('reminders.notification.privateBody', { when }) };
  }
  const event = t(`reminders.notification.events.${reminder.type}`, { when, date: formatters.formatDate(date) });
  return { title: recordTitle, body: reminder.label === null ? event : `${reminder.label} · ${event}` };
}

/** Returns a key that changes whenever the notification's time or an input of its text does. */
export function createNotificationKey({ id, time, reminder }: Alert, recordTitle: string | null): string {
  const content = recordTitle === null ? ['private'] : ['named', recordTitle, reminder.type, reminder.label];
  return [id, time, ...content].join(KEY_SEPARATOR);
}

export function parseNotificationKey(key: string): { alertId: string; isPrivate: boolean } {
  const [alertId = '', , visibility] = key.split(KEY_SEPARATOR);
  return { alertId, isPrivate: visibility === 'private' };
}
