import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorState, SkeletonList } from '@/components/common';
import { useHasOpenReminders, type Occurrences } from '@/hooks/reminders/useOccurrences';
import { useToday } from '@/hooks/reminders/useToday';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { ListedOccurrence } from '@/services/reminders/reminderService';
import { sizes, spacing } from '@/theme';

import { AlertsOffBanner } from './AlertsOffBanner';
import { DateHeading } from './DateHeading';
import { OCCURRENCE_ROW_HEIGHT, OccurrenceRow } from './OccurrenceRow';

/** FlashList's default would keep a new first row out of sight, above the first visible one. */
const VISIBLE_POSITION = { disabled: true };

interface Row {
  occurrence: ListedOccurrence;
  isOverdue: boolean;
  isFirst: boolean;
  isLast: boolean;
}

const getRowKey = ({ occurrence }: Row) => `${occurrence.recordId}/${occurrence.reminder.id}`;

export interface OccurrenceListHandle {
  /** Scrolls down when the header leaves no room for the first row, as the calendar does on a small phone. */
  revealFirstRow(): void;
}

interface OccurrenceListProps extends Occurrences {
  ref?: Ref<OccurrenceListHandle>;
  /** Scrolls with the rows. With it, the rows have no date headings of their own. */
  header?: ReactElement;
  emptyContent?: ReactElement;
}

export function OccurrenceList({ ref, ...props }: OccurrenceListProps): ReactElement {
  const { occurrences, error, requestNextPage, retry, header, emptyContent } = props;
  const today = useToday();
  const hasOpenReminders = useHasOpenReminders();
  const listRef = useRef<FlashListRef<Row>>(null);
  // FlashList's own `getAbsoluteLastScrollOffset` is off by the header's height until the first scroll.
  const scrollOffset = useRef(0);
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);
  useImperativeHandle(ref, () => ({
    revealFirstRow() {
      const list = listRef.current;
      if (!list) return;
      const offset = list.getFirstItemOffset() + OCCURRENCE_ROW_HEIGHT + spacing.lg - list.getWindowSize().height;
      if (offset > scrollOffset.current) list.scrollToOffset({ offset, animated: !isMotionReduced });
    },
  }));
  const rows = useMemo(
    () =>
      (occurrences ?? []).map((occurrence, index, all) => ({
        occurrence,
        isOverdue: occurrence.date < today,
        isFirst: all[index - 1]?.date !== occurrence.date,
        isLast: all[index + 1]?.date !== occurrence.date,
      })),
    [occurrences, today],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) => (
        <>
          {item.isFirst && !header && <DateHeading date={item.occurrence.date} />}
          <OccurrenceRow {...item} />
        </>
      )}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onEndReached={requestNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasOpenReminders && <AlertsOffBanner />}
          {header}
        </View>
      }
      ListEmptyComponent={
        error ? null : occurrences ? emptyContent : <SkeletonList rowHeight={OCCURRENCE_ROW_HEIGHT} />
      }
      ListFooterComponent={
        error && (
          <View style={styles.error}>
            <ErrorState title={t('reminders.loadFailed')} message={getErrorMessage(error)} onRetry={retry} />
          </View>
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: sizes.fabClearance },
  header: { gap: spacing.md },
  error: { paddingTop: spacing.sm },
});
