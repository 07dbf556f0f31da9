import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { durationsMs, useAppTheme, type ColorRole } from '@/theme';

interface SelectionFillProps {
  isSelected: boolean;
  color: ColorRole;
  style?: Pick<ViewStyle, 'borderRadius'>;
}

/** The background of a selectable control, which fades in and out. It is the control's first child. */
export function SelectionFill({ isSelected, color, style }: SelectionFillProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        style,
        {
          backgroundColor: colors[color],
          opacity: isSelected ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: durationsMs.short,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
