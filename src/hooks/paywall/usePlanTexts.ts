import { useAdapters } from '@/device/AdaptersContext';
import { useFormatters } from '@/hooks/common/useFormatters';
import { t } from '@/i18n';
import type { Plan } from '@/services/billing/plans';

interface PlanTexts {
  name: string;
  detail: string;
  period: string;
  saving: string | null;
}

export function usePlanTexts({ id, currency, pricePerMonth, savingPercent }: Plan): PlanTexts {
  const { languageTag } = useAdapters().system.getLocale();
  const { formatPercent } = useFormatters();
  const priceFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  return {
    name: t(`paywall.plans.${id}.name`),
    detail: t(`paywall.plans.${id}.detail`, { pricePerMonth: pricePerMonth && priceFormat.format(pricePerMonth) }),
    period: t(`paywall.plans.${id}.period`),
    saving: savingPercent === null ? null : t('paywall.saving', { percent: formatPercent(savingPercent / 100) }),
  };
}
