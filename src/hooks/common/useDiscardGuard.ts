import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getDiscardDialogText, type ConfirmDialogProps } from '@/components/common/ConfirmDialog';

interface DiscardGuard {
  dialogProps: ConfirmDialogProps;
  /** Completes the navigation that the dialog holds back. */
  resumeNavigation(): void;
  /** Runs `navigate` with the guard switched off, for use after a save. */
  leaveWithoutAsking(navigate: () => void): void;
}

/** Asks for confirmation before any navigation removes the screen while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  const leaveWithoutAsking = useCallback((navigate: () => void) => {
    isLeaveAllowed.current = true;
    navigate();
  }, []);

  function resumeNavigation(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    leaveWithoutAsking,
    resumeNavigation,
    dialogProps: {
      isVisible: blockedAction !== null,
      ...getDiscardDialogText(),
      isDestructive: true,
      onCancel: () => setBlockedAction(null),
      onConfirm: resumeNavigation,
    },
  };
}
