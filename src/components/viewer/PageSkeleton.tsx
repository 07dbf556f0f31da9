import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/common';
import { radii, spacing } from '@/theme';

export function PageSkeleton(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <SkeletonGroup>
        <Skeleton height={height / 2} radius={radii.page} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center', padding: spacing.md } });
