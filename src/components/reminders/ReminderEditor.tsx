import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  CardGroup,
  CategoryBadge,
  ConfirmDialog,
  FormScrollView,
  ListRow,
  Notice,
  PartThumbnail,
  Screen,
  StackHeader,
  Text,
} from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useReminderEditor } from '@/hooks/reminders/useReminderEditor';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { RecordDetail } from '@/services/records/types';
import { getLastCompletedDate, getNextDueDate } from '@/services/reminders/recurrence';
import type { Reminder } from '@/services/reminders/types';
import { sizes, spacing } from '@/theme';

import { ReminderFields } from './ReminderFields';

export function ReminderEditor({ record, reminder }: { record: RecordDetail; reminder?: Reminder }): ReactElement {
  const { formatShortDate } = useFormatters();
  const editor = useReminderEditor(record.id, reminder);
  // Completing closes the screen, so it is offered only while there is no input to lose.
  const completable = editor.form.formState.isDirty ? undefined : reminder;
  const nextDate = completable && getNextDueDate(completable);
  const completedDate = completable && getLastCompletedDate(completable);

  return (
    <Screen>
      <StackHeader title={t(reminder ? 'reminders.form.editTitle' : 'reminders.form.newTitle')} navigationIcon="close">
        <Button size="small" label={t('common.save')} loading={editor.isSaving} onPress={editor.save} />
      </StackHeader>
      {editor.saveError && (
        <View style={styles.error}>
          <Notice tone="error" title={t('reminders.form.saveFailed')} message={getErrorMessage(editor.saveError)} />
        </View>
      )}
      <FormScrollView>
        <RecordSummaryCard record={record} />
        <ReminderFields form={editor.form} previous={reminder} recordId={record.id} />
        {reminder && (
          <CardGroup dividerInset={spacing.lg + sizes.iconSize + spacing.md}>
            {nextDate && (
              <ListRow
                icon={CircleCheck}
                title={t('reminders.completion.markDone', { name: formatShortDate(nextDate) })}
                onPress={() => editor.setDone(nextDate, true)}
              />
            )}
            {completedDate && (
              <ListRow
                icon={Undo2}
                title={t('reminders.completion.markNotDone', { name: formatShortDate(completedDate) })}
                onPress={() => editor.setDone(completedDate, false)}
              />
            )}
            <ListRow
              icon={Trash}
              title={t('reminders.form.delete')}
              titleColor="error"
              onPress={editor.requestDeletion}
            />
          </CardGroup>
        )}
      </FormScrollView>
      <ConfirmDialog {...editor.deletionDialogProps} />
      <ConfirmDialog {...editor.discardDialogProps} />
    </Screen>
  );
}

function RecordSummaryCard({ record: { title, parts, category } }: { record: RecordDetail }): ReactElement {
  return (
    <Card style={styles.record}>
      <PartThumbnail part={parts[0]} categoryColor={category?.color} />
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={2}>
          {title}
        </Text>
        {parts.length > 0 && <Text color="onSurfaceVariant">{t('common.partCount', { count: parts.length })}</Text>}
      </View>
      {category && (
        <View style={styles.category}>
          <CategoryBadge category={category} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  record: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  texts: { flex: 1 },
  category: { maxWidth: '35%' },
});
