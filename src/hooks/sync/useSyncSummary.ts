import dayjs from 'dayjs';

import { useAdapters } from '@/device/AdaptersContext';
import { useFormatters } from '@/hooks/common/useFormatters';
import { t } from '@/i18n';
import type { SyncStatus } from '@/services/sync/syncStatus';

interface SyncSummary {
  /** What is in progress or waiting. Null when nothing is. */
  activityText: string | null;
  lastSyncText: string;
}

function describeActivity({ phase, progress, unsyncedCount }: SyncStatus): string | null {
  if (phase === 'syncing' && progress) {
    return t(`sync.progress.${progress.direction}`, {
      number: progress.completedCount + 1,
      total: progress.totalCount,
    });
  }
  return unsyncedCount > 0 ? t('sync.unsyncedCount', { count: unsyncedCount }) : null;
}

export function useSyncSummary(status: SyncStatus): SyncSummary {
  const { system } = useAdapters();
  const { formatShortDate, formatTime } = useFormatters();

  function describeLastSync(lastSyncAt: number | null): string {
    if (lastSyncAt === null) return t('sync.neverSynced');
    const time = formatTime(lastSyncAt);
    return dayjs(lastSyncAt).isSame(system.getTime(), 'day')
      ? t('sync.lastSyncToday', { time })
      : t('sync.lastSyncOn', { date: formatShortDate(lastSyncAt), time });
  }

  return { activityText: describeActivity(status), lastSyncText: describeLastSync(status.lastSyncAt) };
}
