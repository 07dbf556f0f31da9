import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button, Card, CategoryBadge, StatusLine, Text } from '@/components/common';
import { describeReminder, getReminderName } from '@/components/reminders/reminderPresentation';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import type { Filing } from '@/services/assistant/types';
import { getCurrentDueDate } from '@/services/reminders/recurrence';
import { spacing } from '@/theme';

import { openDraft, openRecord } from './navigation';

const LABEL_WIDTH = 80;

function FieldRow({
  label,
  hasDivider = true,
  children,
}: PropsWithChildren<{ label: string; hasDivider?: boolean }>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {hasDivider && <Divider />}
      <View accessible style={[styles.field, !isLargeText && styles.inline]}>
        <Text color="onSurfaceVariant" style={!isLargeText && styles.label}>
          {label}
        </Text>
        <View style={[styles.value, !isLargeText && styles.fill]}>{children}</View>
      </View>
    </>
  );
}

/** Shows the draft as it is now, so that it includes changes from an unfinished review. */
export function ProposalCard({ filing }: { filing: Filing }): ReactElement {
  const { formatDate } = useFormatters();
  const { id, isSaved, title, category, reminders } = filing;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {isSaved ? (
          <StatusLine icon={CircleCheck} color="success" label={t('assistant.proposal.savedHeading')} />
        ) : (
          <>
            <StatusLine icon={Sparkles} color="primary" label={t('assistant.proposal.heading')} />
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('assistant.proposal.unsaved')}
            </Text>
          </>
        )}
      </View>
      <FieldRow label={t('assistant.proposal.title')} hasDivider={false}>
        <Text variant="titleMedium">{title.trim() || t('library.keptDraft.untitled')}</Text>
      </FieldRow>
      {category && (
        <FieldRow label={t('assistant.proposal.category')}>
          <CategoryBadge category={category} />
        </FieldRow>
      )}
      {reminders.map((reminder) => (
        <FieldRow key={reminder.id} label={t('assistant.proposal.reminder')}>
          <Text variant="titleSmall">{getReminderName(reminder)}</Text>
          <Text color="onSurfaceVariant">
            {describeReminder(
              reminder,
              formatDate(getCurrentDueDate(reminder)),
              reminder.repeat !== 'none' && t(`reminders.repeats.${reminder.repeat}`),
            )}
          </Text>
        </FieldRow>
      ))}
      <Button
        variant={isSaved ? 'tonal' : 'contained'}
        label={t(isSaved ? 'assistant.proposal.open' : 'assistant.proposal.review')}
        onPress={() => (isSaved ? openRecord(id) : openDraft(id))}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  field: { gap: spacing.xs, paddingVertical: spacing.sm + spacing.xxs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  label: { width: LABEL_WIDTH },
  value: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  action: { marginTop: spacing.xs },
});
