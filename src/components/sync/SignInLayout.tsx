import type { LucideIcon } from 'lucide-react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Footer, Footnote, FormScrollView, IconTile, Text } from '@/components/common';
import { t } from '@/i18n';
import { spacing } from '@/theme';

/** Below this height, the icon would push the field behind the keyboard. */
const MIN_ICON_WINDOW_HEIGHT = 700;

interface SignInLayoutProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  /** A line of its own after `message`. */
  emphasizedText?: string;
  button: ReactNode;
}

export function SignInLayout({
  icon,
  title,
  message,
  emphasizedText,
  button,
  children,
}: SignInLayoutProps): ReactElement {
  const hasIcon = useWindowDimensions().height >= MIN_ICON_WINDOW_HEIGHT;
  return (
    <>
      <FormScrollView hasFooter>
        <View style={styles.content}>
          {hasIcon && (
            <View style={styles.icon}>
              <IconTile icon={icon} size="large" />
            </View>
          )}
          <View>
            <Text role="heading" variant="headlineMedium" style={styles.title}>
              {title}
            </Text>
            <Text variant="bodyLarge" color="onSurfaceVariant">
              {message}
            </Text>
            {emphasizedText !== undefined && <Text variant="titleSmall">{emphasizedText}</Text>}
          </View>
          {children}
        </View>
        <Footnote icon={Smartphone} text={t('sync.signIn.footnote')} />
      </FormScrollView>
      <Footer>{button}</Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xs },
  icon: { marginTop: spacing.lg, marginBottom: spacing.xs },
  title: { marginBottom: spacing.xs },
});
