import type { ReactNode } from 'react';
import type { RecordSummary } from '@/services/records/types';

export function NextReminderLine(_props: { reminder: NonNullable<RecordSummary['nextReminder']> }): ReactNode {
  return null;
}
