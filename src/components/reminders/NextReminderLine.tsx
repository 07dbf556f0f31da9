import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { StatusLine } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/reminders/useToday';
import { t } from '@/i18n';
import type { RecordSummary } from '@/services/records/types';

export function NextReminderLine({ reminder }: { reminder: NonNullable<RecordSummary['nextReminder']> }): ReactElement {
  const date = useFormatters().formatShortDate(reminder.date);
  const today = useToday();
  return reminder.date < today ? (
    <StatusLine icon={CalendarX} color="error" label={t(`reminders.pastDate.${reminder.type}`, { date })} />
  ) : (
    <StatusLine icon={Bell} variant="bodyMedium" label={t(`reminders.nextDate.${reminder.type}`, { date })} />
  );
}
