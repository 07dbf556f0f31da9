import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { OPACITY } from '@/forms/watermarkForm';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { WatermarkForm } from '@/hooks/watermark/useWatermarkForm';
import { t } from '@/i18n';
import { sizes, spacing, useAppTheme } from '@/theme';

const PERCENT = 100;
const OPACITY_STEP_PERCENT = 5;

/** The slider counts whole percent, because its native side rounds fractions to values outside the allowed range. */
export function OpacitySlider({ form }: { form: WatermarkForm }): ReactElement {
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatters();
  const { opacity } = form.values.options;
  const toOptions = (percent: number) => ({ opacity: Math.round(percent) / PERCENT });
  return (
    <View style={styles.row}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.minTouchTarget },
});
