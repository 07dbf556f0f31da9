import type { ReactNode } from 'react';

export function NotificationNavigator(): ReactNode {
  return null;
}
