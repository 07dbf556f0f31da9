import History from 'lucide-react-native/icons/history';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, ChipRow, FilterChip, FormTextField, Notice } from '@/components/common';
import { MAX_PURPOSE_LENGTH } from '@/forms/watermarkForm';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import { usePurposeSuggestions } from '@/hooks/watermark/usePurposeSuggestions';
import type { WatermarkEditorState } from '@/hooks/watermark/useWatermarkEditor';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { spacing } from '@/theme';

import { OpacitySlider } from './OpacitySlider';
import { Panel, PANEL_GUTTER } from './Panel';

interface PurposePanelProps {
  editor: WatermarkEditorState;
  /** Leaves only the field and its suggestions, so that the preview keeps its room. */
  isKeyboardVisible: boolean;
  onExportStart(): void;
}

export function PurposePanel({ editor, isKeyboardVisible, onExportStart }: PurposePanelProps): ReactElement {
  const { form, format, exportState, startExport } = editor;
  const suggestions = usePurposeSuggestions();
  const isCompact = useIsCompact();
  const count = editor.selection.includedPages.length;
  const exportLabel = t(format === 'pdf' ? 'watermark.exportPdf' : 'watermark.exportImages', { count });

  const exportButton = (
    <Button
      size="large"
      icon={Share2}
      label={count === 0 ? t('watermark.choosePage') : exportLabel}
      disabled={!startExport}
      onPress={() => {
        onExportStart();
        startExport?.();
      }}
    />
  );

  return (
    <Panel footer={!isKeyboardVisible && exportButton}>
      {exportState.error && !isKeyboardVisible && (
        <Notice
          tone="error"
          title={t('watermark.exportFailed')}
          message={getErrorMessage(exportState.error)}
          actions={[{ label: t('common.dismiss'), onPress: exportState.dismissError }]}
        />
      )}
      <View style={styles.field}>
        <FormTextField
          control={form.control}
          name="purpose"
          label={t('watermark.purposeLabel')}
          counterLimit={MAX_PURPOSE_LENGTH}
          background="cardBackground"
          returnKeyType="done"
        />
      </View>
      <View style={styles.chips}>
        <ChipRow>
          {suggestions.map(({ label, purpose, isRecent }) => (
            <FilterChip
              key={purpose}
              variant="tonal"
              label={label}
              icon={isRecent ? History : undefined}
              isSelected={purpose === form.values.purpose}
              onPress={() => {
                form.setPurpose(purpose);
                Keyboard.dismiss();
              }}
            />
          ))}
        </ChipRow>
      </View>
      {!isKeyboardVisible && !isCompact && <OpacitySlider form={form} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs + spacing.xxs },
  // The row scrolls from edge to edge, and its own gutter is narrower than the panel's.
  chips: { marginLeft: -spacing.lg, marginRight: -PANEL_GUTTER },
});
