import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { showErrorToast, showToast, type ConfirmDialogProps } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import { hasErrorCode } from '@/services/ServiceError';
import { goBack } from '@/utils/goBack';

export interface RecordActions {
  setArchived(archived: boolean): void;
  keepConflictCopy(): void;
  retryPart(partId: string): void;
  requestDeletion(): void;
  deletionDialogProps: ConfirmDialogProps;
  /** True from the confirmation on, unless the deletion fails. */
  isBeingDeleted: boolean;
}

export function useRecordActions(recordId: string): RecordActions {
  const { indexing, records } = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const archiving = useMutation({
    mutationFn: (archived: boolean) => records.setArchived(recordId, archived),
    onSuccess: (_result, archived) => showToast(t(archived ? 'record.archivedToast' : 'record.unarchivedToast')),
    onError(error) {
      if (hasErrorCode(error, 'freeLimitReached')) router.navigate('/paywall?reason=unarchive');
      else showErrorToast(error);
    },
  });
  const conflictResolution = useMutation({
    mutationFn: () => records.changeRecord(recordId, () => ({ isConflictCopy: false })),
    onError: showErrorToast,
  });
  const retry = useMutation({ mutationFn: (partId: string) => indexing.retryPart(partId), onError: showErrorToast });
  const deletion = useMutation({
    mutationFn: () => records.deleteRecord(recordId),
    onSuccess() {
      showToast(t('record.deletedToast'));
      goBack();
    },
    onError: showErrorToast,
    onSettled: () => setIsConfirmingDeletion(false),
  });

  return {
    setArchived: archiving.mutate,
    keepConflictCopy: conflictResolution.mutate,
    retryPart: retry.mutate,
    requestDeletion: () => setIsConfirmingDeletion(true),
    isBeingDeleted: deletion.isPending || deletion.isSuccess,
    deletionDialogProps: {
      isVisible: isConfirmingDeletion,
      title: t('record.deleteTitle'),
      message: t('record.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      isBusy: deletion.isPending,
      onConfirm: deletion.mutate,
      onCancel: () => setIsConfirmingDeletion(false),
    },
  };
}
