import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/components/common';
import { RecordView } from '@/components/record/RecordView';
import { useRecord } from '@/hooks/record/useRecord';
import { useRecordActions } from '@/hooks/record/useRecordActions';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { radii, sizes, spacing } from '@/theme';

export default function RecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: record, error, refetch } = useRecord(id);
  const actions = useRecordActions(id);

  if (record) return <RecordView record={record} actions={actions} />;
  return (
    <Screen>
      <StackHeader />
      {record === null && !actions.isBeingDeleted && (
        <EmptyState
          icon={FileX}
          title={t('record.notFound.title')}
          message={t('record.notFound.message')}
          action={{ label: t('common.goToLibrary'), onPress: () => router.dismissTo('/') }}
        />
      )}
      {record === undefined && (
        <View style={styles.content}>
          {error ? (
            <ErrorState title={t('record.loadFailed')} message={getErrorMessage(error)} onRetry={refetch} />
          ) : (
            <SkeletonGroup>
              <Skeleton height={sizes.thumbnailLarge.height + sizes.minTouchTarget} radius={radii.card} />
              <Skeleton width="60%" height={spacing.xl} />
              <Skeleton width="40%" height={spacing.lg} />
            </SkeletonGroup>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingTop: spacing.sm } });
