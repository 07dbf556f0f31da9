import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast, type ConfirmDialogProps } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';

export function useChatClearing(unsavedDraftCount: number): {
  askForConfirmation(): void;
  dialogProps: ConfirmDialogProps;
} {
  const { assistant } = useServices();
  // The count when the dialog opened, so that its text does not change while the drafts are discarded.
  const [{ isVisible, count }, setDialog] = useState({ isVisible: false, count: 0 });
  const closeDialog = () => setDialog({ isVisible: false, count });
  const clearing = useMutation({
    mutationFn: () => assistant.clearChat(),
    onError: showErrorToast,
    onSettled: closeDialog,
  });

  return {
    askForConfirmation: () => setDialog({ isVisible: true, count: unsavedDraftCount }),
    dialogProps: {
      isVisible,
      title: t('assistant.clear.title'),
      message: count > 0 ? t('assistant.clear.unsavedMessage', { count }) : t('assistant.clear.message'),
      confirmLabel: t('assistant.clear.confirm'),
      isDestructive: true,
      isBusy: clearing.isPending,
      onConfirm: () => clearing.mutate(),
      onCancel: closeDialog,
    },
  };
}
