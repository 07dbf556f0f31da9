import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/common';
import { t } from '@/i18n';

export default function UnknownLinkScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title={t('startup.notFound.title')}
        message={t('startup.notFound.message')}
        action={{ label: t('common.goToLibrary'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
