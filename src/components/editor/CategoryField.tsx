import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryFormSheet } from '@/components/categories/CategoryFormSheet';
import { CategoryTile } from '@/components/categories/CategoryTile';
import { BottomSheet, Button, CategoryBadge, ChoiceRow, PickerField, Text } from '@/components/common';
import type { DraftCategory } from '@/hooks/editor/useDraftCategory';
import { t } from '@/i18n';
import type { Category } from '@/services/records/types';

interface CategoryFieldProps {
  categories: Category[];
  selected: DraftCategory | null;
  onChange(categoryId: string | null): void;
}

export function CategoryField({ categories, selected, onChange }: CategoryFieldProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'picker' | 'form' | null>(null);

  function chooseCategory(categoryId: string | null): void {
    setOpenSheet(null);
    onChange(categoryId);
  }

  return (
    <>
      <PickerField
        label={t('editor.category.label')}
        valueText={selected?.name ?? t('editor.category.none')}
        onPress={() => setOpenSheet('picker')}
      >
        {selected ? (
          <CategoryBadge category={selected} />
        ) : (
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {t('editor.category.none')}
          </Text>
        )}
      </PickerField>
      <BottomSheet
        isVisible={openSheet === 'picker'}
        title={t('editor.category.sheetTitle')}
        onDismiss={() => setOpenSheet(null)}
      >
        <View role="radiogroup">
          <ChoiceRow
            role="radio"
            title={t('editor.category.none')}
            isSelected={!selected}
            onPress={() => chooseCategory(null)}
          />
          {categories.map(({ id, name, color }) => (
            <ChoiceRow
              key={id}
              role="radio"
              title={name}
              leading={<CategoryTile color={color} />}
              isSelected={id === selected?.id}
              onPress={() => chooseCategory(id)}
            />
          ))}
        </View>
        <Button variant="tonal" icon={Plus} label={t('categories.create')} onPress={() => setOpenSheet('form')} />
      </BottomSheet>
      {openSheet === 'form' && <CategoryFormSheet onSaved={chooseCategory} onDismiss={() => setOpenSheet('picker')} />}
    </>
  );
}
