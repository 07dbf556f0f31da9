import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { RecordDetail } from '@/services/records/types';
import { spacing } from '@/theme';

import { GalleryPart } from './GalleryPart';

const SINGLE_PART_BOUNDS = { width: 272, height: 184 };
const MULTIPLE_PART_BOUNDS = { width: 208, height: 150 };

interface PartGalleryProps {
  record: RecordDetail;
  onRetry(partId: string): void;
}

/** Virtualized, so that a record with 200 parts decodes only the thumbnails near the viewport. */
export function PartGallery({ record: { id, parts }, onRetry }: PartGalleryProps): ReactElement {
  const bounds = parts.length === 1 ? SINGLE_PART_BOUNDS : MULTIPLE_PART_BOUNDS;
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
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
  },
});
