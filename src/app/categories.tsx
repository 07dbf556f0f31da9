import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CategoryFormSheet } from '@/components/categories/CategoryFormSheet';
import { CategoryRow } from '@/components/categories/CategoryRow';
import { CATEGORY_TILE_SIZE } from '@/components/categories/CategoryTile';
import {
  Button,
  CardGroup,
  ConfirmDialog,
  EmptyState,
  ErrorState,
  Footer,
  Footnote,
  Screen,
  SkeletonList,
  StackHeader,
} from '@/components/common';
import { useCategories } from '@/hooks/categories/useCategories';
import { useCategoryDeletion } from '@/hooks/categories/useCategoryDeletion';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { Category } from '@/services/records/types';
import { sizes, spacing } from '@/theme';

export default function CategoriesScreen(): ReactElement {
  const { data: categories, error, isPending, refetch } = useCategories();
  const { dialogProps, requestDeletion } = useCategoryDeletion();
  const [form, setForm] = useState<{ category?: Category } | null>(null);
  const closeForm = () => setForm(null);

  return (
    <Screen>
      <StackHeader title={t('categories.title')} />
      {categories?.length === 0 && !error ? (
        <EmptyState icon={Tags} title={t('categories.empty.title')} message={t('categories.empty.message')} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {isPending && <SkeletonList rowHeight={sizes.inputHeight} />}
          {error && (
            <ErrorState title={t('categories.loadFailed')} message={getErrorMessage(error)} onRetry={refetch} />
          )}
          {categories && !error && (
            <>
              <CardGroup dividerInset={spacing.lg + CATEGORY_TILE_SIZE + spacing.md}>
                {categories.map((category) => (
                  <CategoryRow
                    key={category.id}
                    category={category}
                    onEdit={() => setForm({ category })}
                    onDelete={() => requestDeletion(category)}
                  />
                ))}
              </CardGroup>
              <Footnote text={t('categories.footnote')} />
            </>
          )}
        </ScrollView>
      )}
      <Footer>
        <Button size="large" icon={Plus} label={t('categories.create')} onPress={() => setForm({})} />
      </Footer>
      {form && <CategoryFormSheet category={form.category} onSaved={closeForm} onDismiss={closeForm} />}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm } });
