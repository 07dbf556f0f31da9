import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';

import { t } from '@/i18n';
import type { Reminder } from '@/services/reminders/types';

export const REMINDER_TYPE_ICONS: Record<Reminder['type'], LucideIcon> = {
  expiry: Hourglass,
  renewal: RefreshCw,
  payment: Wallet,
};

export function getReminderName({ label, type }: Reminder): string {
  return label ?? t(`reminders.types.${type}`);
}

/** Joins `details` into a row's subtitle. It starts with the type, unless that is the row's title already. */
export function describeReminder({ label, type }: Reminder, ...details: (string | false)[]): string {
  return [label !== null && t(`reminders.types.${type}`), ...details].filter(Boolean).join(' · ');
}
