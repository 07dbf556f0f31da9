import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useAppSwitcherProtection } from '@/hooks/lock/useAppSwitcherProtection';
import { IsLockedContext } from '@/hooks/lock/useIsLocked';
import { useLockState } from '@/hooks/lock/useLockState';

import { LockScreen, PrivacyCover } from './LockScreen';

/** `pointerEvents` stops neither a field that focuses itself nor a click from a hardware keyboard. */
const inputBlockingProps = {
  onFocus: () => Keyboard.dismiss(),
  onClickCapture: (event: GestureResponderEvent) => event.stopPropagation(),
};

/**
 * Mounts `children` after the first unlock. From then on they stay mounted, so that drafts survive, and are
 * hidden while the app is locked or not active.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { isEnabled, isLocked, isAppActive, hasBeenUnlocked } = useLockState();
  const isHidden = isLocked || (isEnabled && !isAppActive);
  useAppSwitcherProtection(isEnabled);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      {/* Without `collapsable`, the native views would be reparented whenever this one stops being layout-only. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
        {...(isLocked && inputBlockingProps)}
      >
        <IsLockedContext value={isLocked}>{hasBeenUnlocked && children}</IsLockedContext>
      </View>
      {isHidden && <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <PrivacyCover />}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
