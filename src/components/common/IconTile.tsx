import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useAppTheme } from '@/theme';

import { Icon } from './Icon';
import { TONE_ROLES, type Tone } from './tones';

const DIMENSIONS = {
  small: { side: 40, borderRadius: radii.chip, iconSize: sizes.iconSizeMedium },
  medium: { side: 48, borderRadius: radii.thumbnail, iconSize: sizes.iconSize },
  large: { side: 64, borderRadius: radii.card, iconSize: sizes.iconSizeLarge },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'info', size = 'small' }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  const { side, borderRadius, iconSize } = DIMENSIONS[size];
  const { container, content } = TONE_ROLES[tone];
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor: colors[container] }]}>
      <Icon icon={icon} size={iconSize} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
