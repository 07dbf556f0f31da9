import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, ListRow, PartThumbnail } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { usePartDescription } from '@/hooks/common/usePartDescription';
import { t } from '@/i18n';
import type { Part } from '@/services/records/types';
import { spacing } from '@/theme';

interface FileDetailsProps {
  part: Part;
  reason: 'noPreview' | 'unreadable' | 'missing' | 'emptyText';
  onShare?(): void;
  onRetry?(): void;
}

/** Takes the place of a part's content, and says why. */
export function FileDetails({ part, reason, onShare, onRetry }: FileDetailsProps): ReactElement {
  const title = t(`viewer.${reason}.title`);
  const isError = reason === 'unreadable' || reason === 'missing';
  useAnnouncement(isError ? title : null);
  return (
    <EmptyState icon={isError ? FileX : File} title={title} message={t(`viewer.${reason}.message`)}>
      {onShare && (
        <View style={styles.actions}>
          {onRetry && <Button isFlexible variant="tonal" label={t('common.retry')} onPress={onRetry} />}
          <Button isFlexible icon={Share} label={t('record.shareOriginal')} onPress={onShare} />
        </View>
      )}
      <Card>
        <ListRow title={part.filename} subtitle={usePartDescription(part)} leading={<PartThumbnail part={part} />} />
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
