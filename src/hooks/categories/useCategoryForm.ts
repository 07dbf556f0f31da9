import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';

import { categoryFormSchema, type CategoryFormValues } from '@/forms/categoryForm';
import { useHaptics } from '@/hooks/common/useHaptics';
import { useServices } from '@/hooks/common/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { suggestCategoryColor } from '@/services/categories/categoryService';
import type { Category } from '@/services/records/types';

import { useCategories } from './useCategories';

interface CategoryForm {
  control: Control<CategoryFormValues>;
  isDirty: boolean;
  isSaving: boolean;
  submit(): void;
}

/** Edits `category`, or creates one when it is undefined. */
export function useCategoryForm(category: Category | undefined, onSaved: (categoryId: string) => void): CategoryForm {
  const { categories } = useServices();
  const playHaptic = useHaptics();
  const { data: existingCategories = [] } = useCategories();
  const form = useForm<CategoryFormValues>({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: { name: category?.name ?? '', color: category?.color ?? suggestCategoryColor(existingCategories) },
  });

  const save = useMutation({
    async mutationFn(values: CategoryFormValues) {
      if (!category) return (await categories.createCategory(values)).id;
      await categories.updateCategory(category.id, values);
      return category.id;
    },
    onSuccess(categoryId) {
      playHaptic('success');
      onSaved(categoryId);
    },
    onError: (error) => form.setError('name', { message: getErrorMessage(error) }),
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: save.isPending,
    submit: () => void form.handleSubmit((values) => save.mutate(values))(),
  };
}
