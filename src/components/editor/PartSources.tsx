import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, SectionHeader, Text, Touchable } from '@/components/common';
import type { PickerSource } from '@/device/FilePicker';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { radii, spacing, useAppTheme } from '@/theme';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: Images },
  { source: 'files', icon: FolderOpen },
  { source: 'text', icon: Type },
] as const;

interface PartSourcesProps {
  disabled: boolean;
  onPick(source: PickerSource): void;
  onAddText(): void;
}

export function PartSources({ disabled, onPick, onAddText }: PartSourcesProps): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const content = disabled ? 'onSurfaceDisabled' : 'onSecondaryContainer';
  return (
    <View>
      <SectionHeader title={t('editor.addFrom')} />
      <View style={styles.sources}>
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            disabled={disabled}
            onPress={() => (source === 'text' ? onAddText() : onPick(source))}
            style={[
              styles.source,
              isLargeText && styles.twoColumns,
              { backgroundColor: disabled ? colors.surfaceDisabled : colors.secondaryContainer },
            ]}
          >
            <Icon icon={icon} color={content} />
            <Text variant="labelLarge" color={content}>
              {t(`editor.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xxs },
  source: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  twoColumns: { flexBasis: '40%' },
});
