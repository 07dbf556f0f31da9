import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge, Icon, PartThumbnail, Text, Touchable } from '@/components/common';
import { t } from '@/i18n';
import type { ListedOccurrence } from '@/services/reminders/reminderService';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { describeReminder, getReminderName } from './reminderPresentation';

export const OCCURRENCE_ROW_HEIGHT = sizes.thumbnailSmall.height + 2 * spacing.sm;

/** In a narrower window, measured in text widths, the badge moves under the text. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

interface OccurrenceRowProps {
  occurrence: ListedOccurrence;
  isOverdue: boolean;
  /** The rows of one date form one card. */
  isFirst: boolean;
  isLast: boolean;
}

export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence: { record, reminder },
  isOverdue,
  isFirst,
  isLast,
}: OccurrenceRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGE;
  const name = getReminderName(reminder);
  const subtitle = describeReminder(reminder, record.title);
  const repeatText = reminder.repeat !== 'none' && t(`reminders.repeats.${reminder.repeat}`);
  const overdueText = isOverdue && t(`reminders.overdue.${reminder.type}`);
  const badge = overdueText && <Badge tone="error" label={overdueText} />;

  return (
    <View
      style={[styles.card, { backgroundColor: colors.cardBackground }, isFirst && styles.top, isLast && styles.bottom]}
    >
      {!isFirst && <Divider bold style={styles.divider} />}
      <Touchable
        aria-label={[name, subtitle, repeatText, overdueText].filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/record/${record.id}`)}
        style={styles.row}
      >
        <PartThumbnail part={record.previews[0]} categoryColor={record.category?.color} />
        <View style={styles.texts}>
          <Text variant="titleSmall" numberOfLines={2}>
            {name}
          </Text>
          <Text color="onSurfaceVariant" numberOfLines={2}>
            {subtitle}
          </Text>
          {isNarrow && badge && <View style={styles.badgeLine}>{badge}</View>}
        </View>
        {!isNarrow && badge}
        {repeatText && <Icon icon={Repeat} size={sizes.iconSizeSmall} color="onSurfaceVariant" />}
        <Icon icon={ChevronRight} color="onSurfaceVariant" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { marginLeft: sizes.thumbnailSmall.width + 2 * spacing.sm + spacing.xs, marginRight: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm, paddingRight: spacing.md },
  texts: { flex: 1, marginLeft: spacing.xs },
  badgeLine: { alignItems: 'flex-start', marginTop: spacing.xs },
});
