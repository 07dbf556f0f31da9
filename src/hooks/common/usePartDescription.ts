import { t } from '@/i18n';
import type { PartFile } from '@/services/records/types';

import { useFormatters } from './useFormatters';

/** "PDF · 3 pages · 1.2 MB". */
export function usePartDescription({ kind, pageCount, sizeBytes }: PartFile): string {
  const { formatByteSize } = useFormatters();
  const pages = kind === 'pdf' && pageCount ? [t('common.pageCount', { count: pageCount })] : [];
  return [t(`common.partKinds.${kind}`), ...pages, formatByteSize(sizeBytes)].join(' · ');
}
