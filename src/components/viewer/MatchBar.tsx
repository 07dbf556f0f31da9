import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HighlightedText, Icon, IconButton, Text, Touchable } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { ViewerPosition } from '@/hooks/viewer/useViewerPosition';
import { t } from '@/i18n';
import type { Excerpt } from '@/services/search/types';
import { radii, sizes, spacing, typography, useAppTheme } from '@/theme';

const EXCERPT_LINE_COUNT = 2;
/** The lead-in that leaves room for the match within the lines shown. */
const MAX_LEAD_LENGTH = 32;

function shortenLead({ text, ranges }: Excerpt): Excerpt {
  const matchStart = ranges[0]?.start ?? 0;
  if (matchStart <= MAX_LEAD_LENGTH) return { text, ranges };
  const spaceIndex = text.indexOf(' ', matchStart - MAX_LEAD_LENGTH);
  const cutIndex = spaceIndex >= 0 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
  return {
    text: `…${text.slice(cutIndex)}`,
    ranges: ranges.map(({ start, end }) => ({ start: start - cutIndex + 1, end: end - cutIndex + 1 })),
  };
}

interface MatchBarProps {
  query: string;
  position: ViewerPosition;
  /** For a view that cannot highlight. Pressing the excerpt returns to its page. */
  hasExcerpt: boolean;
}

export function MatchBar({ query, position, hasExcerpt }: MatchBarProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { steps, stepIndex, goToStep } = position;
  const step = steps[stepIndex];
  const positionLabel = t('viewer.matches.position', { position: stepIndex + 1, count: steps.length });
  // A constant height: the PDF view above would jump whenever it is resized.
  const minHeight = EXCERPT_LINE_COUNT * typography.bodyMedium.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(step ? positionLabel : null);

  if (!step) return null;
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceContainerHigh }]}>
      {hasExcerpt && (
        <Touchable
          accessibilityHint={t('viewer.pageLabel', { page: step.page })}
          onPress={() => goToStep(stepIndex)}
          style={[styles.excerpt, { borderColor: colors.outlineVariant }]}
        >
          <HighlightedText {...shortenLead(step.excerpt)} numberOfLines={EXCERPT_LINE_COUNT} style={{ minHeight }} />
        </Touchable>
      )}
      <View style={styles.controls}>
        <Icon icon={Search} color="onSurfaceVariant" size={sizes.iconSizeMedium} />
        <View style={styles.texts}>
          <Text variant="bodyLarge" numberOfLines={1} style={styles.query}>
            {query}
          </Text>
          <Text color="onSurfaceVariant">{positionLabel}</Text>
        </View>
        <IconButton
          icon={ChevronUp}
          label={t('viewer.matches.previous')}
          disabled={stepIndex === 0}
          onPress={() => goToStep(stepIndex - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('viewer.matches.next')}
          disabled={stepIndex === steps.length - 1}
          onPress={() => goToStep(stepIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginVertical: spacing.sm, borderRadius: radii.sheet, overflow: 'hidden' },
  excerpt: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  controls: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.lg + spacing.xs },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.md,
    marginRight: spacing.xs,
  },
  query: { flexShrink: 1 },
});
