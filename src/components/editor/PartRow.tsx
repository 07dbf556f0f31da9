import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Divider } from 'react-native-paper';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon, IconButton, PartThumbnail, Text, Touchable } from '@/components/common';
import { useHaptics } from '@/hooks/common/useHaptics';
import { usePartDescription } from '@/hooks/common/usePartDescription';
import type { DraftPart } from '@/hooks/editor/useDraft';
import { t } from '@/i18n';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

/** Short enough to feel immediate, and long enough that a scroll that starts on the handle still scrolls. */
const HANDLE_DELAY_MS = 80;

interface PartRowProps {
  part: DraftPart;
  index: number;
  partCount: number;
  categoryColor: string | undefined;
  onOpen(partId: string): void;
  onMove(sourceIndex: number, targetIndex: number): void;
  onRemove(partId: string): void;
}

/** One row of the parts card. The rows are list items, so each draws its own share of the card. */
export const PartRow = memo(function PartRow({
  part,
  index,
  partCount,
  categoryColor,
  onOpen,
  onMove,
  onRemove,
}: PartRowProps): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const drag = useReorderableDrag();
  const description = usePartDescription(part);
  const isFirst = index === 0;
  const isLast = index === partCount - 1;
  const moveActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('editor.part.moveUp') }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('editor.part.moveDown') }]),
  ];

  function startDrag(): void {
    playHaptic('impact');
    drag();
  }

  function performMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const targetIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(t('editor.part.moved', { position: targetIndex + 1 }));
  }

  return (
    <View
      style={[styles.row, { backgroundColor: colors.cardBackground }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider bold style={styles.divider} />}
      {partCount > 1 && (
        <Pressable
          aria-hidden
          testID="drag-handle"
          delayLongPress={HANDLE_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon icon={GripVertical} color="onSurfaceVariant" />
        </Pressable>
      )}
      <Touchable
        aria-label={t('record.partLabel', { position: index + 1, count: partCount, filename: part.filename })}
        accessibilityHint={description}
        accessibilityActions={moveActions}
        onAccessibilityAction={performMoveAction}
        onPress={() => onOpen(part.id)}
        onLongPress={partCount > 1 ? startDrag : undefined}
        style={[styles.content, partCount === 1 && styles.withoutHandle]}
      >
        <PartThumbnail part={part} categoryColor={categoryColor} />
        <View style={styles.texts}>
          <Text variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
            {part.filename}
          </Text>
          <Text color="onSurfaceVariant">{description}</Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        color="onSurfaceVariant"
        label={t('editor.part.removeLabel', { filename: part.filename })}
        onPress={() => onRemove(part.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { position: 'absolute', top: 0, left: sizes.minTouchTarget, right: spacing.lg },
  handle: { width: sizes.minTouchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
  },
  withoutHandle: { marginLeft: spacing.sm },
  texts: { flex: 1 },
});
