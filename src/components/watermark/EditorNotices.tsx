import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/common';
import type { EditorNoticeList } from '@/hooks/watermark/useEditorNotices';
import { t } from '@/i18n';
import { spacing } from '@/theme';

export function EditorNotices({ notices, dismiss }: EditorNoticeList): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {notices.map((notice) => (
        <Notice
          key={notice.title}
          tone="warning"
          {...notice}
          actions={[{ label: t('common.dismiss'), onPress: () => dismiss(notice) }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '26%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
