import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { showErrorToast } from '@/components/common';
import { chatFormSchema } from '@/forms/chatForm';
import { useServices } from '@/hooks/common/useServices';
import { usePartImport, type PartImport } from '@/hooks/editor/usePartImport';
import type { Draft } from '@/services/drafts/types';

export interface Composer {
  text: string;
  setText(text: string): void;
  textError: string | undefined;
  attachments: Draft['parts'];
  removeAttachment(partId: string): void;
  partImport: PartImport;
  /** Makes room for the keyboard. */
  dismissPickNotices(): void;
  isSourceSheetOpen: boolean;
  openSourceSheet(): void;
  closeSourceSheet(): void;
  canSend: boolean;
  sendMessage(): void;
  cancelRequest(): void;
}

export function useComposer(draft: Draft): Composer {
  const { assistant, drafts } = useServices();
  const form = useForm({ resolver: zodResolver(chatFormSchema), defaultValues: { text: '' }, mode: 'onChange' });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const partImport = usePartImport(draft.id);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  const sending = useMutation({
    mutationFn: (text: string) => assistant.sendMessage(text),
    // The field keeps the text until the message is stored.
    onSuccess() {
      form.reset();
      partImport.dismissErrors();
    },
    onError: showErrorToast,
  });
  const removal = useMutation({
    mutationFn: (partId: string) => drafts.removePart(draft.id, partId),
    onError: showErrorToast,
  });
  const hasContent = field.value.trim() !== '' || draft.parts.length > 0;

  return {
    text: field.value,
    setText: field.onChange,
    textError: fieldState.error?.message,
    attachments: draft.parts,
    removeAttachment: removal.mutate,
    partImport,
    dismissPickNotices() {
      if (!partImport.isBusy) partImport.dismissErrors();
    },
    isSourceSheetOpen,
    openSourceSheet() {
      Keyboard.dismiss();
      setIsSourceSheetOpen(true);
    },
    closeSourceSheet: () => setIsSourceSheetOpen(false),
    canSend: hasContent && !fieldState.error && !partImport.isBusy && !sending.isPending && !removal.isPending,
    sendMessage: () => void form.handleSubmit(({ text }) => sending.mutate(text))(),
    cancelRequest: assistant.cancelRequest,
  };
}
