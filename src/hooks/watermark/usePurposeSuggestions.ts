import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';

const SUGGESTION_NAMES = ['rental', 'bank', 'employer', 'hotel', 'visa'] as const;
const MAX_RECENT_COUNT = 3;

interface PurposeSuggestion {
  label: string;
  purpose: string;
  isRecent: boolean;
}

/** Returns the user's own recent purposes, then the built-in ones. */
export function usePurposeSuggestions(): PurposeSuggestion[] {
  const { watermark } = useServices();
  const { data: recentPurposes = [] } = useQuery({
    queryKey: ['watermark', 'recentPurposes'],
    queryFn: () => watermark.listRecentPurposes(),
    meta: { invalidatedBy: ['exportsChanged', 'recordsChanged'] },
  });
  const builtIn = SUGGESTION_NAMES.map((name) => ({
    label: t(`watermark.suggestions.${name}.label`),
    purpose: t(`watermark.suggestions.${name}.purpose`),
    isRecent: false,
  }));
  const recent = recentPurposes
    .filter((purpose) => !builtIn.some((suggestion) => suggestion.purpose === purpose))
    .slice(0, MAX_RECENT_COUNT)
    .map((purpose) => ({ label: purpose, purpose, isRecent: true }));
  return [...recent, ...builtIn];
}
