import { useQuery } from '@tanstack/react-query';

import type { WatermarkOptions } from '@/forms/watermarkForm';
import { useServices } from '@/hooks/common/useServices';
import { hasErrorCode } from '@/services/ServiceError';
import type { ExportSource, SharedCopy } from '@/services/watermark/types';

export interface ExportSetup {
  source: ExportSource;
  options: WatermarkOptions;
  /** The shared copy to reopen. */
  copy: SharedCopy | undefined;
}

/** Loads what the editor starts from. The pages follow the record, which sync can change while the editor is open. */
export function useExportSetup(
  recordId: string,
  exportId: string | undefined,
): { setup: ExportSetup | undefined; error: Error | null; retry(): void } {
  const { watermark } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['watermark', 'setup', recordId, exportId],
    queryFn: async (): Promise<ExportSetup> => ({
      source: await watermark.getExportSource(recordId),
      options: await watermark.getOptions(),
      copy: (await watermark.listSharedCopies(recordId)).find((copy) => copy.id === exportId),
    }),
    meta: { invalidatedBy: ['recordsChanged'] },
  });
  return { setup: hasErrorCode(error, 'recordNotFound') ? undefined : data, error, retry: () => void refetch() };
}
