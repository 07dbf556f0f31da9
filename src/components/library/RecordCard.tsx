import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, CategoryBadge, PartThumbnail, StatusLine, Text, ThumbnailFan } from '@/components/common';
import { NextReminderLine } from '@/components/reminders/NextReminderLine';
import { t } from '@/i18n';
import type { RecordSummary } from '@/services/records/types';
import { sizes, spacing } from '@/theme';

import { IndexBadge } from './IndexBadge';

export const RECORD_CARD_HEIGHT = sizes.thumbnailLarge.height + 2 * spacing.sm;

/** The window width, divided by the font scale, below which the fan leaves too little room for the text. */
const MIN_WIDTH_FOR_FAN = 330;
const LONG_TITLE_LENGTH = 32;

function RecordCardContent({ record }: { record: RecordSummary }): ReactElement {
  const { id, title, category, previews, partCount, indexStatus, nextReminder, isConflictCopy } = record;
  const { width, fontScale } = useWindowDimensions();
  const hasFan = width / fontScale >= MIN_WIDTH_FOR_FAN;

  return (
    <Card onPress={() => router.navigate(`/record/${id}`)} style={styles.card}>
      {hasFan ? (
        <ThumbnailFan parts={previews} categoryColor={category?.color} />
      ) : (
        <PartThumbnail size="medium" part={previews[0]} categoryColor={category?.color} />
      )}
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant={title.length > LONG_TITLE_LENGTH || !hasFan ? 'titleMedium' : 'titleLarge'} numberOfLines={3}>
            {title}
          </Text>
          {isConflictCopy && <StatusLine icon={GitCompareArrows} label={t('library.conflictCopy')} color="warning" />}
          {nextReminder && <NextReminderLine reminder={nextReminder} />}
        </View>
        <View style={styles.badges}>
          {category && <CategoryBadge category={category} />}
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.partCount}>
            {partCount > 0 ? t('common.partCount', { count: partCount }) : t('library.noParts')}
          </Text>
          {indexStatus && <IndexBadge status={indexStatus} />}
        </View>
      </View>
    </Card>
  );
}

/** Compared by value: a refetch that shifts the rows gives every unchanged record a new object. */
export const RecordCard = memo(
  RecordCardContent,
  (previous, next) => replaceEqualDeep(previous.record, next.record) === previous.record,
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  details: { flex: 1, gap: spacing.lg, paddingVertical: spacing.xs },
  heading: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  partCount: { flexGrow: 1 },
});
