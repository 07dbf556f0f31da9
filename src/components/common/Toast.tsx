import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { durationsMs, radii, shadows, sizes, spacing, useAppTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type ToastType = 'success' | 'error';

const useToastVisibilityStore = create<boolean>(() => false);

/** Lets a floating button move out of the toast's way. */
export function useIsToastVisible(): boolean {
  return useToastVisibilityStore();
}

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

function ToastContent({ type, message }: { type: ToastType; message?: string }): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      {type === 'success' ? (
        <Icon icon={CircleCheck} color="inversePrimary" />
      ) : (
        <Icon icon={CircleAlert} color="errorContainer" />
      )}
      <Text color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const toastConfig: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastContent type="success" message={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastContent type="error" message={text1} />,
};

/** Shows toasts above the tab bar or a footer. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library's `avoidKeyboard` works only on iOS, and Android's edge-to-edge window does not resize either.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + sizes.tabBarHeight + spacing.md}
      visibilityTime={durationsMs.toast}
      onShow={() => useToastVisibilityStore.setState(true)}
      onHide={() => useToastVisibilityStore.setState(false)}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.minTouchTarget,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.thumbnail,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
