import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive` and the screen is focused, Android's back button calls `onBack` and does not navigate. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isActive || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);
}
