import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Notice, SkeletonList } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { useUnfinishedPartCount } from '@/hooks/search/useUnfinishedPartCount';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { SearchHit } from '@/services/search/types';
import { hasErrorCode } from '@/services/ServiceError';
import { spacing } from '@/theme';

import { MIN_HIT_CARD_HEIGHT } from './HitCard';
import { ResultList } from './ResultList';

/** One word of this length still fits a line on a small phone. */
const MAX_QUOTED_LENGTH = 24;

function shortenQuery(query: string): string {
  const characters = [...query];
  return characters.length > MAX_QUOTED_LENGTH ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…` : query;
}

function navigateToHit({ record, part, page }: SearchHit, query: string): void {
  if (!part) return router.navigate(`/record/${record.id}`);
  const textParams = page === null ? {} : { page, query };
  router.navigate({ pathname: '/viewer', params: { recordId: record.id, partId: part.id, ...textParams } });
}

function NothingFound({ query, unfinishedPartCount }: { query: string; unfinishedPartCount: number }): ReactElement {
  useAnnouncement(t('search.emptyTitle'));
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage', { query: shortenQuery(query) })}
    >
      {unfinishedPartCount > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('search.processing', { count: unfinishedPartCount })}
          message={t('search.processingMessage')}
        />
      )}
    </EmptyState>
  );
}

function SearchError({ title, error, onRetry }: { title: string; error: Error; onRetry(): void }): ReactElement {
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'queryTooLong')) return <Notice tone="error" title={title} message={message} />;
  return <ErrorState title={title} message={message} onRetry={onRetry} />;
}

interface QueryResultsProps {
  query: string;
  /** Called with the query whose result was opened. */
  onOpenResult(query: string): void;
}

export function QueryResults({ query, onOpenResult }: QueryResultsProps): ReactElement {
  const { results, error, requestNextPage, retry } = useSearchResults(query);
  const unfinishedPartCount = useUnfinishedPartCount();
  const answeredQuery = results?.query ?? query;
  const openHit = useCallback(
    (hit: SearchHit) => {
      Keyboard.dismiss();
      onOpenResult(answeredQuery);
      navigateToHit(hit, answeredQuery);
    },
    [answeredQuery, onOpenResult],
  );

  if (results && results.hits.length > 0) {
    return (
      <ResultList
        results={results}
        unfinishedPartCount={unfinishedPartCount}
        footer={error && <SearchError title={t('search.nextPageErrorTitle')} error={error} onRetry={retry} />}
        onOpenHit={openHit}
        onEndReached={requestNextPage}
      />
    );
  }
  if (results && !error) return <NothingFound query={answeredQuery} unfinishedPartCount={unfinishedPartCount} />;
  return (
    <View style={styles.content}>
      {error ? (
        <SearchError title={t('search.errorTitle')} error={error} onRetry={retry} />
      ) : (
        <SkeletonList rowHeight={MIN_HIT_CARD_HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
