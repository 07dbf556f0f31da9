import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BottomSheet, ChoiceRow, PartThumbnail } from '@/components/common';
import { usePartDescription } from '@/hooks/common/usePartDescription';
import { t } from '@/i18n';
import type { Part } from '@/services/records/types';
import { spacing } from '@/theme';

function PartRow({ part, ...props }: { part: Part; isSelected: boolean; onPress(): void }): ReactElement {
  const subtitle = usePartDescription(part);
  return (
    <ChoiceRow
      role="radio"
      title={part.filename}
      subtitle={subtitle}
      leading={<PartThumbnail part={part} />}
      {...props}
    />
  );
}

interface PartListSheetProps {
  parts: Part[];
  part: Part;
  onSelect(partId: string): void;
  onDismiss(): void;
}

/** Reaches any part without scrolling the strip past a long PDF. */
export function PartListSheet({ parts, part, onSelect, onDismiss }: PartListSheetProps): ReactElement {
  function selectPart(partId: string): void {
    onSelect(partId);
    onDismiss();
  }

  return (
    <BottomSheet isVisible hasOwnScrollView title={t('viewer.choosePart')} onDismiss={onDismiss}>
      <FlatList
        data={parts}
        keyExtractor={({ id }) => id}
        windowSize={5}
        renderItem={({ item }) => (
          <PartRow part={item} isSelected={item === part} onPress={() => selectPart(item.id)} />
        )}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg + spacing.xs, paddingBottom: spacing.lg } });
