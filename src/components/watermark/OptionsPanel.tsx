import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ColorSwatch,
  Icon,
  RadioIndicator,
  SegmentedChoice,
  SwitchRow,
  Text,
  Touchable,
} from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import { EXPORT_FORMATS, MARK_COLORS, MARK_DENSITIES } from '@/forms/watermarkForm';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHaptics } from '@/hooks/common/useHaptics';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import type { PageSelectionState } from '@/hooks/watermark/usePageSelection';
import type { WatermarkEditorState } from '@/hooks/watermark/useWatermarkEditor';
import { t } from '@/i18n';
import { MAX_EXPORT_PAGE_COUNT, type ExportFormat } from '@/services/watermark/types';
import { radii, sizes, spacing, useAppTheme } from '@/theme';
import tokens from '@/theme/tokens.json';

import { OpacitySlider } from './OpacitySlider';
import { Panel } from './Panel';

const SWATCHES = tokens.watermark.colors;
const FORMAT_ICONS = { images: Images, pdf: FileText };
const CONTROL_WIDTH = MARK_COLORS.length * sizes.minTouchTarget;

/** The control drops below its label when the two do not fit side by side. */
function OptionRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="titleSmall">{label}</Text>
      {children}
    </View>
  );
}

function FormatCard(props: { format: ExportFormat; isSelected: boolean; onPress(): void }): ReactElement {
  const { format, isSelected, onPress } = props;
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const content = isSelected ? 'onSecondaryContainer' : 'onSurface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[
        styles.card,
        { borderColor: isSelected ? colors.primary : colors.outline },
        isSelected && { backgroundColor: colors.secondaryContainer },
      ]}
    >
      <View style={styles.cardHeader}>
        <Icon icon={FORMAT_ICONS[format]} size={sizes.iconSizeMedium} color={content} />
        <Text variant="labelLarge" color={content} style={styles.fill}>
          {t(`watermark.options.formats.${format}.title`)}
        </Text>
        <RadioIndicator isSelected={isSelected} />
      </View>
      <Text color={isSelected ? content : 'onSurfaceVariant'}>{t(`watermark.options.formats.${format}.hint`)}</Text>
    </Touchable>
  );
}

function PagesRow({ pages, current, includedPages, includeOnly }: PageSelectionState): ReactElement {
  const canIncludeAll = includedPages.length < pages.length && pages.length <= MAX_EXPORT_PAGE_COUNT;
  return (
    <OptionRow
      label={t('watermark.options.includedPages', { includedCount: includedPages.length, count: pages.length })}
    >
      <Button
        variant="text"
        label={t(canIncludeAll ? 'watermark.options.allPages' : 'watermark.options.onlyThisPage')}
        onPress={() => includeOnly(canIncludeAll ? pages : [current])}
        style={styles.rowAction}
      />
    </OptionRow>
  );
}

export function OptionsPanel({ editor, onDone }: { editor: WatermarkEditorState; onDone(): void }): ReactElement {
  const { values, changeOptions } = editor.form;
  const { options } = values;
  const { system } = useAdapters();
  const { formatDate } = useFormatters();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  useBackHandler(true, onDone);
  useAnnouncement(t('watermark.options.title'));

  return (
    <Panel
      title={t('watermark.options.title')}
      action={<Button variant="text" label={t('common.done')} onPress={onDone} />}
    >
      {isCompact && <OpacitySlider form={editor.form} />}
      <OptionRow label={t('watermark.options.color')}>
        <View role="radiogroup" aria-label={t('watermark.options.color')} style={styles.swatches}>
          {MARK_COLORS.map((color) => (
            <ColorSwatch
              key={color}
              color={SWATCHES[color]}
              checkColor={color === 'white' ? SWATCHES.black : SWATCHES.white}
              label={t(`watermark.options.colors.${color}`)}
              isSelected={color === options.color}
              onPress={() => changeOptions({ color })}
            />
          ))}
        </View>
      </OptionRow>
      <OptionRow label={t('watermark.options.density')}>
        <View style={isLargeText ? styles.fullWidth : styles.control}>
          <SegmentedChoice
            label={t('watermark.options.density')}
            value={options.density}
            options={MARK_DENSITIES.map((value) => ({ value, label: t(`watermark.options.densities.${value}`) }))}
            onChange={(density) => changeOptions({ density })}
          />
        </View>
      </OptionRow>
      <SwitchRow
        isFlush
        title={t('watermark.options.date')}
        subtitle={formatDate(system.getTime())}
        value={options.hasDate}
        onValueChange={(hasDate) => changeOptions({ hasDate })}
      />
      <SwitchRow
        isFlush
        title={t('watermark.options.grayscale')}
        subtitle={t('watermark.options.grayscaleHint')}
        value={options.isGrayscale}
        onValueChange={(isGrayscale) => changeOptions({ isGrayscale })}
      />
      <Text variant="titleSmall" style={styles.heading}>
        {t('watermark.options.format')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('watermark.options.format')}
        style={[styles.cards, !isLargeText && styles.cardRow]}
      >
        {EXPORT_FORMATS.map((format) => (
          <FormatCard
            key={format}
            format={format}
            isSelected={format === editor.format}
            onPress={() => changeOptions({ format })}
          />
        ))}
      </View>
      {editor.selection.pages.length > 1 && <PagesRow {...editor.selection} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  rowAction: { marginRight: -spacing.md },
  swatches: { flexDirection: 'row' },
  control: { flexGrow: 1, maxWidth: CONTROL_WIDTH, marginLeft: spacing.md },
  fullWidth: { width: '100%' },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  cards: { gap: spacing.sm },
  cardRow: { flexDirection: 'row' },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.thumbnail,
  },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
