import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import { hasErrorCode } from '@/services/ServiceError';
import type { ExportProgress, ExportRequest } from '@/services/watermark/types';

const NO_PROGRESS: ExportProgress = { completedPageCount: 0, fraction: 0, images: [] };

export interface ExportState {
  /** Null unless an export is under way. */
  progress: ExportProgress | null;
  error: Error | null;
  start(request: ExportRequest): void;
  cancel(): void;
  dismissError(): void;
}

/** Runs one export at a time, and cancels it when the screen closes. */
export function useExport(onShared: (request: ExportRequest) => void): ExportState {
  const { watermark } = useServices();
  const controller = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(NO_PROGRESS);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ request, signal }: { request: ExportRequest; signal: AbortSignal }) =>
      watermark.shareCopy(request, { signal, onProgress: setProgress }),
    onSuccess: (_, { request }) => onShared(request),
    onSettled: () => {
      controller.current = null;
    },
  });
  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress: isPending ? progress : null,
    error: hasErrorCode(error, 'exportCancelled') ? null : error,
    start(request) {
      if (controller.current) return;
      controller.current = new AbortController();
      setProgress(NO_PROGRESS);
      mutate({ request, signal: controller.current.signal });
    },
    cancel: () => controller.current?.abort(),
    dismissError: reset,
  };
}
