import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/device/AdaptersContext';
import { useIsLocked } from '@/hooks/lock/useIsLocked';

/** Opens the record of a tapped notification. The notifier keeps a tap until there is a subscriber, after unlocking. */
export function NotificationNavigator(): null {
  const { notifier } = useAdapters();
  const isLocked = useIsLocked();
  useEffect(() => {
    if (isLocked) return;
    return notifier.subscribeToTaps((id) => router.navigate({ pathname: '/record/[id]', params: { id } }));
  }, [isLocked, notifier]);
  return null;
}
