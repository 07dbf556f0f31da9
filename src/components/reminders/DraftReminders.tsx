import type { ReactNode } from 'react';
import type { Reminder } from '@/services/reminders/types';

export function DraftReminders(_props: { reminders: Reminder[]; onChange(reminders: Reminder[]): void }): ReactNode {
  return null;
}
