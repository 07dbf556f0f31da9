import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RedactionMap } from '@/services/watermark/initialSelection';
import type { SourcePage } from '@/services/watermark/types';
import { spacing } from '@/theme';

import { PageTile, TILE_HEIGHT } from './PageTile';

interface PageStripProps extends PropsWithChildren {
  pages: SourcePage[];
  current: SourcePage;
  redactions: RedactionMap;
  onShow(page: SourcePage): void;
  inclusion?: { includedPages: SourcePage[]; onToggle(page: SourcePage): void };
}

/** Thumbnails, rendered as they scroll into view. `children` are the buttons beside them. */
export function PageStrip({ pages, current, redactions, onShow, inclusion, children }: PageStripProps): ReactElement {
  const list = useRef<FlashListRef<SourcePage>>(null);
  const isMotionReduced = useReducedMotion();
  const index = Math.max(0, pages.indexOf(current));
  const [initialIndex] = useState(index);
  const shownIndex = useRef(index);

  useEffect(() => {
    if (shownIndex.current === index) return;
    shownIndex.current = index;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  }, [index, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <View style={styles.list}>
        <FlashList
          ref={list}
          horizontal
          data={pages}
          initialScrollIndex={initialIndex > 1 ? initialIndex - 1 : undefined}
          keyExtractor={(page) => page.key}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <PageTile
              source={item}
              redactions={redactions[item.key] ?? []}
              isCurrent={item.key === current.key}
              onShow={() => onShow(item)}
              inclusion={
                inclusion && {
                  isIncluded: inclusion.includedPages.includes(item),
                  onToggle: () => inclusion.onToggle(item),
                }
              }
            />
          )}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  list: { flex: 1, height: TILE_HEIGHT },
  content: { paddingLeft: spacing.lg },
});
