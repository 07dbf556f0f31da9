import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { Part, RecordDetail } from '@/services/records/types';
import { spacing } from '@/theme';
import type { Size } from '@/utils/geometry';

import { GalleryPart } from './GalleryPart';

const GUTTER = spacing.lg + spacing.xs;
const PAGE_HEIGHTS = { single: 184, multiple: 150 };
const MAX_SCROLLING_PAGE_WIDTH = 208;
/** Leaves room for a badge on a very wide image. */
const MIN_PAGE_HEIGHT = 72;

/** One or two parts share the window's width, so that both sides of a card show. The tallest page sets the height. */
function getPageBounds(parts: Part[], windowWidth: number): Size {
  const sharedWidth = (windowWidth - 2 * GUTTER + spacing.lg) / parts.length - spacing.lg;
  const width = parts.length > 2 ? MAX_SCROLLING_PAGE_WIDTH : sharedWidth;
  const maxHeight = PAGE_HEIGHTS[parts.length === 1 ? 'single' : 'multiple'];
  const heights = parts.map(({ thumbnail }) =>
    thumbnail ? (width * thumbnail.height) / thumbnail.width : PAGE_HEIGHTS.multiple,
  );
  return { width, height: Math.min(maxHeight, Math.max(MIN_PAGE_HEIGHT, ...heights)) };
}

interface PartGalleryProps {
  record: RecordDetail;
  onRetry(partId: string): void;
}

/** Virtualized, so that a record with 200 parts decodes only the thumbnails near the viewport. */
export function PartGallery({ record: { id, parts }, onRetry }: PartGalleryProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const { width, height } = getPageBounds(parts, windowWidth);
  const bounds = useMemo(() => ({ width, height }), [width, height]);
  return (
    <FlatList
      horizontal
      data={parts}
      keyExtractor={(part) => part.id}
      renderItem={({ item, index }) => (
        <GalleryPart
          recordId={id}
          part={item}
          position={index + 1}
          partCount={parts.length}
          bounds={bounds}
          onRetry={onRetry}
        />
      )}
      initialNumToRender={6}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
  },
});
