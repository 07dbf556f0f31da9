import { router, useLocalSearchParams } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '@/components/common';
import { WatermarkEditor } from '@/components/watermark/WatermarkEditor';
import { describeUnavailableParts } from '@/hooks/watermark/useEditorNotices';
import { useExportSetup } from '@/hooks/watermark/useExportSetup';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/services/ServiceError';
import { radii, sizes, spacing } from '@/theme';

const PREVIEW_SKELETON_HEIGHT = 240;

export default function WatermarkScreen(): ReactElement {
  const {
    recordId = '',
    partId,
    page,
    exportId,
  } = useLocalSearchParams<{ recordId?: string; partId?: string; page?: string; exportId?: string }>();
  const { setup, error, retry } = useExportSetup(recordId, exportId);
  const firstPage = setup?.source.pages[0];

  if (setup && firstPage) {
    return (
      <WatermarkEditor
        {...setup}
        recordId={recordId}
        firstPage={firstPage}
        partId={partId}
        page={Number(page ?? 1)}
        exportId={exportId}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('watermark.title')} navigationIcon="close" />
      {setup && (
        <EmptyState icon={Stamp} title={t('watermark.empty.title')} message={t('watermark.empty.message')}>
          {setup.source.unavailableParts.length > 0 && (
            <Notice tone="warning" {...describeUnavailableParts(setup.source)} />
          )}
          <Button
            size="large"
            label={t('watermark.empty.action')}
            onPress={() => router.replace({ pathname: '/editor', params: { recordId } })}
            style={styles.action}
          />
        </EmptyState>
      )}
      {!setup && error && (
        <View style={styles.content}>
          <ErrorState
            title={t('watermark.loadFailed')}
            message={getErrorMessage(error)}
            onRetry={hasErrorCode(error, 'recordNotFound') ? undefined : retry}
          />
        </View>
      )}
      {!setup && !error && (
        <SkeletonGroup style={styles.content}>
          <Skeleton height={PREVIEW_SKELETON_HEIGHT} radius={radii.thumbnail} />
          <Skeleton height={sizes.inputHeight} radius={radii.input} />
          <Skeleton width="70%" height={sizes.chipHeight} radius={radii.chip} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  action: { alignSelf: 'center' },
});
