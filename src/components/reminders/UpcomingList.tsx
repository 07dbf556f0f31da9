import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common';
import { useOccurrences } from '@/hooks/reminders/useOccurrences';
import { t } from '@/i18n';

import { OccurrenceList } from './OccurrenceList';

export function UpcomingList(): ReactElement {
  const upcoming = useOccurrences();
  if (upcoming.occurrences?.length !== 0 || upcoming.error) return <OccurrenceList {...upcoming} />;
  return (
    <EmptyState
      icon={Bell}
      title={t('reminders.empty.title')}
      message={t('reminders.empty.message')}
      action={{ label: t('reminders.empty.action'), onPress: () => router.navigate('/') }}
    />
  );
}
