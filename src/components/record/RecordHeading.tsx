import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, CategoryBadge, Text } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { t } from '@/i18n';
import type { RecordDetail } from '@/services/records/types';
import { spacing } from '@/theme';

/** A longer note starts collapsed, so that it does not push the reminders out of reach. */
const LONG_NOTE = { characterCount: 500, lineCount: 10 };
const COLLAPSED_LINE_COUNT = 6;

function Note({ note }: { note: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = note.length > LONG_NOTE.characterCount || note.split('\n').length > LONG_NOTE.lineCount;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View>
      <Text
        variant="bodyLarge"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {note}
      </Text>
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'record.collapseNote' : 'record.expandNote')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

/** A record's title, badges, date and note. */
export function RecordHeading({ record }: { record: RecordDetail }): ReactElement {
  const { formatDate } = useFormatters();
  const { title, category, archived, parts, createdAt, note } = record;
  const added = t('record.added', { date: formatDate(createdAt) });

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="headlineMedium" selectable style={styles.title}>
            {title}
          </Text>
          {category && <CategoryBadge category={category} />}
          {archived && <Badge icon={Archive} label={t('common.archived')} />}
        </View>
        <Text color="onSurfaceVariant">
          {parts.length > 0 ? `${t('common.partCount', { count: parts.length })} · ${added}` : added}
        </Text>
      </View>
      {note.trim() !== '' && <Note note={note.trim()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  titles: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  title: { flexGrow: 1, maxWidth: '100%' },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
