import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet, ListRow, PageImage, Text } from '@/components/common';
import { usePartDescription } from '@/hooks/common/usePartDescription';
import type { DraftPart } from '@/hooks/editor/useDraft';
import { isEditableText } from '@/hooks/editor/useTextPartEditing';
import { t } from '@/i18n';
import { radii, spacing, useAppTheme } from '@/theme';

const PREVIEW_TO_WINDOW_RATIOS = { width: 0.7, height: 0.25 };

interface PartSheetProps {
  part: DraftPart;
  index: number;
  partCount: number;
  onMove(sourceIndex: number, targetIndex: number): void;
  onEditText(part: DraftPart): void;
  onRemove(partId: string): void;
  onDismiss(): void;
}

/** A closer look at a part, with the actions that need no dragging. */
export function PartSheet({
  part,
  index,
  partCount,
  onMove,
  onEditText,
  onRemove,
  onDismiss,
}: PartSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const description = usePartDescription(part);
  const bounds = { width: width * PREVIEW_TO_WINDOW_RATIOS.width, height: height * PREVIEW_TO_WINDOW_RATIOS.height };
  const dismissThen = (action: () => void) => () => {
    onDismiss();
    action();
  };

  return (
    <BottomSheet
      isVisible
      title={t('editor.part.position', { position: index + 1, count: partCount })}
      onDismiss={onDismiss}
    >
      {part.thumbnail && (
        <View style={[styles.preview, { backgroundColor: colors.previewBackground }]}>
          <PageImage thumbnail={part.thumbnail} bounds={bounds} />
        </View>
      )}
      <View>
        <Text variant="titleSmall">{part.filename}</Text>
        <Text color="onSurfaceVariant">{description}</Text>
      </View>
      <View>
        {isEditableText(part) && (
          <ListRow
            isFlush
            icon={Pencil}
            title={t('editor.part.editText')}
            onPress={dismissThen(() => onEditText(part))}
          />
        )}
        {index > 0 && (
          <ListRow
            isFlush
            icon={ArrowUp}
            title={t('editor.part.moveUp')}
            onPress={dismissThen(() => onMove(index, index - 1))}
          />
        )}
        {index < partCount - 1 && (
          <ListRow
            isFlush
            icon={ArrowDown}
            title={t('editor.part.moveDown')}
            onPress={dismissThen(() => onMove(index, index + 1))}
          />
        )}
        <ListRow
          isFlush
          icon={Trash}
          titleColor="error"
          title={t('editor.part.remove')}
          onPress={dismissThen(() => onRemove(part.id))}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.card } });
