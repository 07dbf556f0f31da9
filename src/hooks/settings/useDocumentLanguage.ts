import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast, showToast, type ConfirmDialogProps } from '@/components/common';
import type { RecognitionScript } from '@/device/TextRecognizer';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';

import { useDataSize } from './useDataSize';

interface DocumentLanguage {
  script: RecognitionScript | undefined;
  /** True when the library holds an image or a PDF. */
  canReindex: boolean;
  /** Saves a different script, then offers to index again. */
  selectScript(script: RecognitionScript): void;
  reindex(): void;
  offerDialogProps: ConfirmDialogProps;
}

export function useDocumentLanguage(): DocumentLanguage {
  const { indexing } = useServices();
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  const canReindex = useDataSize().data?.kinds.some(({ kind }) => kind === 'image' || kind === 'pdf') ?? false;
  const { data: script } = useQuery({
    queryKey: ['settings', 'script'],
    queryFn: () => indexing.getScript(),
    meta: { invalidatedBy: ['settingChanged', 'foreground'] },
  });
  const selection = useMutation({
    mutationFn: (selectedScript: RecognitionScript) => indexing.setScript(selectedScript),
    onSuccess: () => setIsOfferVisible(canReindex),
    onError: showErrorToast,
  });
  const reindexing = useMutation({
    mutationFn: () => indexing.reindexAll(),
    onSuccess: () => showToast(t('settings.language.reindexStarted')),
    onError: showErrorToast,
    onSettled: () => setIsOfferVisible(false),
  });

  return {
    script,
    canReindex,
    selectScript(selectedScript) {
      if (selectedScript !== script) selection.mutate(selectedScript);
    },
    reindex: reindexing.mutate,
    offerDialogProps: {
      isVisible: isOfferVisible,
      title: t('settings.language.offer.title'),
      message: t('settings.language.offer.message'),
      confirmLabel: t('settings.language.offer.confirm'),
      cancelLabel: t('settings.language.offer.cancel'),
      isBusy: reindexing.isPending,
      onConfirm: reindexing.mutate,
      onCancel: () => setIsOfferVisible(false),
    },
  };
}
