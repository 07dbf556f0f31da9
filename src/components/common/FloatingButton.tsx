import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, radii, shadows, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { useIsToastVisible } from './Toast';

const TOAST_CLEARANCE = sizes.minTouchTarget + spacing.md;

interface FloatingButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

/** The Add button of a tab's root screen. It rises while a toast is shown. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const offset = useIsToastVisible() ? -TOAST_CLEARANCE : 0;
  const liftStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(offset, { duration: durationsMs.medium }) }] }),
    [offset],
  );
  return (
    <Animated.View style={[styles.position, liftStyle]}>
      <Button size="large" icon={Plus} style={styles.button} {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.fab,
    boxShadow: shadows.floating,
  },
  button: { paddingLeft: spacing.lg + spacing.xxs, borderRadius: radii.fab },
});
