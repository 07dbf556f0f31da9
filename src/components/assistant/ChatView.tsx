import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useComposerDraft } from '@/hooks/assistant/useAssistantDrafts';
import type { Chat } from '@/hooks/assistant/useChat';
import { useComposer } from '@/hooks/assistant/useComposer';
import type { Exchange } from '@/services/assistant/types';
import type { Draft } from '@/services/drafts/types';
import { spacing } from '@/theme';

import { ChatPlaceholder } from './ChatPlaceholder';
import { ChatWelcome } from './ChatWelcome';
import { ComposerPanel } from './ComposerPanel';
import { ExchangeView } from './ExchangeView';
import { UnsavedDraftNotice } from './UnsavedDraftNotice';

interface ChatViewProps {
  chat: Chat;
  host: string;
  unsavedDrafts: Draft[];
}

function Conversation({
  chat,
  host,
  unsavedDrafts,
  exchanges,
  composerDraft,
}: ChatViewProps & { exchanges: Exchange[]; composerDraft: Draft }): ReactElement {
  const composer = useComposer(composerDraft);
  const listRef = useRef<FlatList<Exchange>>(null);
  const [latest] = exchanges;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [latest?.id]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <UnsavedDraftNotice
        drafts={unsavedDrafts.filter(({ id }) => id !== composerDraft.id && id !== latest?.filing?.id)}
      />
      {latest ? (
        // Inverted, so that the latest exchange stays above the composer when the keyboard opens or a reply arrives.
        <FlatList
          ref={listRef}
          inverted
          data={exchanges}
          keyExtractor={(exchange) => String(exchange.id)}
          renderItem={({ item }) => <ExchangeView exchange={item} onRetry={chat.retryExchange} />}
          onEndReached={chat.loadOlderExchanges}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        />
      ) : (
        <ChatWelcome composer={composer} />
      )}
      <ComposerPanel composer={composer} host={host} isRequestActive={exchanges.some(({ phase }) => phase !== null)} />
    </KeyboardAvoidingView>
  );
}

export function ChatView(props: ChatViewProps): ReactElement {
  const { exchanges, error, reloadChat } = props.chat;
  const draftQuery = useComposerDraft();
  if (exchanges && draftQuery.data)
    return <Conversation {...props} exchanges={exchanges} composerDraft={draftQuery.data} />;
  return <ChatPlaceholder error={error ?? draftQuery.error} onRetry={error ? reloadChat : draftQuery.refetch} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
});
