import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Card, Icon, Text } from '@/components/common';
import { useAccessStatus } from '@/hooks/paywall/useAccessStatus';
import { t } from '@/i18n';
import type { AccessStatus } from '@/services/billing/billingService';
import { FREE_RECORD_LIMIT } from '@/services/billing/freeLimit';
import { spacing, useAppTheme } from '@/theme';

const CARD_HEIGHT = 84;
const MARK_WIDTH = 48;

function describeStatus({ fullAccess, source, activeCount }: AccessStatus): string {
  if (fullAccess) return t(`paywall.owned.sources.${source}`);
  return t('library.usageLabel', { activeCount, activeLimit: FREE_RECORD_LIMIT });
}

export function FullAccessCard(): ReactElement {
  const { colors } = useAppTheme();
  const { data: status } = useAccessStatus();
  return (
    <Card
      onPress={() => router.navigate('/paywall')}
      style={[styles.card, { backgroundColor: colors.brandBackground }]}
    >
      <BrandMark size={MARK_WIDTH} />
      <View style={styles.texts}>
        <Text variant="titleMedium" color="onBrandBackground">
          {t(status?.fullAccess === false ? 'paywall.title' : 'settings.fullAccess')}
        </Text>
        {status && <Text color="primaryFixed">{describeStatus(status)}</Text>}
      </View>
      <Icon icon={ChevronRight} color="onBrandBackground" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});
