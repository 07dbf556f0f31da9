import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, StackHeader } from '@/components/common';
import { ShareOriginalSheet } from '@/components/record/ShareOriginalSheet';
import { useViewerPosition } from '@/hooks/viewer/useViewerPosition';
import { t } from '@/i18n';
import type { Part, RecordDetail } from '@/services/records/types';
import { spacing } from '@/theme';

import { MatchBar } from './MatchBar';
import { PageStrip } from './PageStrip';
import { PartContent } from './PartContent';

interface PartViewerProps {
  record: RecordDetail;
  part: Part;
  initialPage: number;
  query: string;
  onSelectPart(partId: string): void;
}

export function PartViewer({ record, part, initialPage, query, onSelectPart }: PartViewerProps): ReactElement {
  const position = useViewerPosition(part, initialPage, query);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const canWatermark = !part.isFileMissing && part.pageCount !== null;
  const openShareSheet = () => setIsShareSheetOpen(true);

  // A search hit opens the viewer directly, so the record's screen is not always beneath it.
  function openRecord(): void {
    router.dismissTo(`/record/${record.id}`);
  }

  function openWatermarkEditor(): void {
    router.navigate({ pathname: '/watermark', params: { recordId: record.id, partId: part.id, page: position.page } });
  }

  function moveByParts(distance: number): void {
    const neighbor = record.parts[record.parts.indexOf(part) + distance];
    if (neighbor) onSelectPart(neighbor.id);
  }

  return (
    <>
      <StackHeader
        title={record.title}
        subtitle={part.filename}
        titleAction={{
          label: t('viewer.openRecord', { title: record.title, filename: part.filename }),
          onPress: openRecord,
        }}
      >
        <View style={styles.actions}>
          {canWatermark && (
            <IconButton icon={Stamp} label={t('record.watermarkedCopy')} onPress={openWatermarkEditor} />
          )}
          {!part.isFileMissing && (
            <IconButton icon={Share} label={t('record.shareOriginal')} onPress={openShareSheet} />
          )}
        </View>
      </StackHeader>
      <View style={styles.content}>
        <PartContent key={part.id} part={part} position={position} onShare={openShareSheet} onSwipe={moveByParts} />
      </View>
      {(record.parts.length > 1 || position.pageCount > 1) && (
        <PageStrip parts={record.parts} part={part} position={position} onSelectPart={onSelectPart} />
      )}
      {!part.isFileMissing && <MatchBar query={query} position={position} hasExcerpt={part.kind === 'pdf'} />}
      {isShareSheetOpen && (
        <ShareOriginalSheet record={{ ...record, parts: [part] }} onDismiss={() => setIsShareSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  content: { flex: 1, overflow: 'hidden', marginVertical: spacing.xs },
});
