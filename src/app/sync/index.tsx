import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import {
  EmptyState,
  ErrorState,
  Footnote,
  FormScrollView,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '@/components/common';
import { SyncAccountSection } from '@/components/sync/SyncAccountSection';
import { SyncFailureList } from '@/components/sync/SyncFailureList';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { useServices } from '@/hooks/common/useServices';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { radii } from '@/theme';

const SKELETON_HEIGHTS = { status: 280, account: 188 };

function SyncContent(): ReactElement {
  const { isAvailable } = useServices().sync;
  const { data: status, error, refetch } = useSyncStatus();

  if (error) {
    return (
      <FormScrollView>
        <ErrorState title={t('sync.statusFailed')} message={getErrorMessage(error)} onRetry={() => void refetch()} />
      </FormScrollView>
    );
  }
  if (!status) {
    return (
      <FormScrollView>
        <SkeletonGroup>
          <Skeleton height={SKELETON_HEIGHTS.status} radius={radii.card} />
          <Skeleton height={SKELETON_HEIGHTS.account} radius={radii.card} />
        </SkeletonGroup>
      </FormScrollView>
    );
  }
  if (status.phase === 'off') {
    return (
      <EmptyState
        icon={Cloud}
        title={t('sync.offState.title')}
        message={t(isAvailable ? 'sync.offState.message' : 'errors.syncUnavailable')}
        action={isAvailable ? { label: t('sync.turnOn'), onPress: () => router.push('/sync/sign-in') } : undefined}
      />
    );
  }
  return (
    <FormScrollView>
      <SyncStatusCard status={status} phase={status.phase} />
      <SyncFailureList failures={status.failures} />
      <SyncAccountSection status={status} />
      <Footnote icon={Eye} text={t('sync.serverCanRead')} />
    </FormScrollView>
  );
}

export default function SyncScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title={t('sync.title')} />
      <SyncContent />
    </Screen>
  );
}
