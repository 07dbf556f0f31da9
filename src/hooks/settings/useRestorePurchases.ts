import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';

export function useRestorePurchases(): { restore(): void; isRestoring: boolean } {
  const { billing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (outcome) => showToast(t(`paywall.outcomes.${outcome}`), outcome === 'restored' ? 'success' : 'error'),
    onError: showErrorToast,
  });
  return {
    restore() {
      if (!isPending) mutate();
    },
    isRestoring: isPending,
  };
}
