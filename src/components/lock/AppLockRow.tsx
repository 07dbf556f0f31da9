import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';

import { BottomSheet, showErrorToast, SwitchRow, Text } from '@/components/common';
import { useLockSetting } from '@/hooks/lock/useLockSetting';
import { t } from '@/i18n';
import { hasErrorCode } from '@/services/ServiceError';

export function AppLockRow(): ReactElement {
  const { isEnabled, isPasscodeMissing, setEnabled } = useLockSetting();
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'passcodeRequired')) setIsExplanationVisible(true);
    else showErrorToast(error);
  }

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={t('lock.row.title')}
        subtitle={t(isPasscodeMissing ? 'lock.row.needsPasscode' : 'lock.row.subtitle')}
        value={isEnabled}
        onValueChange={(value) => setEnabled(value, { onError: handleError })}
      />
      <BottomSheet
        isVisible={isExplanationVisible}
        title={t('lock.row.explanationTitle')}
        onDismiss={() => setIsExplanationVisible(false)}
      >
        <Text variant="bodyLarge" color="onSurfaceVariant">
          {t('errors.passcodeRequired')}
        </Text>
      </BottomSheet>
    </>
  );
}
