import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ConfirmDialog, IconButton, PartThumbnail, Text } from '@/components/common';
import { t } from '@/i18n';
import type { Draft } from '@/services/drafts/types';
import { radii, spacing, useAppTheme } from '@/theme';

const MAX_FILENAME_WIDTH = 104;

interface AttachmentStripProps {
  attachments: Draft['parts'];
  onRemove(partId: string): void;
}

/** The attachments of the message that is being written. */
export function AttachmentStrip({ attachments, onRemove }: AttachmentStripProps): ReactElement {
  const { colors } = useAppTheme();
  const [removedPart, setRemovedPart] = useState<Draft['parts'][number] | null>(null);

  return (
    <>
      <FlatList
        horizontal
        data={attachments}
        keyExtractor={(part) => part.id}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
        renderItem={({ item: part }) => (
          <View style={[styles.attachment, { backgroundColor: colors.background }]}>
            <PartThumbnail part={part} />
            <Text variant="labelMedium" numberOfLines={2} style={styles.filename}>
              {part.filename}
            </Text>
            <IconButton
              icon={X}
              color="onSurfaceVariant"
              label={t('editor.part.removeLabel', { filename: part.filename })}
              onPress={() => setRemovedPart(part)}
            />
          </View>
        )}
      />
      {removedPart && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('assistant.composer.removeTitle')}
          message={t('assistant.composer.removeMessage', { filename: removedPart.filename })}
          confirmLabel={t('editor.part.remove')}
          onCancel={() => setRemovedPart(null)}
          onConfirm={() => {
            setRemovedPart(null);
            onRemove(removedPart.id);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.xs },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: 0,
    borderRadius: radii.card,
  },
  filename: { maxWidth: MAX_FILENAME_WIDTH, marginLeft: spacing.sm },
});
