import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice, Skeleton, SkeletonGroup } from '@/components/common';
import { usePagePreview } from '@/hooks/watermark/usePagePreviews';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { PagePreview } from '@/services/watermark/pagePreviews';
import type { SourcePage } from '@/services/watermark/types';
import { radii, spacing } from '@/theme';
import { scaleSize, type Size } from '@/utils/geometry';

const MARGIN = spacing.md;
const PLACEHOLDER_SIZE = { width: 210, height: 297 };

interface PageFrameProps {
  source: SourcePage;
  /** `pageSize` is the largest size at which the page fits `frameSize`. */
  children(preview: PagePreview, pageSize: Size, frameSize: Size): ReactNode;
}

function fitPage(page: Size, frame: Size): Size {
  return scaleSize(page, Math.min((frame.width - 2 * MARGIN) / page.width, (frame.height - 2 * MARGIN) / page.height));
}

/** Fills the free space with a page, with its skeleton while it renders, or with the reason why it cannot. */
export function PageFrame({ source, children }: PageFrameProps): ReactElement {
  const { data: preview, error, refetch } = usePagePreview(source);
  const [frameSize, setFrameSize] = useState<Size | null>(null);

  function renderContent(): ReactNode {
    if (error) {
      return (
        <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.error}>
          <Notice
            tone="error"
            title={t('watermark.previewFailed')}
            message={getErrorMessage(error)}
            actions={[{ label: t('common.retry'), onPress: () => void refetch() }]}
          />
        </ScrollView>
      );
    }
    if (!frameSize) return null;
    if (preview) return children(preview, fitPage(preview.raster, frameSize), frameSize);
    return (
      <SkeletonGroup>
        <Skeleton {...fitPage(source.part.thumbnail ?? PLACEHOLDER_SIZE, frameSize)} radius={radii.page} />
      </SkeletonGroup>
    );
  }

  return (
    <View
      testID="page-frame"
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) => setFrameSize({ width: layout.width, height: layout.height })}
      style={styles.frame}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  error: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
