import { useMutation, useQuery } from '@tanstack/react-query';

import { showErrorToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import type { AlertPermission } from '@/services/reminders/alertService';

/** `permission` is undefined until it has been read. */
export function useAlertPermission(): { permission: AlertPermission | undefined; enableAlerts(): void } {
  const { reminders } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['reminders', 'permission'],
    queryFn: () => reminders.getAlertPermission(),
    meta: { invalidatedBy: ['settingChanged', 'foreground'] },
  });
  const enabling = useMutation({ mutationFn: () => reminders.enableAlerts(), onError: showErrorToast });
  return { permission, enableAlerts: () => enabling.mutate() };
}
