import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common';
import { t } from '@/i18n';
import type { Draft } from '@/services/drafts/types';
import { spacing } from '@/theme';

import { openDraft } from './navigation';

/** Leads to the first of `drafts`, which the screen does not otherwise show. */
export function UnsavedDraftNotice({ drafts }: { drafts: Draft[] }): ReactElement | null {
  const [draft] = drafts;
  if (!draft) return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="info"
        icon={FilePenLine}
        title={t('assistant.unsaved', { count: drafts.length })}
        message={draft.title.trim() || draft.parts[0]?.filename}
        messageLineCount={1}
        onPress={() => openDraft(draft.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
