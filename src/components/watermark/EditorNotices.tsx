import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/common';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { ExportSource } from '@/services/watermark/types';
import { spacing } from '@/theme';

interface NoticeText {
  title: string;
  message: string;
}

interface EditorNoticesProps {
  notices: NoticeText[];
  onDismiss(notice: NoticeText): void;
}

function describeUnavailableParts(parts: ExportSource['unavailableParts']): NoticeText {
  return {
    title: t('watermark.unavailableParts', { count: parts.length }),
    message: parts
      .map(({ part, error }) =>
        t('watermark.unavailablePart', { filename: part.filename, reason: getErrorMessage(error) }),
      )
      .join('\n'),
  };
}

export function UnavailablePartsNotice({ parts }: { parts: ExportSource['unavailableParts'] }): ReactElement | null {
  return parts.length > 0 ? <Notice tone="warning" {...describeUnavailableParts(parts)} /> : null;
}

/** Lists what the copy will lack, until the user dismisses each notice. */
export function useEditorNotices(
  { unavailableParts }: ExportSource,
  removedPageCount: number,
  isCopyMissing: boolean,
): EditorNoticesProps {
  const [dismissedTitles, setDismissedTitles] = useState<string[]>([]);
  const notices: NoticeText[] = [];
  if (isCopyMissing) notices.push({ title: t('watermark.copyRemoved'), message: t('watermark.copyRemovedMessage') });
  if (removedPageCount > 0) {
    notices.push({
      title: t('watermark.removedPages', { count: removedPageCount }),
      message: t('watermark.removedPagesMessage'),
    });
  }
  if (unavailableParts.length > 0) notices.push(describeUnavailableParts(unavailableParts));
  return {
    notices: notices.filter(({ title }) => !dismissedTitles.includes(title)),
    onDismiss: ({ title }) => setDismissedTitles([...dismissedTitles, title]),
  };
}

export function EditorNotices({ notices, onDismiss }: EditorNoticesProps): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {notices.map((notice) => (
        <Notice
          key={notice.title}
          tone="warning"
          {...notice}
          actions={[{ label: t('watermark.dismiss'), onPress: () => onDismiss(notice) }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '26%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
