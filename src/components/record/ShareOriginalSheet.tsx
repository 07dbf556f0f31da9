import Share from 'lucide-react-native/icons/share-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { BottomSheet, Icon, ListRow, Notice, PartThumbnail, SectionHeader } from '@/components/common';
import { usePartDescription } from '@/hooks/common/usePartDescription';
import { useShareOriginal } from '@/hooks/record/useShareOriginal';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { Part, RecordDetail } from '@/services/records/types';
import { sizes, spacing } from '@/theme';

interface ShareRowProps {
  part: Part;
  categoryColor: string | undefined;
  isSharing: boolean;
  onPress(): void;
}

function ShareRow({ part, categoryColor, isSharing, onPress }: ShareRowProps): ReactElement {
  return (
    <ListRow
      title={part.filename}
      isTitleFilename
      subtitle={usePartDescription(part)}
      accessibilityLabel={t('record.share.partLabel', { filename: part.filename })}
      leading={<PartThumbnail part={part} categoryColor={categoryColor} />}
      trailing={isSharing ? <ActivityIndicator size={sizes.iconSize} /> : <Icon icon={Share} color="primary" />}
      onPress={onPress}
    />
  );
}

/** Says that the file leaves unmarked, and shares the part that is tapped. */
export function ShareOriginalSheet({ record, onDismiss }: { record: RecordDetail; onDismiss(): void }): ReactElement {
  const sharing = useShareOriginal();

  function sharePart(part: Part): void {
    if (!sharing.isPending) sharing.mutate(part, { onSuccess: onDismiss });
  }

  return (
    <BottomSheet isVisible hasOwnScrollView title={t('record.shareOriginal')} onDismiss={onDismiss}>
      <View style={styles.inset}>
        {sharing.error ? (
          <Notice tone="error" title={t('record.share.failed')} message={getErrorMessage(sharing.error)} />
        ) : (
          <Notice tone="warning" icon={ShieldAlert} title={t('record.share.warning')} />
        )}
        {record.parts.length > 1 && <SectionHeader title={t('record.share.choose')} />}
      </View>
      <FlatList
        data={record.parts}
        keyExtractor={(part) => part.id}
        windowSize={5}
        renderItem={({ item }) => (
          <ShareRow
            part={item}
            categoryColor={record.category?.color}
            isSharing={sharing.isPending && sharing.variables.id === item.id}
            onPress={() => sharePart(item)}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  list: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
