import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/common';
import { useMonthMarks, useOccurrences } from '@/hooks/reminders/useOccurrences';
import { useToday } from '@/hooks/reminders/useToday';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { getStartOfMonth } from '@/utils/calendarDate';

import { MonthCalendar } from './calendar/MonthCalendar';
import { DateHeading } from './DateHeading';
import { OccurrenceList, type OccurrenceListHandle } from './OccurrenceList';

/** A month with a mark on each due date, above the reminders of the selected day. */
export function CalendarView(): ReactElement {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedDate = chosenDate ?? today;
  const month = getStartOfMonth(selectedDate);
  const currentMonth = getStartOfMonth(today);
  const marks = useMonthMarks(month);
  const day = useOccurrences(selectedDate);
  const listRef = useRef<OccurrenceListHandle>(null);

  function selectDate(date: string): void {
    setChosenDate(date);
    listRef.current?.revealFirstRow();
  }

  return (
    <OccurrenceList
      {...day}
      ref={listRef}
      error={day.error ?? marks.error}
      retry={() => {
        day.retry();
        void marks.refetch();
      }}
      header={
        <View>
          <Card style={styles.calendar}>
            <MonthCalendar
              month={month}
              onMonthChange={(target) => setChosenDate(target === currentMonth ? null : target)}
              selectedDate={selectedDate}
              marks={marks.data}
              onSelect={selectDate}
            />
            {month !== currentMonth && (
              <Button
                variant="text"
                size="small"
                label={t('reminders.calendar.showToday')}
                onPress={() => setChosenDate(null)}
                style={styles.today}
              />
            )}
          </Card>
          <DateHeading date={selectedDate} />
        </View>
      }
      emptyContent={
        <Card style={styles.empty}>
          <Text color="onSurfaceVariant">{t('reminders.empty.day')}</Text>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingVertical: spacing.sm + spacing.xxs },
  today: { alignSelf: 'flex-end', marginRight: spacing.sm },
  empty: { padding: spacing.lg },
});
