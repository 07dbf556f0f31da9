import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, HighlightedText, Icon, PartThumbnail, StatusLine, Text, Touchable } from '@/components/common';
import { t } from '@/i18n';
import type { Quote } from '@/services/assistant/types';
import { sizes, spacing } from '@/theme';

import { openQuote } from './navigation';

function describeLocation({ field, part, page }: Quote): string {
  if (field !== 'text') return t(`search.fields.${field}`);
  return part?.kind === 'pdf' ? t('assistant.quotes.page', { page }) : t(`common.partKinds.${part?.kind ?? 'text'}`);
}

function QuoteRow({ quote }: { quote: Quote }): ReactElement {
  const { record, part, excerpt } = quote;
  return (
    <Touchable onPress={() => openQuote(quote)} style={styles.row}>
      <PartThumbnail part={part ?? record.previews[0]} categoryColor={record.category?.color} />
      <View style={styles.texts}>
        <Text variant="labelLarge">
          {record.title}
          <Text color="onSurfaceVariant">{` · ${describeLocation(quote)}`}</Text>
        </Text>
        <Text color="onSurfaceVariant">
          “<HighlightedText {...excerpt} color="onSurfaceVariant" />”
        </Text>
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" />
    </Touchable>
  );
}

export function QuoteCard({ quotes }: { quotes: Quote[] }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <StatusLine icon={Search} color="primary" label={t('assistant.quotes.heading')} />
      </View>
      {quotes.map((quote, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          <QuoteRow quote={quote} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md + spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  divider: { marginLeft: sizes.thumbnailSmall.width + 2 * spacing.md, marginRight: spacing.lg },
});
