import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Paperclip from 'lucide-react-native/icons/paperclip';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Footnote, IconButton, StatusLine, Text } from '@/components/common';
import { CopyProgressPanel } from '@/components/editor/CopyProgressPanel';
import { DeniedAccessNotice, RefusedFilesNotice } from '@/components/editor/ImportNotices';
import type { Composer } from '@/hooks/assistant/useComposer';
import { useIsOffline } from '@/hooks/assistant/useIsOffline';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { radii, sizes, spacing, typography, useAppTheme } from '@/theme';

import { AttachmentStrip } from './AttachmentStrip';
import { SourceSheet } from './SourceSheet';

const MAX_INPUT_HEIGHT = 4 * typography.bodyLarge.lineHeight + 2 * spacing.md;

function ComposerStatus({ host, textError }: { host: string; textError: string | undefined }): ReactElement {
  const isOffline = useIsOffline();
  useAnnouncement(textError ?? (isOffline ? t('assistant.failures.offline') : null));
  if (textError) {
    return (
      <Text variant="bodySmall" color="error" isCentered>
        {textError}
      </Text>
    );
  }
  if (!isOffline) return <Footnote text={t('assistant.composer.destination', { host })} />;
  return (
    <View style={styles.centered}>
      <StatusLine icon={WifiOff} color="warning" variant="labelMedium" label={t('assistant.failures.offline')} />
    </View>
  );
}

interface ComposerPanelProps {
  composer: Composer;
  host: string;
  isRequestActive: boolean;
}

export function ComposerPanel({ composer, host, isRequestActive }: ComposerPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, textError, attachments, partImport } = composer;
  // The empty field has one line, which the full placeholders overflow at large text sizes.
  const isLargeText = useIsLargeText();
  const placeholderKey = attachments.length > 0 ? 'attachedPlaceholder' : 'placeholder';
  const borderColor = textError ? colors.error : colors.outlineVariant;

  return (
    <>
      {partImport.progress && <CopyProgressPanel operation="adding" progress={partImport.progress} />}
      <View style={styles.panel}>
        <DeniedAccessNotice partImport={partImport} />
        {partImport.errors.length > 0 && (
          <RefusedFilesNotice errors={partImport.errors} onDismiss={partImport.dismissErrors} />
        )}
        <View style={[styles.field, { backgroundColor: colors.cardBackground, borderColor }]}>
          {attachments.length > 0 && <AttachmentStrip attachments={attachments} onRemove={composer.removeAttachment} />}
          <View style={styles.row}>
            <IconButton
              icon={Paperclip}
              label={t('assistant.composer.attach')}
              color="onSurfaceVariant"
              disabled={partImport.isBusy}
              onPress={composer.openSourceSheet}
            />
            <TextInput
              multiline
              numberOfLines={text === '' ? 1 : undefined}
              aria-label={t('assistant.composer.label')}
              placeholder={t(`assistant.composer.${isLargeText ? 'label' : placeholderKey}`)}
              placeholderTextColor={colors.onSurfaceVariant}
              selectionColor={colors.primary}
              value={text}
              onChangeText={composer.setText}
              onFocus={composer.dismissPickNotices}
              maxFontSizeMultiplier={2}
              style={[styles.input, { color: colors.onSurface }]}
            />
            {isRequestActive ? (
              <IconButton
                icon={CircleStop}
                label={t('assistant.composer.stop')}
                color="onSecondaryContainer"
                background="secondaryContainer"
                onPress={composer.cancelRequest}
              />
            ) : (
              <IconButton
                icon={ArrowUp}
                label={t('assistant.composer.send')}
                color="onPrimary"
                background="primary"
                disabled={!composer.canSend}
                onPress={composer.sendMessage}
              />
            )}
          </View>
        </View>
        <ComposerStatus host={host} textError={textError} />
      </View>
      <SourceSheet
        isVisible={composer.isSourceSheetOpen}
        onPick={partImport.pickParts}
        onDismiss={composer.closeSourceSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  field: { borderWidth: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.xs - 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minTouchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: 0,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    lineHeight: typography.bodyLarge.lineHeight,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  centered: { alignItems: 'center' },
});
