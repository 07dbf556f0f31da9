import { router } from 'expo-router';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup, Icon, ListRow, SectionHeader } from '@/components/common';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { SyncFailure } from '@/services/sync/SyncRun';

/** A full disk or quota fails every record with the same cause. */
const MAX_ROW_COUNT = 5;

export function SyncFailureList({ failures }: { failures: SyncFailure[] }): ReactElement | null {
  if (failures.length === 0) return null;
  const hiddenCount = failures.length - MAX_ROW_COUNT;
  return (
    <View>
      <SectionHeader title={t('sync.failures.title')} />
      <CardGroup>
        {failures.slice(0, MAX_ROW_COUNT).map(({ id, title, isLocalRecord, error }) => (
          <ListRow
            key={id}
            leading={<Icon icon={FileWarning} color="error" />}
            title={title ?? t('sync.failures.untitled')}
            subtitle={getErrorMessage(error)}
            hasChevron={isLocalRecord}
            onPress={isLocalRecord ? () => router.push(`/record/${id}`) : undefined}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow title={t('sync.failures.more', { count: hiddenCount })} titleColor="onSurfaceVariant" />
        )}
      </CardGroup>
    </View>
  );
}
