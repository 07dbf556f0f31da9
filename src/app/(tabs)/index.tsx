import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FloatingButton, RootHeader, Screen } from '@/components/common';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { KeptDraftNotice } from '@/components/library/KeptDraftNotice';
import { LibraryFilters } from '@/components/library/LibraryFilters';
import { RecordList } from '@/components/library/RecordList';
import { UsageCounter } from '@/components/library/UsageCounter';
import { useLibraryFilter } from '@/hooks/library/useLibraryFilter';
import { useLibraryUsage } from '@/hooks/library/useLibraryUsage';
import { t } from '@/i18n';

function openEditor(): void {
  router.navigate('/editor');
}

export default function LibraryScreen(): ReactElement {
  const { data: usage, isPending } = useLibraryUsage();
  const { categories, filter, setFilter } = useLibraryFilter();
  const isEmpty = usage !== undefined && usage.activeCount + usage.archivedCount === 0;

  return (
    <Screen edges={['top']}>
      <RootHeader title={t('common.tabs.index')}>{usage && <UsageCounter usage={usage} />}</RootHeader>
      {!isPending && !isEmpty && <LibraryFilters categories={categories} filter={filter} onChange={setFilter} />}
      <KeptDraftNotice />
      {isEmpty ? (
        <EmptyLibrary onAddRecord={openEditor} />
      ) : (
        // The key gives each filter its own scroll position and page count.
        <RecordList key={JSON.stringify(filter)} filter={filter} />
      )}
      {!isPending && !isEmpty && (
        <FloatingButton label={t('common.add')} accessibilityLabel={t('library.addRecord')} onPress={openEditor} />
      )}
    </Screen>
  );
}
