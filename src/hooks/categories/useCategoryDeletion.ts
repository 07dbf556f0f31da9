import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast, showToast, type ConfirmDialogProps } from '@/components/common';
import type { CategoryWithCount } from '@/db/repositories/categoryRepository';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';

interface CategoryDeletion {
  /** Null while no deletion awaits confirmation. */
  dialogProps: ConfirmDialogProps | null;
  requestDeletion(category: CategoryWithCount): void;
}

export function useCategoryDeletion(): CategoryDeletion {
  const { categories } = useServices();
  const [category, setCategory] = useState<CategoryWithCount | null>(null);
  const deletion = useMutation({
    mutationFn: (id: string) => categories.deleteCategory(id),
    onSuccess: () => showToast(t('categories.deleted')),
    onError: showErrorToast,
    onSettled: () => setCategory(null),
  });

  return {
    requestDeletion: setCategory,
    dialogProps: category && {
      isVisible: true,
      title: t('categories.deleteTitle', { name: category.name }),
      message: t('categories.deleteMessage', { count: category.recordCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      isBusy: deletion.isPending,
      onConfirm: () => deletion.mutate(category.id),
      onCancel: () => setCategory(null),
    },
  };
}
