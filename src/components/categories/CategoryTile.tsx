import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryColor } from '@/services/records/types';
import { radii, sizes, useCategoryColors } from '@/theme';

export const CATEGORY_TILE_SIZE = 40;

export function CategoryTile({ color }: { color: CategoryColor }): ReactElement {
  const { container, onContainer } = useCategoryColors(color);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: container }]}>
      <Tag color={onContainer} size={sizes.iconSizeMedium} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: CATEGORY_TILE_SIZE,
    height: CATEGORY_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
