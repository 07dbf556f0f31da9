import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';

import { emailFormSchema, type EmailFormValues } from '@/forms/signInForm';
import { useServices } from '@/hooks/common/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';

interface EmailStep {
  control: Control<EmailFormValues>;
  errorMessage: string | undefined;
  isSending: boolean;
  clearError(): void;
  sendCode(): void;
}

export function useEmailStep(initialEmail: string, onCodeSent: (email: string) => void): EmailStep {
  const { sync } = useServices();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const request = useMutation({ mutationFn: sync.requestCode });

  function submitEmail({ email }: EmailFormValues): void {
    if (!request.isPending) request.mutate(email, { onSuccess: () => onCodeSent(email) });
  }

  return {
    control: form.control,
    errorMessage: request.isError ? getErrorMessage(request.error) : undefined,
    isSending: request.isPending,
    clearError: () => request.isError && request.reset(),
    sendCode: () => void form.handleSubmit(submitEmail)(),
  };
}
