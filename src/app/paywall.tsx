import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Screen, StackHeader } from '@/components/common';
import { PaywallOffer } from '@/components/paywall/PaywallOffer';
import { PaywallOwned } from '@/components/paywall/PaywallOwned';
import { useAccessStatus } from '@/hooks/paywall/useAccessStatus';
import { useCheckout } from '@/hooks/paywall/useCheckout';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { spacing } from '@/theme';

export default function PaywallScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ reason?: string }>();
  const reason = parameters.reason === 'draft' || parameters.reason === 'unarchive' ? parameters.reason : null;
  const { data: status, error, refetch } = useAccessStatus();
  const checkout = useCheckout(reason);

  if (status?.fullAccess) return <PaywallOwned source={status.source} />;
  if (status) return <PaywallOffer activeCount={status.activeCount} reason={reason} checkout={checkout} />;
  return (
    <Screen>
      <StackHeader navigationIcon="close" />
      {error && (
        <View style={styles.error}>
          <ErrorState title={t('paywall.statusFailed')} message={getErrorMessage(error)} onRetry={refetch} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { padding: spacing.lg, paddingTop: spacing.sm } });
