import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/components/common';
import { RecordEditor } from '@/components/editor/RecordEditor';
import { useOpenedDraft, type EditorParams } from '@/hooks/editor/useOpenedDraft';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/services/ServiceError';
import { radii, sizes, spacing } from '@/theme';

export default function EditorScreen(): ReactElement {
  const params = useLocalSearchParams<EditorParams>();
  const { data: draft, error, refetch } = useOpenedDraft(params);
  const isGone = hasErrorCode(error, 'recordNotFound') || hasErrorCode(error, 'draftNotFound');

  if (draft) return <RecordEditor key={draft.id} openedDraft={draft} />;
  return (
    <Screen>
      <StackHeader navigationIcon="close" />
      <View style={styles.content}>
        {error ? (
          <ErrorState
            title={t('editor.openFailed')}
            message={getErrorMessage(error)}
            onRetry={isGone ? undefined : refetch}
          />
        ) : (
          <SkeletonGroup>
            <Skeleton height={sizes.inputHeight} radius={radii.input} />
            <Skeleton height={sizes.inputHeight} radius={radii.input} />
            <Skeleton height={2 * sizes.inputHeight} radius={radii.input} />
          </SkeletonGroup>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingTop: spacing.sm } });
