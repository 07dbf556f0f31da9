import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HighlightedText, Icon, IconButton, Text, Touchable } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { MatchStep, ViewerPosition } from '@/hooks/viewer/useViewerPosition';
import { t } from '@/i18n';
import type { Excerpt } from '@/services/search/types';
import { radii, sizes, spacing, typography, useAppTheme } from '@/theme';

const EXCERPT_LINE_COUNT = 2;
/** The lead-in that leaves room for the match within the lines shown. */
const MAX_LEAD_LENGTH = 32;

function replaceLead({ text, ranges }: Excerpt, length: number, lead: string): Excerpt {
  const distance = lead.length - length;
  return {
    text: lead + text.slice(length),
    ranges: ranges.map(({ start, end }) => ({ start: start + distance, end: end + distance })),
  };
}

function shortenLead(excerpt: Excerpt): Excerpt {
  const matchStart = excerpt.ranges[0]?.start ?? 0;
  if (matchStart <= MAX_LEAD_LENGTH) return excerpt;
  const spaceIndex = excerpt.text.indexOf(' ', matchStart - MAX_LEAD_LENGTH);
  return replaceLead(excerpt, spaceIndex >= 0 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart, '…');
}

/** Names the excerpt's page once the user has scrolled away from it. */
function formatExcerpt({ excerpt, page }: MatchStep, shownPage: number): Excerpt {
  return replaceLead(shortenLead(excerpt), 0, page === shownPage ? '' : t('viewer.matches.excerptPrefix', { page }));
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
        <Touchable onPress={() => goToStep(stepIndex)} style={[styles.excerpt, { borderColor: colors.outlineVariant }]}>
          <HighlightedText
            {...formatExcerpt(step, position.page)}
            numberOfLines={EXCERPT_LINE_COUNT}
            style={{ minHeight }}
          />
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
