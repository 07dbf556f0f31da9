import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { ChipRow, FilterChip } from '@/components/common';
import { t } from '@/i18n';
import type { Category, LibraryFilter } from '@/services/records/types';

interface LibraryFiltersProps {
  categories: Category[];
  filter: LibraryFilter;
  onChange(filter: LibraryFilter): void;
}

export function LibraryFilters({ categories, filter, onChange }: LibraryFiltersProps): ReactElement {
  return (
    <ChipRow>
      <FilterChip
        label={t('library.all')}
        isSelected={filter.type === 'all'}
        onPress={() => onChange({ type: 'all' })}
      />
      {categories.map(({ id, name }) => (
        <FilterChip
          key={id}
          label={name}
          isSelected={filter.type === 'category' && filter.categoryId === id}
          onPress={() => onChange({ type: 'category', categoryId: id })}
        />
      ))}
      <FilterChip
        label={t('common.archived')}
        isSelected={filter.type === 'archived'}
        onPress={() => onChange({ type: 'archived' })}
      />
      <FilterChip icon={Tags} label={t('library.editCategories')} onPress={() => router.navigate('/categories')} />
    </ChipRow>
  );
}
