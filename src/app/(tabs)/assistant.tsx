import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';

import { BlockedAssistant } from '@/components/assistant/BlockedAssistant';
import { ChatPlaceholder } from '@/components/assistant/ChatPlaceholder';
import { ChatView } from '@/components/assistant/ChatView';
import { ConfirmDialog, IconButton, RootHeader, Screen } from '@/components/common';
import { useAiStatus } from '@/hooks/assistant/useAiStatus';
import { useUnsavedDrafts } from '@/hooks/assistant/useAssistantDrafts';
import { useChat } from '@/hooks/assistant/useChat';
import { useChatClearing } from '@/hooks/assistant/useChatClearing';
import { t } from '@/i18n';

export default function AssistantScreen(): ReactElement {
  const { data: status, error, refetch } = useAiStatus();
  const chat = useChat();
  const unsavedDrafts = useUnsavedDrafts();
  const clearing = useChatClearing(unsavedDrafts.length);
  const host = status?.remainingSteps.length === 0 ? status.host : null;

  return (
    <Screen edges={['top']}>
      <RootHeader title={t('common.tabs.assistant')}>
        {/* Also while blocked: withdrawing consent must not strand the history. */}
        {Boolean(chat.exchanges?.length) && (
          <IconButton
            icon={SquarePen}
            label={t('assistant.clear.action')}
            color="onSurfaceVariant"
            onPress={clearing.askForConfirmation}
          />
        )}
        {host !== null && (
          <IconButton
            icon={SlidersHorizontal}
            label={t('assistant.settings.title')}
            color="onSurfaceVariant"
            onPress={() => router.navigate('/ai-settings')}
          />
        )}
      </RootHeader>
      {!status && <ChatPlaceholder error={error} onRetry={refetch} />}
      {status && host === null && (
        <BlockedAssistant remainingSteps={status.remainingSteps} unsavedDrafts={unsavedDrafts} />
      )}
      {host !== null && <ChatView chat={chat} host={host} unsavedDrafts={unsavedDrafts} />}
      <ConfirmDialog {...clearing.dialogProps} />
    </Screen>
  );
}
