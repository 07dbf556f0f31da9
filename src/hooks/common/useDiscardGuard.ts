import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ConfirmDialogProps } from '@/components/common';
import { t } from '@/i18n';

interface DiscardGuard {
  dialogProps: ConfirmDialogProps;
  /** Runs `navigate` with the guard switched off, for use after a save. */
  leaveWithoutAsking(navigate: () => void): void;
}

/** Asks for confirmation before any navigation removes the screen while `isDirty`. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): DiscardGuard {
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

  return {
    leaveWithoutAsking,
    dialogProps: {
      isVisible: blockedAction !== null,
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onCancel: () => setBlockedAction(null),
      onConfirm: () => {
        if (!blockedAction) return;
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      },
    },
  };
}
