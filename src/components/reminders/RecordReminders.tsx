import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, SectionHeader } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useCompletion } from '@/hooks/reminders/useCompletion';
import { t } from '@/i18n';
import type { RecordDetail } from '@/services/records/types';
import { getCurrentDueDate, getLastCompletedDate, getNextDueDate } from '@/services/reminders/recurrence';
import type { Reminder } from '@/services/reminders/types';
import { spacing } from '@/theme';

import { AlertsOffBanner } from './AlertsOffBanner';
import { getReminderName } from './reminderPresentation';
import { ReminderRows, type RowAction } from './ReminderRows';

export function RecordReminders({ record: { id: recordId, reminders } }: { record: RecordDetail }): ReactElement {
  const completion = useCompletion();
  const lastChange = completion.variables;
  const completed = reminders.find(
    (reminder) => reminder.id === lastChange?.reminder.id && getLastCompletedDate(reminder) === lastChange.date,
  );

  function openForm(reminder?: Reminder): void {
    router.navigate({ pathname: '/reminder', params: { recordId, ...(reminder && { reminderId: reminder.id }) } });
  }

  function getAction(reminder: Reminder): RowAction {
    const name = getReminderName(reminder);
    const onPress = () =>
      completion.mutate({ recordId, reminder, date: getCurrentDueDate(reminder), isDone: !reminder.done });
    return reminder.done
      ? { icon: CircleCheck, color: 'primary', label: t('reminders.completion.markNotDone', { name }), onPress }
      : { icon: Circle, color: 'outline', label: t('reminders.completion.markDone', { name }), onPress };
  }

  return (
    <View>
      <SectionHeader
        title={t('reminders.title')}
        action={{ label: t('reminders.add'), icon: Plus, onPress: () => openForm() }}
      />
      <View style={styles.content}>
        <ReminderRows reminders={reminders} onPress={openForm} getAction={getAction} />
        {completed && lastChange?.isDone && (
          <CompletionNotice
            reminder={completed}
            date={lastChange.date}
            onUndo={() => completion.mutate({ ...lastChange, isDone: false })}
          />
        )}
        {reminders.some((reminder) => !reminder.done) && <AlertsOffBanner />}
      </View>
    </View>
  );
}

interface CompletionNoticeProps {
  reminder: Reminder;
  date: string;
  onUndo(): void;
}

function CompletionNotice({ reminder, date, onUndo }: CompletionNoticeProps): ReactElement {
  const { formatShortDate } = useFormatters();
  const title = t('reminders.completion.markedDone', { date: formatShortDate(date) });
  const nextDate = getNextDueDate(reminder);
  const name = getReminderName(reminder);
  useAnnouncement(title);
  return (
    <Notice
      tone="success"
      icon={Check}
      title={title}
      message={nextDate ? t('reminders.completion.nextDue', { name, date: formatShortDate(nextDate) }) : undefined}
      actions={[{ label: t('reminders.completion.undo'), onPress: onUndo }]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
