import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import type { ViewerPosition } from '@/hooks/viewer/useViewerPosition';
import { t } from '@/i18n';
import type { Part } from '@/services/records/types';
import { radii, sizes, spacing } from '@/theme';

import { PartListSheet } from './PartListSheet';
import { STRIP_TILE_WIDTH, StripTile } from './StripTile';

/** The label shares a row with the strip. */
const MAX_LABEL_SCALE = 1.4;
/** FlatList renders the tiles before its initial index only after a scroll, which a short list never has. */
const MIN_INITIAL_SCROLL_INDEX = 24;

interface PageStripProps {
  parts: Part[];
  part: Part;
  position: ViewerPosition;
  onSelectPart(partId: string): void;
}

/** One tile for each page of the current part and for each other part. Only tiles near the screen are rendered. */
export function PageStrip({ parts, part, position, onSelectPart }: PageStripProps): ReactElement {
  const { page, pageCount } = position;
  const listRef = useRef<FlatList>(null);
  const [listWidth, setListWidth] = useState(0);
  const [isPartListOpen, setIsPartListOpen] = useState(false);
  const tiles = useMemo(
    () =>
      parts.flatMap((tilePart) =>
        Array.from({ length: tilePart === part ? pageCount : 1 }, (_, index) => ({ part: tilePart, page: index + 1 })),
      ),
    [parts, part, pageCount],
  );
  const partIndex = parts.indexOf(part);
  const selectedIndex = partIndex + Math.min(page, pageCount) - 1;
  const [initialIndex] = useState(selectedIndex < MIN_INITIAL_SCROLL_INDEX ? 0 : selectedIndex - 2);

  useEffect(() => {
    const offset = Math.max(0, (selectedIndex + 0.5) * STRIP_TILE_WIDTH - listWidth / 2);
    if (listWidth > 0) listRef.current?.scrollToOffset({ offset, animated: false });
  }, [selectedIndex, listWidth]);

  const pageLabel = pageCount > 1 ? t('viewer.pagePosition', { page, count: pageCount }) : null;
  return (
    <View style={styles.row}>
      <FlatList
        ref={listRef}
        horizontal
        data={tiles}
        keyExtractor={(tile) => `${tile.part.id}-${tile.page}`}
        getItemLayout={(_, index) => ({ index, length: STRIP_TILE_WIDTH, offset: index * STRIP_TILE_WIDTH })}
        initialScrollIndex={Math.min(initialIndex, tiles.length - 1)}
        initialNumToRender={6}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
        renderItem={({ item, index }) => (
          <StripTile
            {...item}
            isPage={item.part === part && pageCount > 1}
            isSelected={index === selectedIndex}
            onPress={() => (item.part === part ? position.goToPage(item.page) : onSelectPart(item.part.id))}
          />
        )}
        style={styles.list}
      />
      {parts.length > 1 ? (
        <Touchable
          accessibilityHint={t('viewer.choosePart')}
          onPress={() => setIsPartListOpen(true)}
          style={styles.label}
        >
          {pageLabel && (
            <Text variant="labelLarge" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {pageLabel}
            </Text>
          )}
          <Text variant="labelLarge" color="primary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {t('viewer.partPosition', { position: partIndex + 1, count: parts.length })}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.label}>
          <Text variant="labelLarge" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {pageLabel}
          </Text>
        </View>
      )}
      {isPartListOpen && (
        <PartListSheet parts={parts} part={part} onSelect={onSelectPart} onDismiss={() => setIsPartListOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm, paddingLeft: spacing.md },
  list: { flex: 1 },
  label: {
    minHeight: sizes.minTouchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
});
