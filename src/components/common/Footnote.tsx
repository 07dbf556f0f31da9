import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** A small centered line, such as "Originals are kept exactly as they are." */
export function Footnote({ text, icon }: { text: string; icon?: LucideIcon }): ReactElement {
  return (
    <View style={styles.footnote}>
      {icon && <Icon icon={icon} size={sizes.iconSizeSmall} color="onSurfaceVariant" />}
      <Text variant="bodySmall" color="onSurfaceVariant" isCentered={!icon} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs + spacing.xxs },
  text: { flexShrink: 1 },
});
