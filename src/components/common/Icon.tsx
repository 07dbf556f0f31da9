import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes, useAppTheme, type ColorRole } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon: the text or control beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'onSurface', size = sizes.iconSize }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={sizes.iconStrokeWidth} />
    </View>
  );
}
