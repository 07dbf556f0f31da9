import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radii, spacing } from '@/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <View style={styles.bar}>
      <PaperProgressBar aria-label={label} progress={fraction} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radii.full } });
