import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow, EmptyState, FilterChip, Footnote, SectionHeader } from '@/components/common';
import { t } from '@/i18n';
import { spacing } from '@/theme';

interface SearchIntroductionProps {
  recentQueries: string[];
  onSelectQuery(query: string): void;
  onClearQueries(): void;
}

/** What the Search tab shows until the query is long enough. */
export function SearchIntroduction({
  recentQueries,
  onSelectQuery,
  onClearQueries,
}: SearchIntroductionProps): ReactElement {
  return (
    <>
      {recentQueries.length > 0 && (
        <>
          <View style={styles.header}>
            <SectionHeader
              title={t('search.recent')}
              action={{ label: t('search.clearRecent'), onPress: onClearQueries }}
            />
          </View>
          <ChipRow>
            {recentQueries.map((query) => (
              <FilterChip key={query} icon={History} label={query} onPress={() => onSelectQuery(query)} />
            ))}
          </ChipRow>
        </>
      )}
      <EmptyState icon={Search} hasHighlight title={t('search.idleTitle')} message={t('search.idleMessage')}>
        <Footnote icon={Smartphone} text={t('search.idleFootnote')} />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
