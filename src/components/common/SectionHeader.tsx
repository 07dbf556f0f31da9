import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorRole } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; icon?: LucideIcon; onPress(): void };
  color?: ColorRole;
}

export function SectionHeader({ title, detail, action, color = 'onSurfaceVariant' }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="labelLarge" color={color} style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="onSurfaceVariant" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && <Button variant="text" size="small" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { paddingVertical: spacing.sm },
  action: { marginRight: -spacing.md },
});
