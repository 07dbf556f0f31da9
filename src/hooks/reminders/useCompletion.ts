import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import type { Occurrence } from '@/services/reminders/types';

/** Marks an occurrence as done or not done. */
export function useCompletion(): UseMutationResult<void, Error, Occurrence & { isDone: boolean }> {
  const { reminders } = useServices();
  return useMutation({
    mutationFn: ({ isDone, ...occurrence }) => reminders.setOccurrenceDone(occurrence, isDone),
    onError: (error) => showErrorToast(error),
  });
}
