import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { showErrorToast, showToast, type ConfirmDialogProps } from '@/components/common';
import type { ReminderFormValues } from '@/forms/reminderForm';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHaptics } from '@/hooks/common/useHaptics';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import type { Reminder } from '@/services/reminders/types';
import { goBack } from '@/utils/goBack';

import { useCompletion } from './useCompletion';
import { useReminderForm, type ReminderForm } from './useReminderForm';

interface ReminderEditorState {
  form: ReminderForm;
  save(): void;
  isSaving: boolean;
  saveError: Error | null;
  setDone(date: string, isDone: boolean): void;
  requestDeletion(): void;
  deletionDialogProps: ConfirmDialogProps;
  discardDialogProps: ConfirmDialogProps;
}

/** Edits `previous`, or adds a reminder when it is undefined. Every action that succeeds closes the screen. */
export function useReminderEditor(recordId: string, previous: Reminder | undefined): ReminderEditorState {
  const { reminders } = useServices();
  const { formatShortDate } = useFormatters();
  const playHaptic = useHaptics();
  const form = useReminderForm(previous);
  const guard = useDiscardGuard(form.formState.isDirty);
  const completion = useCompletion();
  const [isDeletionRequested, setIsDeletionRequested] = useState(false);

  function closeWithToast(message: string): void {
    showToast(message);
    guard.leaveWithoutAsking(goBack);
  }

  const saving = useMutation({
    async mutationFn(values: ReminderFormValues) {
      await reminders.saveReminder(recordId, values, previous);
      await reminders.requestPermissionOnce();
    },
  });
  const isSaving = saving.isPending || saving.isSuccess;

  function saveValues(values: ReminderFormValues): void {
    Keyboard.dismiss();
    saving.mutate(values, {
      onSuccess() {
        playHaptic('success');
        closeWithToast(t('reminders.saved'));
      },
    });
  }

  const deletion = useMutation({
    mutationFn: (id: string) => reminders.deleteReminder(recordId, id),
    onError: showErrorToast,
    onSettled: () => setIsDeletionRequested(false),
  });

  return {
    form,
    save: () => void form.handleSubmit(saveValues)(),
    isSaving,
    saveError: saving.error,
    setDone(date, isDone) {
      if (!previous) return;
      const message = t(`reminders.completion.${isDone ? 'markedDone' : 'markedNotDone'}`, {
        date: formatShortDate(date),
      });
      completion.mutate({ recordId, reminder: previous, date, isDone }, { onSuccess: () => closeWithToast(message) });
    },
    requestDeletion: () => setIsDeletionRequested(true),
    deletionDialogProps: {
      isVisible: isDeletionRequested,
      title: t('reminders.form.deleteTitle'),
      message: t('reminders.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      isBusy: deletion.isPending,
      onCancel: () => setIsDeletionRequested(false),
      onConfirm() {
        if (previous) deletion.mutate(previous.id, { onSuccess: () => closeWithToast(t('reminders.deleted')) });
      },
    },
    // A running save cannot be discarded; it closes the screen itself.
    discardDialogProps: { ...guard.dialogProps, isVisible: guard.dialogProps.isVisible && !isSaving },
  };
}
