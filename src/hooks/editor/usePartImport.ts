import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import type { PickerSource } from '@/device/FilePicker';
import { useServices } from '@/hooks/common/useServices';
import type { CopyProgress } from '@/services/files/copyWithProgress';
import { hasErrorCode } from '@/services/ServiceError';

export interface PartImport {
  pickParts(source: PickerSource): void;
  /** True while a picker is open or its files are being copied. */
  isBusy: boolean;
  progress: CopyProgress | null;
  /** The source that the last pick had no permission for. */
  deniedSource: PickerSource | null;
  /** One error for each file of the last pick that was not added. */
  errors: Error[];
  dismissErrors(): void;
  openSettings(): void;
}

export function usePartImport(draftId: string): PartImport {
  const { drafts } = useServices();
  const { system } = useAdapters();
  const [progress, setProgress] = useState<CopyProgress | null>(null);
  const pick = useMutation({
    mutationFn: (source: PickerSource) => drafts.pickParts(draftId, source, { onProgress: setProgress }),
    onSettled: () => setProgress(null),
  });
  const isDenied = hasErrorCode(pick.error, 'pickerDenied');

  return {
    pickParts: pick.mutate,
    isBusy: pick.isPending,
    progress,
    deniedSource: isDenied ? (pick.variables ?? null) : null,
    errors: pick.error && !isDenied ? [pick.error] : (pick.data ?? []),
    dismissErrors: pick.reset,
    openSettings: () => void system.openSettings().catch(showErrorToast),
  };
}
