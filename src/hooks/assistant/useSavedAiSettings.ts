import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AiSettingsFormValues } from '@/forms/aiSettingsForm';
import { useServices } from '@/hooks/common/useServices';

/** A snapshot from when the screen opened, as the form's initial values. */
export function useSavedAiSettings(): UseQueryResult<AiSettingsFormValues> {
  const { assistant } = useServices();
  return useQuery({
    queryKey: ['assistant', 'settings'],
    async queryFn() {
      const { consentAt, ...settings } = await assistant.getSettings();
      return { ...settings, hasConsent: consentAt !== null };
    },
  });
}
