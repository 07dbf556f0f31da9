import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { showErrorToast, showToast, type ConfirmDialogProps } from '@/components/common';
import { aiSettingsFormSchema, type AiSettingsFormValues } from '@/forms/aiSettingsForm';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useHaptics } from '@/hooks/common/useHaptics';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import { getEndpointOrigin, PROVIDER_ENDPOINTS, type AiProvider } from '@/services/assistant/providers';
import { goBack } from '@/utils/goBack';

export interface AiSettingsForm extends Pick<AiSettingsFormValues, 'provider' | 'endpoint' | 'hasConsent'> {
  control: Control<AiSettingsFormValues>;
  /** True from an endpoint change that emptied the key until a key is typed. */
  isKeyCleared: boolean;
  selectProvider(provider: AiProvider): void;
  handleEndpointChange(endpoint: string): void;
  handleKeyChange(): void;
  toggleConsent(): void;
  /** Forgets the last test's result, which no longer describes the fields. */
  resetTest(): void;
  saveSettings(): void;
  testConnection(): void;
  isSaving: boolean;
  testStatus: 'idle' | 'pending' | 'success' | 'error';
  testError: Error | null;
  discardDialogProps: ConfirmDialogProps;
}

export function useAiSettingsForm(savedValues: AiSettingsFormValues): AiSettingsForm {
  const { assistant } = useServices();
  const playHaptic = useHaptics();
  const form = useForm({ resolver: zodResolver(aiSettingsFormSchema), defaultValues: savedValues });
  const [provider, endpoint, hasConsent] = useWatch({
    control: form.control,
    name: ['provider', 'endpoint', 'hasConsent'],
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const [isKeyCleared, setIsKeyCleared] = useState(false);
  // The origin that the key field was filled for. Null for a key that was typed before any endpoint.
  const keyOrigin = useRef(getEndpointOrigin(savedValues.endpoint));

  async function storeValues(values: AiSettingsFormValues): Promise<void> {
    const { key, hasConsent: isAgreed, ...connection } = values;
    await assistant.saveConnection(connection);
    await assistant.saveKey(key);
    // The checkbox can have been cleared during the two writes above.
    const isStillAgreed = isAgreed && form.getValues('hasConsent');
    await assistant.setConsent(isStillAgreed);
    keyOrigin.current = getEndpointOrigin(values.endpoint);
    form.reset({ ...values, hasConsent: isStillAgreed });
  }

  const saving = useMutation({ mutationFn: storeValues, onError: showErrorToast });
  // The client accepts only the stored consent, so a test saves first.
  const testing = useMutation({
    async mutationFn(values: AiSettingsFormValues) {
      await storeValues(values);
      await assistant.testConnection();
    },
  });
  const withdrawal = useMutation({ mutationFn: () => assistant.setConsent(false), onError: showErrorToast });

  function setField(name: 'endpoint' | 'model' | 'key', value: string): void {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }

  function clearCredentials(nextEndpoint: string): void {
    testing.reset();
    const origin = getEndpointOrigin(nextEndpoint);
    if (origin !== getEndpointOrigin(endpoint)) form.setValue('hasConsent', false, { shouldDirty: true });
    if (keyOrigin.current !== null && origin !== keyOrigin.current && form.getValues('key') !== '') {
      setField('key', '');
      setIsKeyCleared(true);
    }
  }

  function submitWith(submit: (values: AiSettingsFormValues) => void): void {
    Keyboard.dismiss();
    void form.handleSubmit(submit)();
  }

  function leaveAfterSave(): void {
    playHaptic('success');
    showToast(t('assistant.settings.saved'));
    guard.leaveWithoutAsking(goBack);
  }

  return {
    control: form.control,
    provider,
    endpoint,
    hasConsent,
    isKeyCleared,
    resetTest: testing.reset,
    saveSettings: () => submitWith((values) => saving.mutate(values, { onSuccess: leaveAfterSave })),
    testConnection: () => submitWith((values) => testing.mutate(values)),
    isSaving: saving.isPending,
    testStatus: testing.status,
    testError: testing.error,
    discardDialogProps: guard.dialogProps,

    selectProvider(nextProvider) {
      if (nextProvider === provider) return;
      form.setValue('provider', nextProvider, { shouldDirty: true });
      setField('endpoint', PROVIDER_ENDPOINTS[nextProvider]);
      setField('model', '');
      clearCredentials(PROVIDER_ENDPOINTS[nextProvider]);
    },

    handleEndpointChange(nextEndpoint) {
      clearCredentials(nextEndpoint);
      const hasLeftPreset = getEndpointOrigin(nextEndpoint) !== getEndpointOrigin(PROVIDER_ENDPOINTS[provider]);
      if (hasLeftPreset && provider !== 'ollama') form.setValue('provider', 'custom', { shouldDirty: true });
    },

    handleKeyChange() {
      testing.reset();
      keyOrigin.current = getEndpointOrigin(endpoint);
      setIsKeyCleared(false);
    },

    toggleConsent() {
      testing.reset();
      if (!hasConsent) return form.setValue('hasConsent', true, { shouldDirty: true });
      const wasStored = form.formState.defaultValues?.hasConsent;
      form.setValue('hasConsent', false, { shouldDirty: true });
      withdrawal.mutate(undefined, {
        onSuccess() {
          // The withdrawal is stored, so it is not an unsaved change.
          form.reset({ ...form.formState.defaultValues, hasConsent: false }, { keepDirtyValues: true });
          if (wasStored) showToast(t('assistant.consent.withdrawn'));
        },
      });
    },
  };
}
