import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Tag from 'lucide-react-native/icons/tag';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, SkeletonList } from '@/components/common';
import { useLibraryRecords } from '@/hooks/library/useLibraryRecords';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { LibraryFilter, RecordSummary } from '@/services/records/types';
import { sizes, spacing } from '@/theme';

import { RECORD_CARD_HEIGHT, RecordCard } from './RecordCard';

const renderRecord: ListRenderItem<RecordSummary> = ({ item }) => <RecordCard record={item} />;
const getRecordKey = (record: RecordSummary) => record.id;

/** FlashList's default would keep a newly added record out of sight, above the first visible row. */
const VISIBLE_POSITION = { disabled: true };

export function RecordList({ filter }: { filter: LibraryFilter }): ReactElement {
  const { records, error, requestNextPage, retry } = useLibraryRecords(filter);
  const listRef = useRef<FlashListRef<RecordSummary>>(null);
  useScrollToTop(listRef);
  const errorState = error && (
    <ErrorState title={t('library.loadFailed')} message={getErrorMessage(error)} onRetry={retry} />
  );

  if (!records)
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {errorState ?? <SkeletonList rowHeight={RECORD_CARD_HEIGHT} />}
      </ScrollView>
    );
  if (records.length === 0) {
    return (
      <View style={styles.empty}>
        <EmptyState
          icon={filter.type === 'category' ? Tag : Archive}
          title={t(`library.emptyFilter.${filter.type}.title`)}
          message={t(`library.emptyFilter.${filter.type}.message`)}
        />
      </View>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={records}
      renderItem={renderRecord}
      keyExtractor={getRecordKey}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      onEndReached={requestNextPage}
      onEndReachedThreshold={2}
      ListFooterComponent={errorState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: sizes.fabClearance },
  empty: { flex: 1, paddingBottom: sizes.fabClearance - spacing.lg },
});
