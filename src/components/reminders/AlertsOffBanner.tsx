import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAlertPermission } from '@/hooks/reminders/useAlertPermission';
import { t } from '@/i18n';

/** Draws nothing while notifications are allowed. */
export function AlertsOffBanner(): ReactElement | null {
  const { permission, enableAlerts } = useAlertPermission();
  if (permission === undefined || permission === 'granted') return null;
  return <Notice tone="warning" icon={BellOff} title={t('reminders.alertsOff')} onPress={enableAlerts} />;
}
