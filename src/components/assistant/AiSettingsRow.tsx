import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/common';
import { useAiStatus } from '@/hooks/assistant/useAiStatus';
import { t } from '@/i18n';
import type { AiStatus } from '@/services/assistant/aiSettings';

function describeStatus({ host, remainingSteps }: AiStatus): string {
  if (host === null) return t('assistant.settings.off');
  return remainingSteps.length > 0 ? t('assistant.settings.unfinished') : t('assistant.settings.on', { host });
}

export function AiSettingsRow(): ReactElement {
  const { data: status, isError } = useAiStatus();
  // The blank subtitle reserves the row's height while the status loads.
  const fallbackSubtitle = isError ? t('assistant.settings.loadFailed') : ' ';
  return (
    <ListRow
      icon={Sparkles}
      title={t('assistant.settings.title')}
      subtitle={status ? describeStatus(status) : fallbackSubtitle}
      hasChevron
      onPress={() => router.navigate('/ai-settings')}
    />
  );
}
