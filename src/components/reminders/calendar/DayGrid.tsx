import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Text } from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import { useToday } from '@/hooks/reminders/useToday';
import { spacing } from '@/theme';
import { addDays } from '@/utils/calendarDate';

import { CalendarDay, CalendarDayContext, MAX_CALENDAR_TEXT_SCALE } from './CalendarDay';

const REFERENCE_SUNDAY = '2023-01-01';

/** The library reads its theme once, so every color comes from `CalendarDay`, which follows dark mode. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export interface DayGridProps {
  /** The first date of the month. */
  month: string;
  selectedDate: string | null;
  /** The number of dots under each date. */
  marks?: Record<string, number>;
  onSelect(date: string): void;
}

export function DayGrid({ month, selectedDate, marks, onSelect }: DayGridProps): ReactElement {
  const { firstWeekday } = useAdapters().system.getLocale();
  const today = useToday();
  return (
    <CalendarDayContext value={{ today, selectedDate, marks, onSelect }}>
      <Calendar
        key={month}
        current={month}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
      />
    </CalendarDayContext>
  );
}

function WeekdayNames(): ReactElement {
  const { languageTag, firstWeekday } = useAdapters().system.getLocale();
  const weekdayFormat = new Intl.DateTimeFormat(languageTag, { weekday: 'short', timeZone: 'UTC' });
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="labelMedium"
          color="onSurfaceVariant"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
          style={styles.weekday}
        >
          {weekdayFormat.format(new Date(addDays(REFERENCE_SUNDAY, firstWeekday + index)))}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingTop: spacing.md, paddingBottom: spacing.sm },
  weekday: { flex: 1 },
});
