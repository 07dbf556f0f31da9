import type { LucideIcon } from 'lucide-react-native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ScanText from 'lucide-react-native/icons/scan-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Type from 'lucide-react-native/icons/type';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, HighlightedText, PartThumbnail, StatusLine } from '@/components/common';
import { t } from '@/i18n';
import type { SearchField, SearchHit } from '@/services/search/types';
import { sizes, spacing } from '@/theme';

export const MIN_HIT_CARD_HEIGHT = sizes.thumbnailMedium.height + 2 * spacing.md;

const FIELD_ICONS: Record<SearchField, LucideIcon> = {
  title: Type,
  note: StickyNote,
  filename: Paperclip,
  text: ScanText,
};

function describeLocation({ field, part, page }: SearchHit): string {
  if (field !== 'text') return t(`search.fields.${field}`);
  if (part?.kind === 'pdf') return t('search.fields.pdf', { page });
  const partNumber = (part?.position ?? 0) + 1;
  return t(part?.kind === 'image' ? 'search.fields.image' : 'search.fields.text', { partNumber });
}

function HitCardContent({ hit, onOpen }: { hit: SearchHit; onOpen(hit: SearchHit): void }): ReactElement {
  const { record, field, part, excerpt } = hit;
  // A title hit's excerpt is the title itself.
  const title = field === 'title' ? excerpt : { text: record.title, ranges: [] };

  return (
    <Card onPress={() => onOpen(hit)} style={styles.card}>
      <PartThumbnail size="medium" part={part ?? record.previews[0]} categoryColor={record.category?.color} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <HighlightedText
            {...title}
            variant="titleMedium"
            numberOfLines={field === 'title' ? undefined : 2}
            style={styles.title}
          />
          {record.archived && <Badge label={t('common.archived')} />}
        </View>
        <StatusLine icon={FIELD_ICONS[field]} label={describeLocation(hit)} color="primary" variant="labelMedium" />
        {field !== 'title' && <HighlightedText {...excerpt} color="onSurfaceVariant" style={styles.excerpt} />}
      </View>
    </Card>
  );
}

export const HitCard = memo(HitCardContent);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm, padding: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  title: { flexShrink: 1 },
  excerpt: { marginTop: spacing.xxs },
});
