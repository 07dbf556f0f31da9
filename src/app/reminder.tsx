import { useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Screen, SkeletonList, StackHeader } from '@/components/common';
import { OCCURRENCE_ROW_HEIGHT } from '@/components/reminders/OccurrenceRow';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { useOpenedRecord } from '@/hooks/reminders/useOpenedRecord';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { spacing } from '@/theme';

export default function ReminderScreen(): ReactElement {
  const { recordId = '', reminderId } = useLocalSearchParams<{ recordId?: string; reminderId?: string }>();
  const { data: record, error, refetch } = useOpenedRecord(recordId);
  const reminder = record?.reminders.find(({ id }) => id === reminderId);

  if (record && (reminder || !reminderId)) {
    return <ReminderEditor key={reminderId} record={record} reminder={reminder} />;
  }
  return (
    <Screen>
      <StackHeader navigationIcon="close" />
      {record === undefined ? (
        <View style={styles.content}>
          {error ? (
            <ErrorState title={t('reminders.loadFailed')} message={getErrorMessage(error)} onRetry={refetch} />
          ) : (
            <SkeletonList rowHeight={OCCURRENCE_ROW_HEIGHT} rowCount={1} />
          )}
        </View>
      ) : (
        <EmptyState
          icon={BellOff}
          title={t('reminders.form.notFoundTitle')}
          message={t('reminders.form.notFoundMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
