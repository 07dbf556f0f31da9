import Slider from '@react-native-community/slider';
import History from 'lucide-react-native/icons/history';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, ChipRow, FilterChip, FormTextField, Notice, Text } from '@/components/common';
import { MAX_PURPOSE_LENGTH, OPACITY } from '@/forms/watermarkForm';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePurposeSuggestions } from '@/hooks/watermark/usePurposeSuggestions';
import type { WatermarkEditorState } from '@/hooks/watermark/useWatermarkEditor';
import type { WatermarkForm } from '@/hooks/watermark/useWatermarkForm';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { sizes, spacing, useAppTheme } from '@/theme';

import { Panel, PANEL_GUTTER } from './Panel';

const PERCENT = 100;
const OPACITY_STEP_PERCENT = 5;

/** The slider counts whole percent, because its native side rounds fractions to values outside the allowed range. */
function OpacitySlider({ form }: { form: WatermarkForm }): ReactElement {
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatters();
  const { opacity } = form.values.options;
  const toOptions = (percent: number) => ({ opacity: Math.round(percent) / PERCENT });
  return (
    <View style={styles.sliderRow}>
      <Text aria-hidden variant="labelLarge">
        {t('watermark.opacity')}
      </Text>
      <Slider
        accessibilityLabel={t('watermark.opacity')}
        accessibilityValue={{ text: formatPercent(opacity) }}
        value={Math.round(opacity * PERCENT)}
        minimumValue={OPACITY.min * PERCENT}
        maximumValue={OPACITY.max * PERCENT}
        step={OPACITY_STEP_PERCENT}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.surfaceVariant}
        thumbTintColor={colors.primary}
        onValueChange={(percent) => form.previewOptions(toOptions(percent))}
        onSlidingComplete={(percent) => form.changeOptions(toOptions(percent))}
        style={styles.slider}
      />
      <Text aria-hidden variant="labelLarge" color="onSurfaceVariant">
        {formatPercent(opacity)}
      </Text>
    </View>
  );
}

interface PurposePanelProps {
  editor: WatermarkEditorState;
  /** Leaves only the field and its suggestions, so that the preview keeps its room. */
  isKeyboardVisible: boolean;
  onExportStart(): void;
}

export function PurposePanel({ editor, isKeyboardVisible, onExportStart }: PurposePanelProps): ReactElement {
  const { form, format, exportState, startExport } = editor;
  const suggestions = usePurposeSuggestions();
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
          actions={[{ label: t('watermark.dismiss'), onPress: exportState.dismissError }]}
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
      {!isKeyboardVisible && <OpacitySlider form={form} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs + spacing.xxs },
  // The row scrolls from edge to edge, and its own gutter is narrower than the panel's.
  chips: { marginLeft: -spacing.lg, marginRight: -PANEL_GUTTER },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.minTouchTarget },
});
