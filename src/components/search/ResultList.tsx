import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, StatusLine } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { SearchResults } from '@/hooks/search/useSearchResults';
import { t } from '@/i18n';
import type { SearchHit } from '@/services/search/types';
import { spacing } from '@/theme';

import { HitCard } from './HitCard';

/** FlashList's default would keep a result that indexing adds at the top out of sight. */
const VISIBLE_POSITION = { disabled: true };

const getHitKey = ({ record, field, part }: SearchHit) => `${record.id}/${part?.id ?? field}`;

function describeCount({ exactHitCount: count, hasMoreExactHits }: SearchResults): string {
  if (count === 0) return t('search.noExactResults');
  return t(hasMoreExactHits ? 'search.partialResultCount' : 'search.resultCount', { count });
}

interface ResultListProps {
  results: SearchResults;
  unfinishedPartCount: number;
  footer: ReactElement | null;
  onOpenHit(hit: SearchHit): void;
  onEndReached(): void;
}

export function ResultList({
  results,
  unfinishedPartCount,
  footer,
  onOpenHit,
  onEndReached,
}: ResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<SearchHit>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [results.query]);
  const countText = describeCount(results);
  useAnnouncement(countText);

  return (
    <FlashList
      ref={listRef}
      testID="result-list"
      data={results.hits}
      keyExtractor={getHitKey}
      renderItem={({ item, index }) => (
        <>
          {index === results.exactHitCount && (
            <View style={index > 0 && styles.closeMatches}>
              <SectionHeader title={t('search.closeMatches')} detail={t('search.closeMatchesDetail')} />
            </View>
          )}
          <HitCard hit={item} onOpen={onOpenHit} />
        </>
      )}
      ListHeaderComponent={
        <View style={styles.summary}>
          <SectionHeader title={countText} />
          {unfinishedPartCount > 0 && (
            <View style={styles.processing}>
              <StatusLine icon={Clock} label={t('search.processing', { count: unfinishedPartCount })} color="warning" />
            </View>
          )}
        </View>
      }
      ListFooterComponent={footer}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  processing: { flexShrink: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  closeMatches: { marginTop: spacing.xs },
});
