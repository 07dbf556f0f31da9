import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common';
import { useToday } from '@/hooks/reminders/useToday';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { getStartOfMonth } from '@/utils/calendarDate';

import { MonthCalendar } from './calendar/MonthCalendar';

/** The height of a month with six weeks, so that the arrows stay in position from month to month. */
const CALENDAR_HEIGHT = 372;

interface DatePickerSheetProps {
  date: string | null;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Open while mounted. */
export function DatePickerSheet({ date, onSelect, onDismiss }: DatePickerSheetProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(getStartOfMonth(date ?? today));
  return (
    <BottomSheet isVisible title={t('reminders.form.dueDate')} dismissLabel={t('common.cancel')} onDismiss={onDismiss}>
      <View style={styles.calendar}>
        <MonthCalendar month={month} onMonthChange={setMonth} selectedDate={date} onSelect={onSelect} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ calendar: { minHeight: CALENDAR_HEIGHT, marginHorizontal: -spacing.md } });
