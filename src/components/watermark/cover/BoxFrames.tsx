import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCorners } from '@/services/watermark/boxEditing';
import { brandColors, radii, spacing, useAppTheme } from '@/theme';
import type { Rectangle } from '@/utils/geometry';

import { getBoxStyle } from '../RedactionBox';

const HANDLE_SIDE = 14;
const SELECTION_LINE_WIDTH = 2;
const SUGGESTION_LINE_WIDTH = 1;
const SUGGESTION_FILL_OPACITY = 0.3;
const WHOLE_BOX = { x: 0, y: 0, width: 1, height: 1 };

interface FrameProps {
  box: Rectangle;
  /** The page's zoom. Lines and handles keep their size on screen. */
  scale: number;
}

export function SuggestionFrame({ box, scale }: FrameProps): ReactElement {
  const { colors } = useAppTheme();
  const outset = -spacing.xxs / scale;
  const frame = [styles.absolute, { inset: outset, borderRadius: radii.page / scale }];
  return (
    <View style={[getBoxStyle(box), styles.inert]}>
      <View style={[frame, styles.suggestionFill]} />
      <View
        style={[
          frame,
          styles.dashed,
          { borderWidth: SUGGESTION_LINE_WIDTH / scale, borderColor: colors.onTertiaryFixedVariant },
        ]}
      />
    </View>
  );
}

export function SelectionFrame({ box, scale }: FrameProps): ReactElement {
  const { colors } = useAppTheme();
  const handle = { borderColor: colors.inversePrimary, transform: [{ scale: 1 / scale }] };
  return (
    <View style={[getBoxStyle(box), styles.inert]}>
      <View
        style={[StyleSheet.absoluteFill, { borderWidth: SELECTION_LINE_WIDTH / scale, borderColor: colors.primary }]}
      />
      {getCorners(WHOLE_BOX).map(({ x, y }, index) => (
        <View
          key={index}
          style={[styles.absolute, styles.handle, handle, { left: `${x * 100}%`, top: `${y * 100}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  absolute: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  suggestionFill: { backgroundColor: brandColors.amber, opacity: SUGGESTION_FILL_OPACITY },
  dashed: { borderStyle: 'dashed' },
  handle: {
    width: HANDLE_SIDE,
    height: HANDLE_SIDE,
    margin: -HANDLE_SIDE / 2,
    borderWidth: SELECTION_LINE_WIDTH,
    borderRadius: radii.full,
    backgroundColor: brandColors.page,
  },
});
