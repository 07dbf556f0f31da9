import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, FormScrollView, FormTextField, IconTile, Text } from '@/components/common';
import { pdfPasswordSchema } from '@/forms/pdfPasswordForm';
import { t } from '@/i18n';
import { spacing } from '@/theme';

interface PdfPasswordFormProps {
  /** The previous attempt, which stays in the field to be corrected. */
  rejectedPassword: string | undefined;
  onSubmit(password: string): void;
}

export function PdfPasswordForm({ rejectedPassword, onSubmit }: PdfPasswordFormProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(pdfPasswordSchema),
    defaultValues: { password: rejectedPassword ?? '' },
  });
  const submitPassword = handleSubmit(({ password }) => onSubmit(password));

  return (
    <FormScrollView>
      <View style={styles.heading}>
        <IconTile icon={Lock} size="large" />
        <Text role="heading" variant="headlineSmall" isCentered style={styles.title}>
          {t('viewer.password.title')}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {t('viewer.password.message')}
        </Text>
      </View>
      <FormTextField
        control={control}
        name="password"
        label={t('viewer.password.label')}
        error={rejectedPassword && !formState.isDirty ? t('viewer.password.incorrect') : undefined}
        background="previewBackground"
        secureTextEntry={!isRevealed}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
        trailingAction={{
          icon: isRevealed ? EyeOff : Eye,
          label: t(isRevealed ? 'viewer.password.hide' : 'viewer.password.show'),
          onPress: () => setIsRevealed(!isRevealed),
        }}
      />
      <Button size="large" label={t('viewer.password.open')} onPress={submitPassword} />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
