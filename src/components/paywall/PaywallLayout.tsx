import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer, IconButton, Screen, StackHeader, Text } from '@/components/common';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import { t } from '@/i18n';
import { spacing, useAppTheme } from '@/theme';
import { goBack } from '@/utils/goBack';

import { PaywallHero } from './PaywallHero';

interface PaywallLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  footer: ReactNode;
}

export function PaywallLayout({ title, subtitle, footer, children }: PaywallLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact('illustrated');

  if (isCompact) {
    return (
      <Screen>
        <StackHeader navigationIcon="close" title={title} />
        <ScrollView contentContainerStyle={[styles.body, styles.compactBody]}>
          <Text color="onSurfaceVariant" style={styles.titles}>
            {subtitle}
          </Text>
          {children}
        </ScrollView>
        <Footer>{footer}</Footer>
      </Screen>
    );
  }
  return (
    <Screen edges={['bottom']}>
      <View style={{ height: insets.top, backgroundColor: colors.secondaryContainer }} />
      <View style={[styles.close, { top: insets.top + spacing.xs, left: insets.left + spacing.xs }]}>
        <IconButton icon={X} label={t('common.close')} background="secondaryContainer" onPress={goBack} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <PaywallHero />
        <View style={styles.body}>
          <View style={styles.titles}>
            <Text role="heading" variant="headlineMedium">
              {title}
            </Text>
            <Text color="onSurfaceVariant">{subtitle}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
      <Footer>{footer}</Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  compactBody: { paddingTop: 0 },
  titles: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
