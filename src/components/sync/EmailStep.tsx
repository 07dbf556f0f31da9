import Cloud from 'lucide-react-native/icons/cloud';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { Button, FormTextField, Notice } from '@/components/common';
import { useEmailStep } from '@/hooks/sync/useEmailStep';
import { t } from '@/i18n';

import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { control, errorMessage, isSending, clearError, sendCode } = useEmailStep(initialEmail, onCodeSent);
  return (
    <SignInLayout
      icon={Cloud}
      title={t('sync.signIn.emailTitle')}
      message={t('sync.signIn.emailMessage')}
      button={<Button size="large" label={t('sync.signIn.sendCode')} loading={isSending} onPress={sendCode} />}
    >
      {/* Above the field, and without autoFocus, so that the keyboard cannot hide it before it is read. */}
      <Notice tone="warning" icon={Eye} title={t('sync.signIn.noticeTitle')} message={t('sync.signIn.noticeMessage')} />
      <FormTextField
        control={control}
        name="email"
        label={t('sync.signIn.emailLabel')}
        error={errorMessage}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onChangeText={clearError}
        onSubmitEditing={sendCode}
      />
    </SignInLayout>
  );
}
