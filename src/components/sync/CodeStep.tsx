import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, Text } from '@/components/common';
import { CODE_LENGTH } from '@/forms/signInForm';
import { useCodeStep } from '@/hooks/sync/useCodeStep';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { CodeField } from './CodeField';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(): void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const step = useCodeStep(email, onSignedIn);
  return (
    <SignInLayout
      icon={Mail}
      title={t('sync.signIn.codeTitle')}
      message={t('sync.signIn.codeMessage')}
      emphasizedText={email}
      button={
        <Button
          size="large"
          label={t('sync.turnOn')}
          disabled={step.code.length < CODE_LENGTH}
          loading={step.isSigningIn}
          onPress={step.signIn}
        />
      }
    >
      <View style={styles.code}>
        <CodeField code={step.code} error={step.errorMessage} onChangeText={step.changeCode} />
        <View style={styles.actions}>
          {step.secondsUntilResend > 0 ? (
            <Text color="onSurfaceVariant" style={styles.countdown}>
              {t('sync.signIn.resendIn', { time: `0:${String(step.secondsUntilResend).padStart(2, '0')}` })}
            </Text>
          ) : (
            <Button
              variant="text"
              label={t('sync.signIn.resend')}
              loading={step.isResending}
              onPress={step.resendCode}
            />
          )}
          <Button variant="text" label={t('sync.signIn.changeEmail')} onPress={onChangeEmail} />
        </View>
      </View>
      {step.accountChange && (
        <ConfirmDialog
          isVisible
          title={t('sync.signIn.accountChange.title')}
          message={t('sync.signIn.accountChange.message', { ...step.accountChange, email })}
          confirmLabel={t('sync.signIn.accountChange.confirm')}
          onConfirm={() => step.signIn({ allowsAccountChange: true })}
          onCancel={step.cancelAccountChange}
        />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { gap: spacing.sm, marginTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Aligns the labels of the text buttons with the cells.
    marginHorizontal: -spacing.md,
  },
  countdown: { paddingHorizontal: spacing.md },
});
