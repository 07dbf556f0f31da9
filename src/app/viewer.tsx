import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Screen, StackHeader } from '@/components/common';
import { PageSkeleton } from '@/components/viewer/PageSkeleton';
import { PartViewer } from '@/components/viewer/PartViewer';
import { useRecord } from '@/hooks/record/useRecord';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { DarkThemeScope, spacing } from '@/theme';

type ViewerParameters = { recordId: string; partId: string; page?: string; query?: string };

function ViewerContent({ recordId, partId: initialPartId, page, query = '' }: ViewerParameters): ReactElement {
  const { data: record, error, isPending, refetch } = useRecord(recordId);
  const [partId, setPartId] = useState(initialPartId);
  const part = record?.parts.find(({ id }) => id === partId);

  if (record && part) {
    const initialPage = Math.max(1, Math.trunc(Number(page)) || 1);
    return <PartViewer record={record} part={part} initialPage={initialPage} query={query} onSelectPart={setPartId} />;
  }
  return (
    <>
      <StackHeader />
      {isPending && <PageSkeleton />}
      {error && (
        <View style={styles.error}>
          <ErrorState title={t('record.loadFailed')} message={getErrorMessage(error)} onRetry={refetch} />
        </View>
      )}
      {!isPending && !error && (
        <EmptyState icon={FileX} title={t('viewer.partNotFound.title')} message={t('viewer.partNotFound.message')} />
      )}
    </>
  );
}

export default function ViewerScreen(): ReactElement {
  const parameters = useLocalSearchParams<ViewerParameters>();
  return (
    <DarkThemeScope>
      <Screen background="previewBackground">
        <ViewerContent key={JSON.stringify(parameters)} {...parameters} />
      </Screen>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({ error: { padding: spacing.lg, paddingTop: spacing.sm } });
