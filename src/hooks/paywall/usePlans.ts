import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProductId } from '@/device/Billing';
import { useServices } from '@/hooks/common/useServices';
import type { Plan } from '@/services/billing/plans';

export interface PlanChoice {
  /** Undefined while loading and after a failure. */
  plans: Plan[] | undefined;
  selectedPlan: Plan | undefined;
  selectPlan(id: ProductId): void;
  error: Error | null;
  retry(): void;
}

export function usePlans(): PlanChoice {
  const { billing } = useServices();
  const [selectedId, selectPlan] = useState<ProductId>();
  const query = useQuery({ queryKey: ['billing', 'plans'], queryFn: () => billing.getPlans() });
  const plans = query.data;
  return {
    plans,
    selectedPlan: plans?.find((plan) => plan.id === selectedId) ?? plans?.[0],
    selectPlan,
    error: query.error,
    retry: () => void query.refetch(),
  };
}
