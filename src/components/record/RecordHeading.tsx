import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, CategoryBadge, Text } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { t } from '@/i18n';
import type { RecordDetail } from '@/services/records/types';
import { spacing } from '@/theme';

const LONG_TITLE_LENGTH = 40;

/** A record's title, badges, part count and date. */
export function RecordHeading({ record }: { record: RecordDetail }): ReactElement {
  const { formatDate } = useFormatters();
  const { title, category, archived, parts, createdAt } = record;
  const added = t('record.added', { date: formatDate(createdAt) });

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'titleLarge' : 'headlineMedium'}
          selectable
          style={styles.title}
        >
          {title}
        </Text>
        {category && <CategoryBadge category={category} />}
        {archived && <Badge icon={Archive} label={t('common.archived')} />}
      </View>
      <Text color="onSurfaceVariant">
        {parts.length > 0 ? `${t('common.partCount', { count: parts.length })} · ${added}` : added}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
