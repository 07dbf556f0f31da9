import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog, IconButton, Notice, Screen, StackHeader } from '@/components/common';
import { RecordReminders } from '@/components/reminders/RecordReminders';
import { SharedCopies } from '@/components/watermark/SharedCopies';
import type { RecordActions } from '@/hooks/record/useRecordActions';
import { t } from '@/i18n';
import type { RecordDetail } from '@/services/records/types';
import { radii, spacing, useCategoryColors } from '@/theme';

import { PartGallery } from './PartGallery';
import { PartProblems } from './PartProblems';
import { RecordFooter } from './RecordFooter';
import { RecordHeading } from './RecordHeading';
import { RecordNote } from './RecordNote';

/** How far the category's color continues above the content, to fill the gap when iOS overscrolls. */
const OVERSCROLL_HEIGHT = 1000;

export function RecordView({ record, actions }: { record: RecordDetail; actions: RecordActions }): ReactElement {
  const insets = useSafeAreaInsets();
  const tint = { backgroundColor: useCategoryColors(record.category?.color).container };
  const hasParts = record.parts.length > 0;
  const note = record.note.trim();

  return (
    <Screen edges={['bottom']}>
      <View style={[tint, { paddingTop: insets.top }, !hasParts && styles.roundedBottom]}>
        <StackHeader>
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => router.navigate({ pathname: '/editor', params: { recordId: record.id } })}
          />
          <IconButton
            icon={record.archived ? ArchiveRestore : Archive}
            label={t(record.archived ? 'record.unarchive' : 'record.archive')}
            onPress={() => actions.setArchived(!record.archived)}
          />
          <IconButton icon={Trash} label={t('common.delete')} onPress={actions.requestDeletion} />
        </StackHeader>
      </View>
      <ScrollView>
        {hasParts && (
          <View style={[styles.hero, styles.roundedBottom, tint]}>
            <PartGallery record={record} onRetry={actions.retryPart} />
          </View>
        )}
        <View style={styles.content}>
          <RecordHeading record={record} />
          {record.isConflictCopy && (
            <Notice
              tone="warning"
              icon={GitCompareArrows}
              title={t('record.conflict.title')}
              message={t('record.conflict.message')}
              actions={[{ label: t('record.conflict.keep'), onPress: actions.keepConflictCopy }]}
            />
          )}
          <PartProblems parts={record.parts} />
          {note !== '' && <RecordNote note={note} />}
          <RecordReminders record={record} />
          <SharedCopies recordId={record.id} />
        </View>
      </ScrollView>
      {hasParts && <RecordFooter record={record} />}
      <ConfirmDialog {...actions.deletionDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginTop: -OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT,
    paddingBottom: spacing.sm,
  },
  roundedBottom: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.lg + spacing.xs },
});
