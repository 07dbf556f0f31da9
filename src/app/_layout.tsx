import { useFonts } from 'expo-font';
import { SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from '@/components/common';
import { LockGate } from '@/components/lock/LockGate';
import { NotificationNavigator } from '@/components/reminders/NotificationNavigator';
import { CrashScreen } from '@/components/startup/CrashScreen';
import { RecoveryScreen } from '@/components/startup/RecoveryScreen';
import { ServicesProvider } from '@/components/startup/ServicesProvider';
import { useOpenServices } from '@/hooks/startup/useOpenServices';
import { fontAssets, ThemeProvider } from '@/theme';

// On iOS 26 a rightward drag anywhere goes back by default, which competes with drawing a box and with page swipes.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

void SplashScreen.preventAutoHideAsync();

/** Puts the tabs beneath a screen that a link opens, so that Back leads to Library. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider>
      <CrashScreen retry={retry} />
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const library = useOpenServices();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const isReady = (areFontsLoaded || fontError !== null) && library.status !== 'opening';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          {library.status === 'failed' ? (
            <RecoveryScreen error={library.error} onRetry={library.retry} />
          ) : (
            <ServicesProvider services={library.services}>
              {/* Sheets, dialogs and toasts are inside the gate, so the lock covers them too. */}
              <LockGate>
                <Portal.Host>
                  <Stack screenOptions={{ ...SCREEN_OPTIONS, animation }} unstable_screenErrorBoundary={CrashScreen} />
                </Portal.Host>
                <NotificationNavigator />
                <ToastHost />
              </LockGate>
            </ServicesProvider>
          )}
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
