import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/hooks/common/useOverlay';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and blocks cancelling. */
  isBusy?: boolean;
  /** A third choice, which stacks the buttons. */
  alternative?: { label: string; onPress(): void };
  onConfirm(): void;
  onCancel(): void;
}

export function getDiscardDialogText(): Pick<ConfirmDialogProps, 'title' | 'message' | 'confirmLabel' | 'cancelLabel'> {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
  };
}

/** Mounts its `Portal` only while visible, so that it stacks above a sheet that opened earlier. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  isBusy = false,
  alternative,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const isShown = useOverlay(isVisible, title);
  const insets = useSafeAreaInsets();
  // Not a percentage: on iOS, Paper applies it to an inner view, where it would refer to the dialog's own height.
  const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - 2 * spacing.xl;
  if (!isShown) return null;
  return (
    <Portal>
      <Dialog visible dismissable={!isBusy} onDismiss={onCancel} style={{ maxHeight }}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {message}
          </Text>
        </ScrollView>
        <View style={[styles.actions, alternative && styles.stacked]}>
          <Button variant="text" label={cancelLabel} disabled={isBusy} onPress={onCancel} />
          {alternative && <Button variant="text" disabled={isBusy} {...alternative} />}
          <Button
            variant="text"
            label={confirmLabel}
            color={isDestructive ? 'error' : 'primary'}
            loading={isBusy}
            onPress={onConfirm}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end' },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
