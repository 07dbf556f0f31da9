import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText, Notice } from '@/components/common';
import { useTextPart } from '@/hooks/viewer/useTextPart';
import type { MatchStep, ViewerPosition } from '@/hooks/viewer/useViewerPosition';
import { t } from '@/i18n';
import type { Part } from '@/services/records/types';
import type { TextRange } from '@/services/search/types';
import { radii, spacing, useAppTheme } from '@/theme';

import { FileDetails } from './FileDetails';
import { PageSkeleton } from './PageSkeleton';

/** `start` and `end` are offsets in the text of `page`. */
interface TextLine extends TextRange {
  page: number;
  text: string;
}

function splitIntoLines(pages: string[]): TextLine[] {
  return pages.flatMap((pageText, pageIndex) =>
    [...pageText.matchAll(/^.*$/gm)].map(({ 0: text, index: start }) => ({
      page: pageIndex + 1,
      text,
      start,
      end: start + text.length,
    })),
  );
}

function isOnLine(step: MatchStep, line: TextLine): boolean {
  return step.page === line.page && step.start < line.end && step.end > line.start;
}

function getRangesInLine(steps: MatchStep[], line: TextLine): TextRange[] {
  return steps
    .filter((step) => isOnLine(step, line))
    .map(({ start, end }) => ({ start: Math.max(0, start - line.start), end: Math.min(end, line.end) - line.start }));
}

function TextLines({ lines, position }: { lines: TextLine[]; position: ViewerPosition }): ReactElement {
  const { colors } = useAppTheme();
  const listRef = useRef<FlashListRef<TextLine>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const step = position.steps[position.stepIndex];
  const currentLine = useMemo(() => step && lines.find((line) => isOnLine(step, line)), [lines, step]);

  useEffect(() => {
    if (!isLaidOut || !step || !currentLine) return;
    // Aligning the same fraction of the line and of the list keeps the match visible in a line taller than the list.
    const viewPosition = Math.min(Math.max((step.start - currentLine.start) / currentLine.text.length, 0.1), 0.9);
    void listRef.current?.scrollToIndex({ index: lines.indexOf(currentLine), viewPosition });
  }, [currentLine, isLaidOut, lines, step]);

  return (
    <View style={[styles.sheet, { backgroundColor: colors.cardBackground }]}>
      <FlashList
        ref={listRef}
        data={lines}
        onLoad={() => setIsLaidOut(true)}
        contentContainerStyle={styles.lines}
        renderItem={({ item: line }) => (
          <HighlightedText
            selectable
            variant="bodyLarge"
            text={line.text || ' '}
            ranges={getRangesInLine(position.steps, line)}
            style={[styles.line, line === currentLine && { backgroundColor: colors.surfaceContainerHighest }]}
          />
        )}
      />
    </View>
  );
}

interface TextContentProps {
  part: Part;
  position: ViewerPosition;
  onError(): void;
}

export function TextContent({ part, position, onError }: TextContentProps): ReactElement {
  const { data, isError, isFetching } = useTextPart(part);
  const lines = useMemo(() => splitIntoLines(data?.pages ?? []), [data]);

  useEffect(() => {
    if (isError && !isFetching) onError();
  }, [isError, isFetching, onError]);

  if (!data) return <PageSkeleton />;
  if (lines.length === 0) return <FileDetails part={part} reason="emptyText" />;
  return (
    <View style={styles.container}>
      {data.errorCode && (
        <Notice tone="warning" title={t('viewer.incompleteText')} message={t(`errors.${data.errorCode}`)} />
      )}
      <TextLines lines={lines} position={position} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  sheet: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  lines: { paddingVertical: spacing.lg },
  line: { paddingHorizontal: spacing.lg },
});
