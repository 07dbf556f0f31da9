import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '@/components/common';
import { useRestorePurchases } from '@/hooks/settings/useRestorePurchases';
import { t } from '@/i18n';
import { sizes } from '@/theme';

export function RestorePurchasesRow(): ReactElement {
  const { restore, isRestoring } = useRestorePurchases();
  return (
    <ListRow
      icon={RotateCcw}
      title={t('paywall.restore')}
      trailing={isRestoring && <ActivityIndicator aria-label={t('paywall.buying')} size={sizes.iconSizeMedium} />}
      onPress={restore}
    />
  );
}
