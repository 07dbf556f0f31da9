import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Stamp from 'lucide-react-native/icons/stamp';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardGroup,
  ConfirmDialog,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  SectionHeader,
} from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import { useSharedCopies, useSharedCopyRemoval } from '@/hooks/watermark/useSharedCopies';
import { t } from '@/i18n';
import { resolveFormat } from '@/services/watermark/exportSource';
import type { SharedCopy } from '@/services/watermark/types';
import { spacing } from '@/theme';

const COLLAPSED_COPY_COUNT = 3;
const DIVIDER_INSET = 68;

function SharedCopyRow({ copy, onRemove }: { copy: SharedCopy; onRemove(): void }): ReactElement {
  const { id, recordId, purpose, options, pages, createdAt } = copy;
  const { formatShortDate } = useFormatters();
  const isCompact = useIsCompact();
  const summary = t('watermark.history.summary', {
    date: formatShortDate(createdAt),
    format: t(`watermark.history.formats.${resolveFormat(options.format, pages.length)}`, { count: pages.length }),
    pages: t('common.pageCount', { count: pages.length }),
  });
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          title={purpose}
          subtitle={summary}
          leading={!isCompact && <IconTile icon={Stamp} />}
          trailing={<Icon icon={CopyPlus} color="primary" />}
          accessibilityLabel={t('watermark.history.reopen', { purpose, summary })}
          onPress={() => router.push({ pathname: '/watermark', params: { recordId, exportId: id } })}
        />
      </View>
      <IconButton
        icon={X}
        color="onSurfaceVariant"
        label={t('watermark.history.remove', { purpose })}
        onPress={onRemove}
      />
    </View>
  );
}

/** A record's export history. It draws nothing until a copy has been shared. */
export function SharedCopies({ recordId }: { recordId: string }): ReactElement | null {
  const { data: copies = [], isError, refetch } = useSharedCopies(recordId);
  const removal = useSharedCopyRemoval();
  const [isExpanded, setIsExpanded] = useState(false);
  const [idToRemove, setIdToRemove] = useState<string | null>(null);
  const isCompact = useIsCompact();
  const closeDialog = () => setIdToRemove(null);

  if (isError) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return <Notice tone="error" title={t('watermark.history.loadFailed')} actions={[retry]} />;
  }
  if (copies.length === 0) return null;

  const shownCopies = isExpanded ? copies : copies.slice(0, COLLAPSED_COPY_COUNT);
  const showAll = {
    label: t('watermark.history.showAll', { count: copies.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <View>
      <SectionHeader
        title={t('watermark.history.title')}
        action={shownCopies.length < copies.length ? showAll : undefined}
      />
      <CardGroup dividerInset={isCompact ? undefined : DIVIDER_INSET}>
        {shownCopies.map((copy) => (
          <SharedCopyRow key={copy.id} copy={copy} onRemove={() => setIdToRemove(copy.id)} />
        ))}
      </CardGroup>
      <ConfirmDialog
        isVisible={idToRemove !== null}
        isDestructive
        isBusy={removal.isPending}
        title={t('watermark.history.removeTitle')}
        message={t('watermark.history.removeMessage')}
        confirmLabel={t('watermark.history.removeConfirm')}
        onCancel={closeDialog}
        onConfirm={() => idToRemove && removal.mutate(idToRemove, { onSettled: closeDialog })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, marginRight: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
});
