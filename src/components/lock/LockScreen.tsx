import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';

import { BrandMark, Button, Screen, StatusLine, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useUnlock } from '@/hooks/lock/useUnlock';
import { t } from '@/i18n';
import { spacing, typography } from '@/theme';

const MARK_WIDTH = 140;
const MESSAGE_MAX_WIDTH = 280;

export function LockScreen(): ReactElement {
  const { isAuthenticating, unlockFailure, unlock } = useUnlock();
  const isPasscodeMissing = unlockFailure === 'noPasscode';
  const textKey = isPasscodeMissing ? 'lock.noPasscode' : 'lock.locked';
  const title = t(`${textKey}.title`);
  const failureMessage = unlockFailure === 'failed' ? t('errors.authenticationFailed') : null;

  useAnnouncement(failureMessage ?? title);
  // The navigator behind the lock would otherwise handle the press.
  useBackHandler(true, () => BackHandler.exitApp());

  return (
    <Screen background="brandBackground" isAboveOverlays>
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.centered}>
        <BrandMark size={MARK_WIDTH} />
        <View style={styles.texts}>
          <Text role="heading" variant="displaySmall" color="onBrandBackground" isCentered maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="bodyLarge" color="primaryFixed" isCentered style={styles.message}>
            {t(`${textKey}.message`)}
          </Text>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.status}>
          {failureMessage && (
            <StatusLine icon={CircleAlert} label={failureMessage} color="onBrandBackground" variant="bodyMedium" />
          )}
        </View>
        <Button
          size="large"
          icon={isPasscodeMissing ? undefined : FingerprintPattern}
          label={failureMessage ? t('common.retry') : t(`${textKey}.action`)}
          color="brandBackground"
          background="onBrandBackground"
          loading={isAuthenticating}
          onPress={unlock}
        />
      </View>
    </Screen>
  );
}

/** Opaque from its first frame, unlike the blur that iOS fades in for the app switcher. */
export function PrivacyCover(): ReactElement {
  return (
    <Screen background="brandBackground">
      <StatusBar style="light" />
      <View style={styles.centered}>
        <BrandMark size={MARK_WIDTH} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  texts: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: MESSAGE_MAX_WIDTH },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  // Reserves the line, so that a failure does not move the title.
  status: { minHeight: typography.bodyMedium.lineHeight, alignItems: 'center' },
});
