import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftNotice } from '@/components/common';
import { useKeptDrafts } from '@/hooks/library/useKeptDrafts';
import { t } from '@/i18n';
import { spacing } from '@/theme';

/** Leads back to the most recent unsaved draft. The one before it shows once that is saved or discarded. */
export function KeptDraftNotice(): ReactElement | null {
  const [draft] = useKeptDrafts();
  if (!draft) return null;
  return (
    <View style={styles.container}>
      <DraftNotice
        title={t(draft.origin === 'edit' ? 'library.keptDraft.edit' : 'library.keptDraft.new')}
        message={draft.title.trim() || t('library.keptDraft.untitled')}
        onPress={() => router.navigate({ pathname: '/editor', params: { draftId: draft.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
