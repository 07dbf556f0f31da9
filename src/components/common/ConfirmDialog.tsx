import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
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
  onConfirm(): void;
  onCancel(): void;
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
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  useAnnouncement(isVisible ? title : null);
  if (!isVisible) return null;
  return (
    <Portal>
      <Dialog visible dismissable={!isBusy} onDismiss={onCancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {message}
          </Text>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Button variant="text" label={cancelLabel} disabled={isBusy} onPress={onCancel} />
          <Button
            variant="text"
            label={confirmLabel}
            color={isDestructive ? 'error' : 'primary'}
            loading={isBusy}
            onPress={onConfirm}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  actions: { flexGrow: 0, flexWrap: 'wrap', paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
