import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;
const MIN_ACTION_WIDTH = 160;
const MAX_TEXT_WIDTH = 340;
const ILLUSTRATION_SIZES = { regular: 208, short: 120 };

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  hasHighlight?: boolean;
  action?: { label: string; icon?: LucideIcon; onPress(): void };
}

/** Fills the free space, and scrolls when it does not fit. `children` come last, at full width. */
export function EmptyState({ icon, title, message, hasHighlight, action, children }: EmptyStateProps): ReactElement {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
    >
      <View style={styles.illustration}>
        <Illustration
          icon={icon}
          hasHighlight={hasHighlight}
          size={ILLUSTRATION_SIZES[isShort ? 'short' : 'regular']}
        />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant={isShort ? 'headlineSmall' : 'headlineMedium'} isCentered>
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button size="large" {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  shortContent: { gap: spacing.lg },
  action: { alignSelf: 'center', minWidth: MIN_ACTION_WIDTH },
  illustration: { alignItems: 'center' },
  texts: { alignSelf: 'center', maxWidth: MAX_TEXT_WIDTH, gap: spacing.sm },
});
