import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiSettingsEditor } from '@/components/assistant/AiSettingsEditor';
import { ErrorState, Screen, SkeletonList, StackHeader } from '@/components/common';
import { useSavedAiSettings } from '@/hooks/assistant/useSavedAiSettings';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { sizes, spacing } from '@/theme';

export default function AiSettingsScreen(): ReactElement {
  const { data: savedValues, error, refetch } = useSavedAiSettings();
  return (
    <Screen>
      <StackHeader title={t('assistant.settings.title')} />
      {savedValues ? (
        <AiSettingsEditor savedValues={savedValues} />
      ) : (
        <View style={styles.content}>
          {error ? (
            <ErrorState title={t('assistant.settings.loadFailed')} message={getErrorMessage(error)} onRetry={refetch} />
          ) : (
            <SkeletonList rowHeight={sizes.inputHeight} rowCount={4} />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingTop: spacing.sm } });
