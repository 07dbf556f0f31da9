import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice, StatusLine } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { describeFailure } from './describeFailure';

/** Pinned above the Test button. A provider's message can be long, so it scrolls. */
export function TestResult({ isPassed, error }: { isPassed: boolean; error: Error | null }): ReactElement | null {
  useAnnouncement(isPassed ? t('assistant.settings.testPassed') : null);
  if (error) {
    return (
      <ScrollView style={styles.failure} contentContainerStyle={styles.content}>
        <Notice {...describeFailure(error).notice} tone="error" />
      </ScrollView>
    );
  }
  if (!isPassed) return null;
  return (
    <View style={[styles.content, styles.centered]}>
      <StatusLine icon={CircleCheck} color="success" label={t('assistant.settings.testPassed')} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  centered: { alignItems: 'center' },
});
