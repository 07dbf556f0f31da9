import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAlertPermission } from '@/hooks/reminders/useAlertPermission';
import { useAlertSummary } from '@/hooks/reminders/useAlertSummary';
import { t } from '@/i18n';
import type { Reminder } from '@/services/reminders/types';

import { AlertsOffBanner } from './AlertsOffBanner';

/** States when the alert of the form's reminder will come. */
export function AlertNotice({ recordId, reminder }: { recordId: string; reminder: Reminder }): ReactElement | null {
  const summary = useAlertSummary(recordId, reminder);
  const willAsk = useAlertPermission().permission === 'notRequested';
  if (!summary) return null;
  const { hasAlert, title, explanation } = summary;
  const message = [explanation, willAsk && t('reminders.alert.willAsk')].filter(Boolean).join(' ');
  return (
    <>
      <Notice
        tone={hasAlert ? 'info' : 'neutral'}
        icon={hasAlert ? BellRing : BellOff}
        title={title}
        message={message || undefined}
      />
      {hasAlert && !willAsk && <AlertsOffBanner />}
    </>
  );
}
