import type { ReactNode } from 'react';
import type { RecordDetail } from '@/services/records/types';

export function RecordReminders(_props: { record: RecordDetail }): ReactNode {
  return null;
}
