import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Footnote, Icon, Notice, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { Checkout, PaywallReason } from '@/hooks/paywall/useCheckout';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import { usePlans } from '@/hooks/paywall/usePlans';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { FREE_RECORD_LIMIT } from '@/services/billing/freeLimit';
import type { Plan } from '@/services/billing/plans';
import { sizes, spacing } from '@/theme';

import { PaywallLayout } from './PaywallLayout';
import { PlanList } from './PlanList';

function describeUsage(activeCount: number, reason: PaywallReason | null): string {
  const values = { activeCount, activeLimit: FREE_RECORD_LIMIT };
  if (activeCount < FREE_RECORD_LIMIT) return t('paywall.usage.below', values);
  const usage = t(activeCount === FREE_RECORD_LIMIT ? 'paywall.usage.reached' : 'paywall.usage.exceeded', values);
  return reason ? `${usage} ${t(`paywall.reasons.${reason}`)}` : usage;
}

function describeArchiving(activeCount: number): string {
  if (activeCount < FREE_RECORD_LIMIT) return t('paywall.benefits.archiveAnyTime');
  return t('paywall.benefits.archive', { count: activeCount - FREE_RECORD_LIMIT + 1 });
}

function getBuyLabel(plan: Plan | undefined, isBuying: boolean): string {
  if (isBuying) return t('paywall.buying');
  return plan ? t(`paywall.plans.${plan.id}.buy`, { price: plan.localizedPrice }) : t('paywall.buy');
}

function Benefit({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.benefit}>
      <Icon icon={icon} color="primary" size={sizes.iconSizeMedium} />
      <Text style={styles.benefitText}>{text}</Text>
    </View>
  );
}

interface PaywallOfferProps {
  activeCount: number;
  reason: PaywallReason | null;
  checkout: Checkout;
}

export function PaywallOffer({ activeCount, reason, checkout }: PaywallOfferProps): ReactElement {
  const { submit, isBuying, isRestoring, message, error } = checkout;
  const choice = usePlans();
  const plan = choice.selectedPlan;
  const areTermsPinned = !useIsCompact('illustrated');
  useAnnouncement(message);

  const terms = (
    <View style={styles.terms}>
      {plan && <Footnote text={t(`paywall.plans.${plan.id}.terms`)} />}
      <Footnote text={t('paywall.capacity')} />
      <Button
        variant="text"
        label={t('paywall.restore')}
        loading={isRestoring}
        disabled={isBuying}
        onPress={() => submit('restore')}
      />
    </View>
  );
  const footer = (
    <>
      {error && <Notice tone="error" title={getErrorMessage(error)} />}
      {message && <Notice tone="info" title={message} />}
      <Button
        size="large"
        label={getBuyLabel(plan, isBuying)}
        loading={isBuying}
        disabled={!plan || isRestoring}
        onPress={() => plan && submit(plan.id)}
      />
      {areTermsPinned && terms}
    </>
  );

  return (
    <PaywallLayout title={t('paywall.title')} subtitle={describeUsage(activeCount, reason)} footer={footer}>
      <View style={styles.benefits}>
        <Benefit icon={InfinityIcon} text={t('paywall.benefits.limit', { limit: FREE_RECORD_LIMIT })} />
        <Benefit icon={Users} text={t('paywall.benefits.family')} />
        <Benefit icon={Archive} text={describeArchiving(activeCount)} />
      </View>
      <PlanList choice={choice} disabled={isBuying || isRestoring} />
      {!areTermsPinned && terms}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xxs },
  benefitText: { flex: 1 },
  terms: { alignItems: 'center', marginBottom: -spacing.sm },
});
