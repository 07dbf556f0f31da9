import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, ColorSwatch, FormSheet, FormTextField, SectionHeader } from '@/components/common';
import { MAX_CATEGORY_NAME_LENGTH } from '@/forms/categoryForm';
import { useCategoryForm } from '@/hooks/categories/useCategoryForm';
import { t } from '@/i18n';
import { CATEGORY_COLORS, type Category, type CategoryColor } from '@/services/records/types';
import { spacing, useAppTheme, useCategoryColors } from '@/theme';

interface CategoryFormSheetProps {
  /** The category to edit; without one, the sheet creates a category. */
  category?: Category;
  onSaved(categoryId: string): void;
  onDismiss(): void;
}

function CategorySwatch({ color, ...props }: { color: CategoryColor; isSelected: boolean; onPress(): void }) {
  const { container, onContainer } = useCategoryColors(color);
  // The dark containers are hard to tell apart at this size, so a swatch always shows the lighter color.
  const [fill, check] = useAppTheme().dark ? [onContainer, container] : [container, onContainer];
  return (
    <View style={styles.swatch}>
      <ColorSwatch color={fill} checkColor={check} label={t(`categories.colors.${color}`)} {...props} />
    </View>
  );
}

export function CategoryFormSheet({ category, onSaved, onDismiss }: CategoryFormSheetProps): ReactElement {
  const { control, isDirty, isSaving, submit } = useCategoryForm(category, onSaved);
  return (
    <FormSheet title={t(category ? 'categories.edit' : 'categories.create')} isDirty={isDirty} onDismiss={onDismiss}>
      <FormTextField
        control={control}
        name="name"
        label={t('categories.name')}
        background="cardBackground"
        counterLimit={MAX_CATEGORY_NAME_LENGTH}
        autoFocus={!category}
        returnKeyType="done"
      />
      <View>
        <SectionHeader title={t('categories.color')} />
        <Controller
          control={control}
          name="color"
          render={({ field }) => (
            <View role="radiogroup" aria-label={t('categories.color')} style={styles.swatches}>
              {CATEGORY_COLORS.map((color) => (
                <CategorySwatch
                  key={color}
                  color={color}
                  isSelected={field.value === color}
                  onPress={() => field.onChange(color)}
                />
              ))}
            </View>
          )}
        />
      </View>
      <Button
        size="large"
        label={t(category ? 'categories.submitEdit' : 'categories.submitNew')}
        loading={isSaving}
        onPress={submit}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  swatch: { width: '25%', alignItems: 'center' },
});
