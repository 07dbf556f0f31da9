import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, ErrorState, RadioIndicator, Skeleton, SkeletonGroup, Text, Touchable } from '@/components/common';
import { useHaptics } from '@/hooks/common/useHaptics';
import type { PlanChoice } from '@/hooks/paywall/usePlans';
import { usePlanTexts } from '@/hooks/paywall/usePlanTexts';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { Plan } from '@/services/billing/plans';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

const PLAN_HEIGHT = 64;
const PLAN_COUNT = 3;

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function PlanCard({ plan, isSelected, disabled, onPress }: PlanCardProps): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const { name, detail, period, saving } = usePlanTexts(plan);
  const borderColor = isSelected ? colors.primary : colors.cardBackground;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${plan.localizedPrice} ${period}`, detail, saving].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.plan, styles.outlined, { borderColor, backgroundColor: colors.cardBackground }]}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={[styles.fill, styles.wrappingRow]}>
        <View style={styles.description}>
          <View style={styles.wrappingRow}>
            <Text variant="titleSmall">{name}</Text>
            {saving && <Badge label={saving} tone="warning" />}
          </View>
          <Text color="onSurfaceVariant">{detail}</Text>
        </View>
        <View style={styles.price}>
          <Text variant="titleMedium">{plan.localizedPrice}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {period}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

function PlanSkeletons(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: PLAN_COUNT }, (_, index) => (
        <Card key={index} style={styles.plan}>
          <Skeleton width={sizes.iconSize} height={sizes.iconSize} radius={radii.full} />
          <View style={[styles.fill, styles.list]}>
            <Skeleton width="40%" height={spacing.lg} />
            <Skeleton width="60%" height={spacing.md} />
          </View>
          <Skeleton width={sizes.minTouchTarget} height={spacing.lg} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function PlanList({ choice, disabled }: { choice: PlanChoice; disabled: boolean }): ReactElement {
  const { plans, selectedPlan, selectPlan, error, retry } = choice;
  if (error) {
    return (
      <ErrorState icon={CloudOff} title={t('paywall.pricesFailed')} message={getErrorMessage(error)} onRetry={retry} />
    );
  }
  if (!plans) {
    return (
      <View style={styles.placeholder}>
        <PlanSkeletons />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('paywall.plansLabel')} style={styles.list}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlan?.id}
          disabled={disabled}
          onPress={() => selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  // Holds the list's height, so that nothing moves when the prices arrive.
  placeholder: { minHeight: PLAN_COUNT * (PLAN_HEIGHT + spacing.sm) - spacing.sm },
  plan: {
    minHeight: PLAN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  outlined: { borderWidth: 2, borderRadius: radii.card, paddingHorizontal: spacing.lg - 2 },
  fill: { flex: 1 },
  description: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { marginLeft: 'auto', alignItems: 'flex-end' },
});
