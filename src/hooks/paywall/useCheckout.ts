import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/common';
import type { ProductId } from '@/device/Billing';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/billing/billingService';
import { goBack } from '@/utils/goBack';

/** The action that the free limit refused. */
export type PaywallReason = 'draft' | 'unarchive';

type Outcome = PurchaseOutcome | RestoreOutcome;
type StoreRequest = ProductId | 'restore';

export interface Checkout {
  submit(request: StoreRequest): void;
  isBuying: boolean;
  isRestoring: boolean;
  /** Describes the last request when it ended without an error and without Full Access. */
  message: string | null;
  error: Error | null;
}

function isGranted(outcome: Outcome): boolean {
  return outcome === 'purchased' || outcome === 'restored';
}

/** Buys or restores, one request at a time. With a `reason`, success returns to the screen that met the limit. */
export function useCheckout(reason: PaywallReason | null): Checkout {
  const { billing } = useServices();
  const { mutate, data, error, isPending, variables } = useMutation<Outcome, Error, StoreRequest>({
    mutationFn: (request) => (request === 'restore' ? billing.restore() : billing.purchase(request)),
    onSuccess(outcome) {
      if (!isGranted(outcome)) return;
      const nextStep = reason && t(`paywall.nextSteps.${reason}`);
      showToast([t(`paywall.outcomes.${outcome}`), nextStep].filter(Boolean).join(' '));
    },
  });

  // A callback of `mutate` does not run after unmounting, so a late answer cannot close another screen.
  function returnToReason(outcome: Outcome): void {
    if (reason && isGranted(outcome)) goBack();
  }

  return {
    submit: (request) => mutate(request, { onSuccess: returnToReason }),
    isBuying: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    message: data && !isGranted(data) ? t(`paywall.outcomes.${data}`) : null,
    error,
  };
}
