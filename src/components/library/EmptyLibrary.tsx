import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Footnote } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { t } from '@/i18n';
import { spacing } from '@/theme';

/** The first screen on a new phone too, so it links to the sign-in that downloads an existing library. */
export function EmptyLibrary({ onAddRecord }: { onAddRecord(): void }): ReactElement {
  const { isAvailable } = useServices().sync;
  const { data: syncStatus } = useSyncStatus();
  return (
    <EmptyState
      icon={Lock}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
      action={{ icon: Plus, label: t('library.addRecord'), onPress: onAddRecord }}
    >
      <View style={styles.footer}>
        <Footnote icon={Smartphone} text={t('library.empty.footnote')} />
        {isAvailable && syncStatus?.phase === 'off' && (
          <Button variant="text" label={t('library.empty.restore')} onPress={() => router.navigate('/sync/sign-in')} />
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', gap: spacing.xs } });
