import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftNotice } from '@/components/common';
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
      <DraftNotice
        title={t('assistant.unsaved', { count: drafts.length })}
        message={draft.title.trim() || draft.parts[0]?.filename}
        onPress={() => openDraft(draft.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
