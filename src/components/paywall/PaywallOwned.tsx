import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Button, CardGroup, ListRow } from '@/components/common';
import { ROW_TEXT_INSET } from '@/components/settings/rowTextInset';
import type { StoreEntitlement } from '@/device/Billing';
import { t } from '@/i18n';
import { goBack } from '@/utils/goBack';

import { PaywallLayout } from './PaywallLayout';

export function PaywallOwned({ source }: Pick<StoreEntitlement, 'source'>): ReactElement {
  return (
    <PaywallLayout
      title={t('paywall.owned.title')}
      subtitle={t('paywall.owned.message')}
      footer={<Button size="large" label={t('common.done')} onPress={goBack} />}
    >
      <CardGroup dividerInset={ROW_TEXT_INSET}>
        <ListRow
          icon={BadgeCheck}
          title={t(`paywall.owned.sources.${source}`)}
          subtitle={t(`paywall.owned.details.${source}`)}
        />
        <ListRow icon={ShieldCheck} title={t('paywall.owned.lapseTitle')} subtitle={t('paywall.owned.lapseMessage')} />
      </CardGroup>
    </PaywallLayout>
  );
}
