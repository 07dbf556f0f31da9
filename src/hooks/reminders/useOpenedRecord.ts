import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { RecordDetail } from '@/services/records/types';

/** Reads the record once, so that a form keeps its input when sync changes or deletes what it edits. */
export function useOpenedRecord(id: string): UseQueryResult<RecordDetail | null> {
  const { records } = useServices();
  return useQuery({ queryKey: ['reminders', 'openedRecord', useId(), id], queryFn: () => records.getRecord(id) });
}
