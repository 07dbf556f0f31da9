import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AiSettingsRow } from '@/components/assistant/AiSettingsRow';
import { CardGroup, Footnote, ListRow, Notice, RootHeader, Screen } from '@/components/common';
import { AppLockRow } from '@/components/lock/AppLockRow';
import { DataSizeRow } from '@/components/settings/DataSizeRow';
import { DocumentLanguageRow } from '@/components/settings/DocumentLanguageRow';
import { FullAccessCard } from '@/components/settings/FullAccessCard';
import { RestorePurchasesRow } from '@/components/settings/RestorePurchasesRow';
import { ROW_TEXT_INSET } from '@/components/settings/rowTextInset';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { useAdapters } from '@/device/AdaptersContext';
import { t } from '@/i18n';
import { spacing } from '@/theme';

export default function SettingsScreen(): ReactElement {
  const { appVersion } = useAdapters().system;
  return (
    <Screen edges={['top']}>
      <RootHeader title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <FullAccessCard />
        <CardGroup dividerInset={ROW_TEXT_INSET}>
          <AppLockRow />
          <SyncSettingsRow />
        </CardGroup>
        <Notice tone="warning" title={t('settings.backup.title')} message={t('settings.backup.message')} />
        <CardGroup dividerInset={ROW_TEXT_INSET}>
          <DataSizeRow />
          <AiSettingsRow />
          <ListRow
            icon={Tags}
            title={t('settings.categories')}
            hasChevron
            onPress={() => router.navigate('/categories')}
          />
          <DocumentLanguageRow />
        </CardGroup>
        <CardGroup dividerInset={ROW_TEXT_INSET}>
          <RestorePurchasesRow />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            hasChevron
            onPress={() => router.navigate('/privacy')}
          />
        </CardGroup>
        <Footnote text={t('settings.version', { version: appVersion })} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
