import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardGroup, IconButton, IconTile, ListRow, Text, type Tone } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/reminders/useToday';
import { t } from '@/i18n';
import { getCurrentDueDate } from '@/services/reminders/recurrence';
import type { Reminder } from '@/services/reminders/types';
import { spacing, type ColorRole } from '@/theme';

import { describeReminder, getReminderName, REMINDER_TYPE_ICONS } from './reminderPresentation';

const DIVIDER_INSET = 68;

export interface RowAction {
  icon: LucideIcon;
  label: string;
  color: ColorRole;
  onPress(): void;
}

interface ReminderRowsProps {
  reminders: Reminder[];
  onPress(reminder: Reminder): void;
  getAction(reminder: Reminder): RowAction;
}

/** The reminders of one record or draft, each with a button beside it. */
export function ReminderRows({ reminders, onPress, getAction }: ReminderRowsProps): ReactElement {
  if (reminders.length === 0) {
    return (
      <Card style={styles.empty}>
        <Text color="onSurfaceVariant">{t('reminders.none')}</Text>
      </Card>
    );
  }
  return (
    <CardGroup dividerInset={DIVIDER_INSET}>
      {reminders.map((reminder) => (
        <View key={reminder.id} style={styles.row}>
          <View style={styles.fill}>
            <ReminderRow reminder={reminder} onPress={() => onPress(reminder)} />
          </View>
          <IconButton {...getAction(reminder)} />
        </View>
      ))}
    </CardGroup>
  );
}

function ReminderRow({ reminder, onPress }: { reminder: Reminder; onPress(): void }): ReactElement {
  const { formatShortDate } = useFormatters();
  const { type, repeat, done } = reminder;
  const date = getCurrentDueDate(reminder);
  const isOverdue = date < useToday() && !done;
  const tone: Tone = done ? 'neutral' : isOverdue ? 'error' : 'info';
  const subtitle = describeReminder(
    reminder,
    formatShortDate(date),
    repeat !== 'none' && t(`reminders.repeats.${repeat}`),
    done && t('reminders.completion.done'),
  );
  return (
    <ListRow
      title={getReminderName(reminder)}
      titleColor={done ? 'onSurfaceVariant' : undefined}
      subtitle={subtitle}
      leading={<IconTile icon={REMINDER_TYPE_ICONS[type]} tone={tone} />}
      onPress={onPress}
    >
      {isOverdue && (
        <Text variant="labelLarge" color="error">
          {t(`reminders.overdue.${type}`)}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  fill: { flex: 1, marginRight: -spacing.sm },
});
