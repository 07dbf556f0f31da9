import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, Footnote, Icon, Text } from '@/components/common';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import { t } from '@/i18n';
import { SETUP_STEPS, type SetupStep } from '@/services/assistant/aiSettings';
import type { Draft } from '@/services/drafts/types';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { UnsavedDraftNotice } from './UnsavedDraftNotice';

function StepRow({ step, number, isDone }: { step: SetupStep; number: number; isDone: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const label = t(`assistant.blocked.steps.${step}`);
  const markerColors = isDone
    ? { backgroundColor: colors.successContainer }
    : { borderWidth: 1, borderColor: colors.outline };
  return (
    <View
      accessible
      aria-label={t(isDone ? 'assistant.blocked.stepDone' : 'assistant.blocked.stepRemaining', { step: label })}
      style={styles.step}
    >
      <View style={[styles.marker, markerColors]}>
        {isDone ? (
          <Icon icon={Check} color="onSuccessContainer" size={sizes.iconSizeSmall} />
        ) : (
          <Text variant="labelMedium" maxFontSizeMultiplier={1.3}>
            {number}
          </Text>
        )}
      </View>
      <Text
        variant={isDone ? 'bodyLarge' : 'titleSmall'}
        color={isDone ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

interface BlockedAssistantProps {
  remainingSteps: SetupStep[];
  unsavedDrafts: Draft[];
}

export function BlockedAssistant({ remainingSteps, unsavedDrafts }: BlockedAssistantProps): ReactElement {
  // Where space is short, the illustration would push the steps out of view.
  const isCompact = useIsCompact('illustrated');
  const title = t('assistant.blocked.title');
  const message = t('assistant.blocked.message');
  const steps = (
    <Card style={styles.steps}>
      {SETUP_STEPS.map((step, index) => (
        <StepRow key={step} step={step} number={index + 1} isDone={!remainingSteps.includes(step)} />
      ))}
    </Card>
  );

  return (
    <>
      <UnsavedDraftNotice drafts={unsavedDrafts} />
      {isCompact ? (
        <ScrollView contentContainerStyle={styles.compact}>
          <Text role="heading" variant="headlineSmall" isCentered>
            {title}
          </Text>
          <Text color="onSurfaceVariant" isCentered>
            {message}
          </Text>
          {steps}
        </ScrollView>
      ) : (
        <EmptyState icon={Sparkles} title={title} message={message}>
          {steps}
        </EmptyState>
      )}
      <View style={styles.footer}>
        <Button size="large" label={t('assistant.openSettings')} onPress={() => router.navigate('/ai-settings')} />
        <Footnote text={t('assistant.blocked.footnote')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  compact: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  steps: { gap: spacing.md, padding: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    width: sizes.iconSizeLarge,
    height: sizes.iconSizeLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  label: { flex: 1 },
});
