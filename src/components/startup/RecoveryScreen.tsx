import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';

import { Button, EmptyState, Notice, Screen } from '@/components/common';
import { t } from '@/i18n';
import { hasErrorCode } from '@/services/ServiceError';

/** Shown instead of the app when the database cannot be opened or migrated. */
export function RecoveryScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const message = hasErrorCode(error, 'libraryTooNew') ? t('errors.libraryTooNew') : t('startup.recovery.message');
  return (
    <Screen>
      <EmptyState icon={DatabaseZap} title={t('startup.recovery.title')} message={message}>
        <Notice tone="warning" title={t('startup.recovery.warning')} message={t('startup.recovery.warningDetail')} />
        <Button label={t('common.retry')} size="large" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
