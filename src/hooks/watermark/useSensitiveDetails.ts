import { useQueries, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import { isCoveredBy } from '@/services/watermark/redactions';
import { isSameDetail, type SensitiveDetail } from '@/services/watermark/sensitiveDetails';
import type { SourcePage } from '@/services/watermark/types';

import type { WatermarkEditorState } from './useWatermarkEditor';

export interface LocatedDetail extends SensitiveDetail {
  source: SourcePage;
  isCovered: boolean;
}

export interface SensitiveDetails {
  /** Of the current page. */
  status: 'pending' | 'error' | 'success';
  details: LocatedDetail[];
  retry(): void;
  /** Details on any included page that are still visible, although the same detail is covered elsewhere. */
  repeats: LocatedDetail[];
  isCheckingOtherPages: boolean;
  unreadablePageCount: number;
}

/** Pages are read only while `isActive`. Their results last as long as the caller, so Cover reopens without a wait. */
export function useSensitiveDetails(
  { selection, redactions }: WatermarkEditorState,
  isActive: boolean,
): SensitiveDetails {
  const { watermark } = useServices();
  const client = useQueryClient();
  const { current, includedPages } = selection;
  const getQueryKey = ({ key }: SourcePage) => ['watermark', 'details', key];
  const isUnread = (source: SourcePage) =>
    (client.getQueryState(getQueryKey(source))?.status ?? 'pending') === 'pending';

  // A PDF page is recognized on demand. The others wait until something is covered, and then go one at a time.
  const hasBoxes = includedPages.some(({ key }) => redactions[key]?.length);
  const nextPage = hasBoxes && !isUnread(current) ? includedPages.find(isUnread) : undefined;
  const queries = useQueries({
    queries: includedPages.map((source) => ({
      queryKey: getQueryKey(source),
      queryFn: () => watermark.findSensitiveDetails(source),
      enabled: isActive && (source.key === current.key || source === nextPage),
    })),
  });

  const allDetails = (isActive ? includedPages : []).flatMap((source, index) =>
    (queries[index]?.data ?? []).map((detail) => ({
      ...detail,
      source,
      isCovered: redactions[source.key]?.some((box) => isCoveredBy(detail.box, box)) ?? false,
    })),
  );
  const coveredDetails = allDetails.filter((detail) => detail.isCovered);
  const currentQuery = queries[includedPages.findIndex(({ key }) => key === current.key)];
  const otherQueries = queries.filter((query) => query !== currentQuery);

  return {
    status: currentQuery?.status ?? 'pending',
    details: allDetails.filter((detail) => detail.source.key === current.key),
    retry: () => void currentQuery?.refetch(),
    repeats: allDetails.filter(
      (detail) => !detail.isCovered && coveredDetails.some((covered) => isSameDetail(covered, detail)),
    ),
    isCheckingOtherPages: hasBoxes && otherQueries.some((query) => query.isPending),
    unreadablePageCount: otherQueries.filter((query) => query.isError).length,
  };
}
