import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Notice, Text, ThumbnailFan } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import type { Exchange, Filing, RequestPhase } from '@/services/assistant/types';
import { hasErrorCode, ServiceError } from '@/services/ServiceError';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { describeFailure } from './describeFailure';
import { openDraft } from './navigation';
import { ProposalCard } from './ProposalCard';
import { QuoteCard } from './QuoteCard';

interface ExchangeViewProps {
  exchange: Exchange;
  onRetry(exchangeId: number): void;
}

function SentAttachments({ filing: { parts, category } }: { filing: Filing }): ReactElement {
  const filenames = parts.map((part) => part.filename).join(', ');
  return (
    <View accessible role="img" aria-label={t('assistant.attachments', { count: parts.length, filenames })}>
      <ThumbnailFan parts={parts} categoryColor={category?.color} />
    </View>
  );
}

function RequestProgress({ phase }: { phase: RequestPhase }): ReactElement {
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size={sizes.iconSizeMedium} />
      <Text color="onSurfaceVariant" style={styles.progressLabel}>
        {t(`assistant.phases.${phase}`)}
      </Text>
    </View>
  );
}

function RequestFailure({ exchange: { id, error, filing }, onRetry }: ExchangeViewProps): ReactElement {
  // Errors are not stored, so after a relaunch an unanswered exchange has none.
  const { notice, linksToSettings } = describeFailure(error ?? new ServiceError('aiCancelled'));
  const actions = [
    !hasErrorCode(error, 'aiNoText') && { label: t('common.retry'), onPress: () => onRetry(id) },
    linksToSettings && { label: t('assistant.openSettings'), onPress: () => router.navigate('/ai-settings') },
    filing !== null && { label: t('assistant.failures.saveManually'), onPress: () => openDraft(filing.id) },
  ];
  return <Notice {...notice} actions={actions.filter((action) => action !== false)} />;
}

function ExchangeViewContent({ exchange, onRetry }: ExchangeViewProps): ReactElement {
  const { colors } = useAppTheme();
  const { userText, replyText, filing, quotes, phase } = exchange;
  const isSettled = replyText !== null || filing?.isSaved === true;
  // A reply is announced when it arrives, not when the history is shown.
  const [initialReplyText] = useState(replyText);
  useAnnouncement(replyText === initialReplyText ? phase && t(`assistant.phases.${phase}`) : replyText);

  return (
    <View style={styles.exchange}>
      <View style={styles.request}>
        {filing && filing.parts.length > 0 && <SentAttachments filing={filing} />}
        {userText !== '' && (
          <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
            <Text selectable variant="bodyLarge" color="onPrimary">
              {userText}
            </Text>
          </View>
        )}
      </View>
      {/* Plain text: a link or markup from the model stays inert. */}
      {replyText !== null && (
        <Text selectable variant="bodyLarge" style={styles.reply}>
          {replyText}
        </Text>
      )}
      {isSettled && filing && <ProposalCard filing={filing} />}
      {quotes.length > 0 && <QuoteCard quotes={quotes} />}
      {!isSettled &&
        (phase ? <RequestProgress phase={phase} /> : <RequestFailure exchange={exchange} onRetry={onRetry} />)}
    </View>
  );
}

export const ExchangeView = memo(ExchangeViewContent);

const styles = StyleSheet.create({
  exchange: { gap: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
  request: { alignItems: 'flex-end', gap: spacing.sm, paddingLeft: spacing.xxxl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
    borderBottomRightRadius: radii.page,
  },
  reply: { paddingHorizontal: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  progressLabel: { flex: 1 },
});
