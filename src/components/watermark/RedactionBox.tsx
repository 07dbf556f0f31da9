import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import tokens from '@/theme/tokens.json';
import type { Rectangle } from '@/utils/geometry';

/** Places a view over a page. `box` is in fractions of that page. */
export function getBoxStyle({ x, y, width, height }: Rectangle): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

export function RedactionBox({ box, ...props }: ViewProps & { box: Rectangle }): ReactElement {
  return <View {...props} style={[getBoxStyle(box), { backgroundColor: tokens.watermark.redactionColor }]} />;
}
