import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/components/common';
import { t } from '@/i18n';

/** Replaces a screen whose rendering threw. */
export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('startup.crash.title')}
        message={t('startup.crash.message')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      >
        {router.canGoBack() && (
          <Button label={t('common.goToLibrary')} variant="text" onPress={() => router.dismissTo('/')} />
        )}
      </EmptyState>
    </Screen>
  );
}
