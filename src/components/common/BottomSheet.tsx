import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  ReduceMotion,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useOverlay } from '@/hooks/common/useOverlay';
import { t } from '@/i18n';
import { durationsMs, radii, spacing, useAppTheme } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

const DISMISS_DISTANCE = 64;

interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onDismiss(): void;
  /** Without one, the screen behind stays undimmed. A tap on it still closes the sheet. */
  hasBackdrop?: boolean;
  dismissLabel?: string;
  /** Set it when `children` is a virtualized list, which scrolls and applies the gutters itself. */
  hasOwnScrollView?: boolean;
}

/** Rendered in a `Portal` because the app lock could not cover a native `Modal`. */
export function BottomSheet({ isVisible, ...props }: BottomSheetProps): ReactElement | null {
  useBackHandler(isVisible, props.onDismiss);
  const isShown = useOverlay(isVisible, props.title);
  if (!isShown) return null;
  return (
    <Portal>
      <SheetContent {...props} />
    </Portal>
  );
}

function SheetContent({
  title,
  onDismiss,
  hasBackdrop = true,
  dismissLabel = t('common.close'),
  hasOwnScrollView,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const fadeIn = FadeIn.duration(durationsMs.medium).reduceMotion(ReduceMotion.Never);
  const fadeOut = FadeOut.duration(durationsMs.medium).reduceMotion(ReduceMotion.Never);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) onDismiss();
      // Also after `onDismiss`, which may ask a question and leave the sheet open.
      dragOffset.set(withTiming(0, { duration: durationsMs.short }));
    });

  return (
    <View onAccessibilityEscape={onDismiss} style={styles.fill}>
      <Animated.View
        aria-hidden
        entering={fadeIn}
        exiting={fadeOut}
        style={[StyleSheet.absoluteFill, hasBackdrop && { backgroundColor: colors.backdrop }]}
      >
        <Pressable onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View
          entering={
            isMotionReduced ? fadeIn : SlideInDown.duration(durationsMs.medium).easing(Easing.bezier(0, 0, 0.2, 1))
          }
          exiting={isMotionReduced ? fadeOut : SlideOutDown.duration(durationsMs.medium)}
          style={styles.shrink}
        >
          <Animated.View style={[styles.sheet, { backgroundColor: colors.cardBackground }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
                <View style={styles.header}>
                  <Text role="heading" variant="titleLarge" style={styles.fill}>
                    {title}
                  </Text>
                  <Button variant="text" label={dismissLabel} onPress={onDismiss} />
                </View>
              </View>
            </GestureDetector>
            {hasOwnScrollView ? (
              <View style={[styles.shrink, { paddingBottom: insets.bottom }]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
              >
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    width: spacing.xxl,
    height: spacing.xs,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg + spacing.xs },
});
