import { useState } from 'react';
import { Keyboard } from 'react-native';

import { showToast, type ConfirmDialogProps } from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import { MAX_PURPOSE_LENGTH, normalizePurpose } from '@/forms/watermarkForm';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useHaptics } from '@/hooks/common/useHaptics';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import { createMarkStyle } from '@/services/watermark/exportNaming';
import { resolveFormat } from '@/services/watermark/exportSource';
import { createSelection, restoreSelection, type RedactionMap } from '@/services/watermark/initialSelection';
import type { ExportFormat, MarkStyle, SourcePage } from '@/services/watermark/types';

import { useExport, type ExportState } from './useExport';
import type { ExportSetup } from './useExportSetup';
import { usePageSelection, type PageSelectionState } from './usePageSelection';
import { useWatermarkForm, type WatermarkForm } from './useWatermarkForm';

export interface EditorInput extends ExportSetup {
  recordId: string;
  firstPage: SourcePage;
  /** The part and page that the viewer showed. */
  partId?: string;
  page?: number;
  /** The shared copy that was asked for. `copy` is undefined when it no longer exists. */
  exportId?: string;
}

export interface WatermarkEditorState {
  form: WatermarkForm;
  selection: PageSelectionState;
  redactions: RedactionMap;
  setRedactions(redactions: RedactionMap): void;
  removedPageCount: number;
  isCopyMissing: boolean;
  format: ExportFormat;
  /** The mark of the current page. */
  markStyle: MarkStyle;
  exportState: ExportState;
  /** Undefined while the purpose or the pages are missing. */
  startExport: (() => void) | undefined;
  discardDialogProps: ConfirmDialogProps;
}

function serializeWork(purpose: string, redactions: RedactionMap): string {
  return JSON.stringify([
    normalizePurpose(purpose),
    Object.entries(redactions).filter(([, boxes]) => boxes.length > 0),
  ]);
}

export function useWatermarkEditor(input: EditorInput): WatermarkEditorState {
  const { recordId, source, copy } = input;
  const { watermark } = useServices();
  const { system } = useAdapters();
  const playHaptic = useHaptics();
  const [initial] = useState(() =>
    copy ? restoreSelection(source.pages, copy) : createSelection(source.pages, input.partId, input.page),
  );
  const [isCopyMissing] = useState(input.exportId !== undefined && !copy);
  const form = useWatermarkForm({ purpose: copy?.purpose ?? '', options: copy?.options ?? input.options });
  const selection = usePageSelection(source.pages, input.firstPage, initial);
  const [redactions, setRedactions] = useState(initial.redactions);
  const [seed, setSeed] = useState(watermark.createSeed);

  const { values, validValues } = form;
  const work = serializeWork(values.purpose, redactions);
  const [savedWork, setSavedWork] = useState(work);
  const { dialogProps } = useDiscardGuard(work !== savedWork);
  const exportState = useExport(() => {
    setSavedWork(work);
    setSeed(watermark.createSeed());
    playHaptic('success');
    showToast(t('watermark.exported'));
  });

  const pages = selection.includedPages.map(({ key, part, page }) => ({
    partId: part.id,
    page,
    redactions: redactions[key] ?? [],
  }));
  const format = resolveFormat(values.options.format, pages.length);
  const previewPurpose =
    [...normalizePurpose(values.purpose)].slice(0, MAX_PURPOSE_LENGTH).join('') || t('watermark.samplePurpose');

  return {
    form,
    selection,
    redactions,
    setRedactions,
    removedPageCount: initial.removedPageCount,
    isCopyMissing,
    format,
    markStyle: createMarkStyle(system, { ...values, purpose: previewPurpose }, seed, selection.current),
    exportState,
    startExport:
      validValues && pages.length > 0
        ? () => {
            Keyboard.dismiss();
            exportState.start({ ...validValues, recordId, pages, seed });
          }
        : undefined,
    discardDialogProps: { ...dialogProps, message: t('watermark.discardMessage') },
  };
}
