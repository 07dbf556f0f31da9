import { SkiaPictureView } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useMarkedPicture } from '@/hooks/watermark/useMarkedPicture';
import type { WatermarkEditorState } from '@/hooks/watermark/useWatermarkEditor';
import { t } from '@/i18n';
import type { PagePreview } from '@/services/watermark/pagePreviews';
import { brandColors, durationsMs, radii, shadows, spacing } from '@/theme';
import type { Size } from '@/utils/geometry';

import { PageFrame } from './PageFrame';
import { LEFT_OUT_OPACITY } from './PageTile';

const SWIPE_DISTANCE = 48;
/** The page lags behind the finger when there is no page to turn to. */
const EDGE_RESISTANCE = 0.25;

function MarkedPage(props: { editor: WatermarkEditorState; preview: PagePreview; size: Size }): ReactElement {
  const { editor, preview, size } = props;
  const { current, includedPages } = editor.selection;
  const picture = useMarkedPicture(preview, editor.redactions[current.key], editor.markStyle, size);
  return (
    <View
      accessible
      role="img"
      aria-label={t('watermark.previewLabel', { page: current.index + 1, label: editor.markStyle.label })}
      accessibilityIgnoresInvertColors
      style={[styles.page, size, !includedPages.includes(current) && styles.leftOut]}
    >
      <SkiaPictureView testID="marked-page" picture={picture} style={size} />
    </View>
  );
}

/** The current page as it will be exported. A swipe turns to the next or the previous one. */
export function MarkPreview({ editor }: { editor: WatermarkEditorState }): ReactElement {
  const { pages, current, showPage } = editor.selection;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const getNeighbor = (translationX: number) => pages[current.index - Math.sign(translationX)];

  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .runOnJS(true)
    .enabled(!editor.exportState.progress)
    .activeOffsetX([-spacing.md, spacing.md])
    .onUpdate(({ translationX }) => offset.set(translationX * (getNeighbor(translationX) ? 1 : EDGE_RESISTANCE)))
    .onEnd(({ translationX }) => {
      const neighbor = getNeighbor(translationX);
      if (neighbor && Math.abs(translationX) >= SWIPE_DISTANCE) showPage(neighbor);
      offset.set(withTiming(0, { duration: durationsMs.short }));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isKeyboardVisible)
    .onStart(() => Keyboard.dismiss());

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <Animated.View style={[styles.fill, dragStyle]}>
        <PageFrame source={current}>
          {(preview, size) => <MarkedPage key={current.key} editor={editor} preview={preview} size={size} />}
        </PageFrame>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { borderRadius: radii.page, overflow: 'hidden', backgroundColor: brandColors.page, boxShadow: shadows.page },
  leftOut: { opacity: LEFT_OUT_OPACITY },
});
