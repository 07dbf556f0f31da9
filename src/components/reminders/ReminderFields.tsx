import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField, PickerField, SectionHeader, SegmentedChoice, Text } from '@/components/common';
import { MAX_LABEL_LENGTH } from '@/forms/reminderForm';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { ReminderForm } from '@/hooks/reminders/useReminderForm';
import { t } from '@/i18n';
import { applyFormValues } from '@/services/reminders/reminderChanges';
import { REMINDER_OFFSET_DAYS, REMINDER_REPEATS, REMINDER_TYPES, type Reminder } from '@/services/reminders/types';
import type { ColorRole } from '@/theme';

import { AlertNotice } from './AlertNotice';
import { DatePickerSheet } from './DatePickerSheet';
import { REMINDER_TYPE_ICONS } from './reminderPresentation';

const TYPE_OPTIONS = REMINDER_TYPES.map((value) => ({
  value,
  label: t(`reminders.types.${value}`),
  icon: REMINDER_TYPE_ICONS[value],
}));
const OFFSET_OPTIONS = REMINDER_OFFSET_DAYS.map((value) => ({
  value,
  label: t('reminders.form.offsetDays', { count: value }),
}));
const REPEAT_OPTIONS = REMINDER_REPEATS.map((value) => ({ value, label: t(`reminders.repeats.${value}`) }));

interface ReminderFieldsProps {
  form: ReminderForm;
  previous: Reminder | undefined;
  /** Omitted for a draft. */
  recordId?: string;
  background?: ColorRole;
}

export function ReminderFields({ form, previous, recordId = '', background }: ReminderFieldsProps): ReactElement {
  const { control, setValue, trigger } = form;
  const { formatDate } = useFormatters();
  const { errors } = useFormState({ control });
  const [type, dueDate, offsetDays, repeat] = useWatch({ control, name: ['type', 'dueDate', 'offsetDays', 'repeat'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = dueDate ? formatDate(dueDate) : t('reminders.form.chooseDate');

  return (
    <>
      <LabeledChoice
        label={t('reminders.form.type')}
        value={type}
        options={TYPE_OPTIONS}
        onChange={(value) => {
          setValue('type', value, { shouldDirty: true });
          if (dueDate) void trigger('dueDate');
        }}
      />
      <PickerField
        label={t('reminders.form.dueDate')}
        valueText={dateText}
        icon={CalendarIcon}
        background={background}
        error={errors.dueDate?.message}
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="bodyLarge" color={dueDate ? 'onSurface' : 'onSurfaceVariant'}>
          {dateText}
        </Text>
      </PickerField>
      <LabeledChoice
        label={t('reminders.form.offset')}
        value={offsetDays}
        options={OFFSET_OPTIONS}
        onChange={(value) => setValue('offsetDays', value, { shouldDirty: true })}
      />
      <LabeledChoice
        label={t('reminders.form.repeat')}
        value={repeat}
        options={REPEAT_OPTIONS}
        onChange={(value) => setValue('repeat', value, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('reminders.form.label')}
        counterLimit={errors.label && MAX_LABEL_LENGTH}
        background={background}
        returnKeyType="done"
      />
      {dueDate !== '' && !errors.dueDate && (
        <AlertNotice
          recordId={recordId}
          reminder={applyFormValues(previous?.id ?? '', { type, dueDate, offsetDays, repeat, label: '' }, previous)}
        />
      )}
      {isPickerOpen && (
        <DatePickerSheet
          date={dueDate || null}
          onSelect={(date) => {
            setIsPickerOpen(false);
            setValue('dueDate', date, { shouldDirty: true, shouldValidate: true });
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function LabeledChoice<Value extends string | number>(
  props: ComponentProps<typeof SegmentedChoice<Value>>,
): ReactElement {
  return (
    <View>
      <SectionHeader title={props.label} />
      <SegmentedChoice {...props} />
    </View>
  );
}
