import { useState, type ReactElement } from 'react';

import { RootHeader, Screen } from '@/components/common';
import { QueryResults } from '@/components/search/QueryResults';
import { SearchField } from '@/components/search/SearchField';
import { SearchIntroduction } from '@/components/search/SearchIntroduction';
import { useRecentQueries } from '@/hooks/search/useRecentQueries';
import { t } from '@/i18n';
import { isSearchableQuery } from '@/services/search/parseQuery';

export default function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const { recentQueries, addRecentQuery, clearRecentQueries } = useRecentQueries();
  const query = text.trim();
  const isSearching = isSearchableQuery(query);

  function submitQuery(): void {
    if (isSearching) addRecentQuery(query);
  }

  return (
    <Screen edges={['top']}>
      {!isSearching && <RootHeader title={t('common.tabs.search')} />}
      <SearchField value={text} onChange={setText} onSubmit={submitQuery} />
      {isSearching ? (
        <QueryResults query={query} onOpenResult={addRecentQuery} />
      ) : (
        <SearchIntroduction recentQueries={recentQueries} onSelectQuery={setText} onClearQueries={clearRecentQueries} />
      )}
    </Screen>
  );
}
