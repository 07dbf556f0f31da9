import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useFormatters } from '@/hooks/common/useFormatters';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import type { Alert } from '@/services/reminders/alerts';
import { getCurrentDueDate } from '@/services/reminders/recurrence';
import type { Reminder } from '@/services/reminders/types';
import type { Formatters } from '@/utils/formatters';

import { useToday } from './useToday';

interface AlertSummary {
  hasAlert: boolean;
  title: string;
  /** Why the alert does not come at the chosen time. */
  explanation?: string;
}

function describeMissingAlert(reminder: Reminder, today: string): AlertSummary {
  const isExpired = reminder.type === 'expiry' && reminder.dueDate < today;
  const reason = reminder.done ? 'done' : isExpired ? 'expired' : 'passed';
  return { hasAlert: false, title: t('reminders.alert.none'), explanation: t(`reminders.alert.${reason}`) };
}

function describeAlert({ reminder, date, alertDate, time }: Alert, formatters: Formatters): AlertSummary {
  const { formatShortDate, formatTime, formatWeekdayDate } = formatters;
  const unbrokenTime = formatTime(time).replace(' ', '\u00a0');
  const title = t('reminders.alert.scheduled', { date: formatWeekdayDate(alertDate), time: unbrokenTime });
  const currentDate = getCurrentDueDate(reminder);
  if (date !== currentDate) {
    const explanation = t('reminders.alert.movedToNextRepeat', { date: formatShortDate(currentDate) });
    return { hasAlert: true, title, explanation };
  }
  const isMoved = reminder.offsetDays > 0 && alertDate === date;
  return { hasAlert: true, title, explanation: isMoved ? t('reminders.alert.movedToDueDate') : undefined };
}

/** Says when the next alert of an unsaved `reminder` will come. */
export function useAlertSummary(recordId: string, reminder: Reminder): AlertSummary | undefined {
  const { reminders } = useServices();
  const formatters = useFormatters();
  const today = useToday();
  return useQuery({
    queryKey: ['reminders', 'alert', recordId, reminder, today],
    async queryFn() {
      const alert = await reminders.previewAlert(recordId, reminder);
      return alert ? describeAlert(alert, formatters) : describeMissingAlert(reminder, today);
    },
    placeholderData: keepPreviousData,
    meta: { invalidatedBy: ['foreground'] },
  }).data;
}
