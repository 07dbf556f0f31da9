import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button, ConfirmDialog, Footer, FormScrollView, FormTextField, SelectField } from '@/components/common';
import type { AiSettingsFormValues } from '@/forms/aiSettingsForm';
import { useAiSettingsForm, type AiSettingsForm } from '@/hooks/assistant/useAiSettingsForm';
import { t } from '@/i18n';
import { AI_PROVIDERS, isKeyOptional, parseEndpoint } from '@/services/assistant/providers';

import { ConsentCard } from './ConsentCard';
import { TestResult } from './TestResult';

const PROVIDER_OPTIONS = AI_PROVIDERS.map((value) => ({ value, label: t(`assistant.providers.${value}`) }));
const VERBATIM_INPUT = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false, spellCheck: false } as const;

function getKeyHint({ isKeyCleared, endpoint }: AiSettingsForm): string {
  if (isKeyCleared) return t('assistant.form.keyCleared');
  return t(isKeyOptional(endpoint) ? 'assistant.form.keyOptionalHint' : 'assistant.form.keyHint');
}

export function AiSettingsEditor({ savedValues }: { savedValues: AiSettingsFormValues }): ReactElement {
  const form = useAiSettingsForm(savedValues);
  const { control, provider, endpoint } = form;
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The test's error shrinks the form, which would hide the checkbox that it asks for.
  function revealConsent(): void {
    if (form.testError && !form.hasConsent) scrollRef.current?.scrollToEnd();
  }

  return (
    <>
      <FormScrollView hasFooter ref={scrollRef} onLayout={revealConsent}>
        <SelectField
          label={t('assistant.form.provider')}
          value={provider}
          options={PROVIDER_OPTIONS}
          onChange={form.selectProvider}
        />
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="endpoint"
          label={t('assistant.form.endpoint')}
          hint={provider === 'ollama' ? t('assistant.form.ollamaHint') : undefined}
          inputMode="url"
          onChangeText={form.handleEndpointChange}
        />
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="model"
          label={t('assistant.form.model')}
          onChangeText={form.resetTest}
        />
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="key"
          label={t('assistant.form.key')}
          hint={getKeyHint(form)}
          secureTextEntry={!isKeyVisible}
          onChangeText={form.handleKeyChange}
          trailingAction={{
            icon: isKeyVisible ? EyeOff : Eye,
            label: t(isKeyVisible ? 'assistant.form.hideKey' : 'assistant.form.showKey'),
            onPress: () => setIsKeyVisible(!isKeyVisible),
          }}
        />
        <ConsentCard host={parseEndpoint(endpoint)?.host} hasConsent={form.hasConsent} onToggle={form.toggleConsent} />
      </FormScrollView>
      <TestResult isPassed={form.testStatus === 'success'} error={form.testError} />
      <Footer isRow>
        <Button
          isFlexible
          size="large"
          variant="tonal"
          icon={PlugZap}
          label={t('assistant.settings.test')}
          loading={form.testStatus === 'pending'}
          onPress={form.testConnection}
        />
        <Button isFlexible size="large" label={t('common.save')} loading={form.isSaving} onPress={form.saveSettings} />
      </Footer>
      <ConfirmDialog {...form.discardDialogProps} />
    </>
  );
}
