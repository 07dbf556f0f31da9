import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { showErrorToast, showToast, type ConfirmDialogProps } from '@/components/common';
import { recordFormSchema, type RecordFormValues } from '@/forms/recordForm';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useHaptics } from '@/hooks/common/useHaptics';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import type { SaveResult } from '@/services/drafts/saveDraft';
import type { Draft } from '@/services/drafts/types';
import type { CopyProgress } from '@/services/files/copyWithProgress';
import { hasErrorCode } from '@/services/ServiceError';

import { useDraft, type LiveDraft } from './useDraft';
import { usePartImport, type PartImport } from './usePartImport';

export interface Editor extends LiveDraft {
  control: Control<RecordFormValues>;
  partImport: PartImport;
  /** Validates the fields, then saves or calls `onInvalid`. */
  save(onInvalid: () => void): void;
  isSaving: boolean;
  saveProgress: CopyProgress | null;
  saveError: Error | null;
  discardDialogProps: ConfirmDialogProps;
}

export function useEditor(openedDraft: Draft): Editor {
  const { drafts, reminders } = useServices();
  const playHaptic = useHaptics();
  const { id, title, note } = openedDraft;
  const liveDraft = useDraft(openedDraft);
  const partImport = usePartImport(id);
  const form = useForm<RecordFormValues>({ resolver: zodResolver(recordFormSchema), defaultValues: { title, note } });
  const [saveProgress, setSaveProgress] = useState<CopyProgress | null>(null);

  // The form and the import are ahead of the stored draft while their writes are in flight.
  const isDirty = form.formState.isDirty || partImport.progress !== null || liveDraft.draft.hasChanges;
  const guard = useDiscardGuard(isDirty);
  const discarding = useMutation({ mutationFn: () => drafts.discardDraft(id), onError: showErrorToast });

  const saving = useMutation({
    async mutationFn(values: RecordFormValues) {
      await drafts.updateFields(id, values);
      const result = await drafts.saveDraft(id, setSaveProgress);
      if (liveDraft.draft.reminders.length > 0) await reminders.requestPermissionOnce();
      return result;
    },
    onSettled: () => setSaveProgress(null),
  });
  const isSaving = saving.isPending || saving.isSuccess;

  function showSavedRecord({ recordId, isSavedAsCopy }: SaveResult): void {
    playHaptic('success');
    showToast(t(isSavedAsCopy ? 'editor.savedAsCopy' : 'editor.saved'));
    // Returns to the record's screen when it is below the editor, and otherwise replaces the editor with it.
    guard.leaveWithoutAsking(() => router.dismissTo(`/record/${recordId}`));
  }

  function saveValues(values: RecordFormValues): void {
    Keyboard.dismiss();
    saving.mutate(values, {
      onSuccess: showSavedRecord,
      onError(error) {
        if (hasErrorCode(error, 'freeLimitReached')) router.navigate('/paywall?reason=draft');
      },
    });
  }

  return {
    ...liveDraft,
    control: form.control,
    partImport,
    save: (onInvalid) => void form.handleSubmit(saveValues, onInvalid)(),
    isSaving,
    saveProgress,
    saveError: hasErrorCode(saving.error, 'freeLimitReached') ? null : saving.error,
    discardDialogProps: {
      ...guard.dialogProps,
      ...(openedDraft.origin === 'assistant' && { message: t('assistant.proposal.discardMessage') }),
      // A running save cannot be discarded; it closes the editor itself.
      isVisible: guard.dialogProps.isVisible && !isSaving,
      // Discarding waits for a running import. Until it ends, Add would reopen this draft.
      isBusy: discarding.isPending,
      onConfirm: () => discarding.mutate(undefined, { onSuccess: guard.resumeNavigation }),
      alternative: { label: t('editor.finishLater'), onPress: guard.resumeNavigation },
    },
  };
}
