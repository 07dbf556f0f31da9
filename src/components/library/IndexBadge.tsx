import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Badge, StatusLine } from '@/components/common';
import { t } from '@/i18n';
import type { RecordSummary } from '@/services/records/types';

export function IndexBadge({ status }: { status: NonNullable<RecordSummary['indexStatus']> }): ReactElement {
  const label = t(`library.indexStatus.${status}`);
  switch (status) {
    case 'done':
      return <StatusLine icon={Check} label={label} color="success" variant="labelMedium" />;
    case 'pending':
      return <Badge icon={Clock} label={label} tone="warning" />;
    case 'failed':
      return <Badge icon={CircleAlert} label={label} tone="error" />;
  }
}
