import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/i18n';

import { BottomSheet } from './BottomSheet';
import { ConfirmDialog, getDiscardDialogText } from './ConfirmDialog';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  isDirty: boolean;
  onDismiss(): void;
}

/** A sheet that is open while mounted, and asks before it closes on unsaved input. */
export function FormSheet({ title, isDirty, onDismiss, children }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestDismissal(): void {
    Keyboard.dismiss();
    if (isDirty) setIsConfirming(true);
    else onDismiss();
  }

  return (
    <>
      <BottomSheet isVisible title={title} dismissLabel={t('common.cancel')} onDismiss={requestDismissal}>
        {children}
      </BottomSheet>
      <ConfirmDialog
        {...getDiscardDialogText()}
        isVisible={isConfirming}
        isDestructive
        onConfirm={onDismiss}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
