import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, FormSheet, SectionHeader } from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import { useReminderForm } from '@/hooks/reminders/useReminderForm';
import { t } from '@/i18n';
import { MAX_REMINDER_COUNT } from '@/services/records/recordStore';
import { applyFormValues } from '@/services/reminders/reminderChanges';
import type { Reminder } from '@/services/reminders/types';

import { ReminderFields } from './ReminderFields';
import { getReminderName } from './reminderPresentation';
import { ReminderRows } from './ReminderRows';

interface DraftRemindersProps {
  reminders: Reminder[];
  onChange(reminders: Reminder[]): void;
}

/** The reminders that saving a draft will add. They are edited in a sheet, since the record does not exist yet. */
export function DraftReminders({ reminders, onChange }: DraftRemindersProps): ReactElement {
  const { system } = useAdapters();
  const [editedId, setEditedId] = useState<string | null>(null);
  const previous = reminders.find(({ id }) => id === editedId);
  const addAction = { label: t('reminders.add'), icon: Plus, onPress: () => setEditedId(system.createUuid()) };

  function applyEdit(edited: Reminder): void {
    onChange(previous ? reminders.map((other) => (other === previous ? edited : other)) : [...reminders, edited]);
    setEditedId(null);
  }

  return (
    <View>
      <SectionHeader
        title={t('reminders.title')}
        action={reminders.length < MAX_REMINDER_COUNT ? addAction : undefined}
      />
      <ReminderRows
        reminders={reminders}
        onPress={({ id }) => setEditedId(id)}
        getAction={(reminder) => ({
          icon: X,
          color: 'onSurfaceVariant',
          label: t('reminders.remove', { name: getReminderName(reminder) }),
          onPress: () => onChange(reminders.filter((other) => other !== reminder)),
        })}
      />
      {editedId !== null && (
        <ReminderSheet id={editedId} previous={previous} onSubmit={applyEdit} onDismiss={() => setEditedId(null)} />
      )}
    </View>
  );
}

interface ReminderSheetProps {
  id: string;
  previous: Reminder | undefined;
  onSubmit(reminder: Reminder): void;
  onDismiss(): void;
}

function ReminderSheet({ id, previous, onSubmit, onDismiss }: ReminderSheetProps): ReactElement {
  const form = useReminderForm(previous);
  const submitForm = form.handleSubmit((values) => onSubmit(applyFormValues(id, values, previous)));
  return (
    <FormSheet
      title={t(previous ? 'reminders.form.editTitle' : 'reminders.form.newTitle')}
      isDirty={form.formState.isDirty}
      onDismiss={onDismiss}
    >
      <ReminderFields form={form} previous={previous} background="cardBackground" />
      <Button label={t('common.done')} onPress={submitForm} />
    </FormSheet>
  );
}
