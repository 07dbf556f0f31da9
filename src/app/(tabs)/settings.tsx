import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AiSettingsRow } from '@/components/assistant/AiSettingsRow';
import { CardGroup, RootHeader, Screen } from '@/components/common';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { t } from '@/i18n';
import { spacing } from '@/theme';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <RootHeader title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <CardGroup>
          <SyncSettingsRow />
        </CardGroup>
        <CardGroup>
          <AiSettingsRow />
        </CardGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
