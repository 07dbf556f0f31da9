import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Footer } from '@/components/common';
import { t } from '@/i18n';
import type { RecordDetail } from '@/services/records/types';
import { sizes } from '@/theme';

import { ShareOriginalSheet } from './ShareOriginalSheet';

const MIN_WIDTH_FOR_ICONS = 360;

export function RecordFooter({ record }: { record: RecordDetail }): ReactElement {
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const hasPages = record.parts.some(({ kind }) => kind === 'image' || kind === 'pdf');
  // Side by side, the two labels fit a 320 dp screen only without their icons.
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS || !hasPages;
  return (
    <Footer isRow>
      <Button
        isFlexible
        variant={hasPages ? 'tonal' : 'contained'}
        icon={hasIcons ? Share : undefined}
        label={t('record.shareOriginal')}
        onPress={() => setIsShareSheetOpen(true)}
        style={styles.button}
      />
      {hasPages && (
        <Button
          isFlexible
          icon={hasIcons ? Stamp : undefined}
          label={t('record.watermarkedCopy')}
          onPress={() => router.navigate({ pathname: '/watermark', params: { recordId: record.id } })}
          style={styles.button}
        />
      )}
      {isShareSheetOpen && <ShareOriginalSheet record={record} onDismiss={() => setIsShareSheetOpen(false)} />}
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { minHeight: sizes.primaryButtonHeight } });
