import { useState } from 'react';

import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { ExportSource } from '@/services/watermark/types';

import type { WatermarkEditorState } from './useWatermarkEditor';

interface NoticeText {
  title: string;
  message: string;
}

export interface EditorNoticeList {
  notices: NoticeText[];
  dismiss(notice: NoticeText): void;
}

export function describeUnavailableParts({ unavailableParts }: ExportSource): NoticeText {
  const lines = unavailableParts.map(({ part, error }) =>
    t('watermark.unavailablePart', { filename: part.filename, reason: getErrorMessage(error) }),
  );
  return { title: t('watermark.unavailableParts', { count: lines.length }), message: lines.join('\n') };
}

/** Lists what the copy will lack, until the user dismisses each notice. */
export function useEditorNotices(
  source: ExportSource,
  { removedPageCount, isCopyMissing }: WatermarkEditorState,
): EditorNoticeList {
  const [dismissedTitles, setDismissedTitles] = useState<string[]>([]);
  const notices: NoticeText[] = [];
  if (isCopyMissing) notices.push({ title: t('watermark.copyRemoved'), message: t('watermark.copyRemovedMessage') });
  if (removedPageCount > 0) {
    notices.push({
      title: t('watermark.removedPages', { count: removedPageCount }),
      message: t('watermark.removedPagesMessage'),
    });
  }
  if (source.unavailableParts.length > 0) notices.push(describeUnavailableParts(source));
  return {
    notices: notices.filter(({ title }) => !dismissedTitles.includes(title)),
    dismiss: ({ title }) => setDismissedTitles([...dismissedTitles, title]),
  };
}
