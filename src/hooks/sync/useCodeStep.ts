import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import { CODE_LENGTH, extractCode } from '@/forms/signInForm';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/services/ServiceError';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeStep {
  code: string;
  errorMessage: string | undefined;
  isSigningIn: boolean;
  isResending: boolean;
  secondsUntilResend: number;
  /** Set while the user is asked whether to upload to a different account. */
  accountChange: { previousEmail: string; count: number } | null;
  /** Signs in as soon as the code is complete. */
  changeCode(text: string): void;
  signIn(options?: { allowsAccountChange: boolean }): void;
  cancelAccountChange(): void;
  resendCode(): void;
}

function isCodeRefused(error: unknown): boolean {
  return hasErrorCode(error, 'syncCodeInvalid') || hasErrorCode(error, 'syncCodeExpired');
}

export function useCodeStep(email: string, onSignedIn: () => void): CodeStep {
  const { sync } = useServices();
  const { system } = useAdapters();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(system.getTime);
  const [error, setError] = useState<unknown>(null);
  const secondsUntilResend = useCountdown(sentAt, RESEND_DELAY_SECONDS);

  const signIn = useMutation({
    mutationFn: sync.signIn,
    onMutate: () => setError(null),
    onError(signInError) {
      setError(signInError);
      if (!isCodeRefused(signInError)) return;
      system.playHaptic('error');
      setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => sync.requestCode(email),
    onMutate: () => setError(null),
    onError: (resendError) => setError(resendError),
    onSuccess() {
      setSentAt(system.getTime());
      setCode('');
      showToast(t('sync.signIn.resent'));
    },
  });

  function submitCode(enteredCode: string, allowsAccountChange?: boolean): void {
    signIn.mutate({ email, code: enteredCode, allowsAccountChange }, { onSuccess: onSignedIn });
  }

  const accountChange = hasErrorCode(error, 'syncAccountDiffers')
    ? { previousEmail: String(error.values.previousEmail), count: Number(error.values.recordCount) }
    : null;

  return {
    code,
    accountChange,
    secondsUntilResend,
    errorMessage: error && !accountChange ? getErrorMessage(error) : undefined,
    isSigningIn: signIn.isPending,
    isResending: resend.isPending,
    changeCode(text) {
      const enteredCode = extractCode(text);
      if (signIn.isPending || enteredCode === code) return;
      setCode(enteredCode);
      setError(null);
      if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
    },
    signIn: (options) => submitCode(code, options?.allowsAccountChange),
    cancelAccountChange: () => setError(null),
    resendCode: () => resend.mutate(),
  };
}
