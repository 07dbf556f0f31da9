import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text, Touchable } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { t } from '@/i18n';
import { MAX_MARK_COUNT } from '@/services/reminders/reminderService';
import { radii, sizes, spacing, useAppTheme, type ColorRole } from '@/theme';

/** Seven columns leave no room for larger text. */
export const MAX_CALENDAR_TEXT_SCALE = 1.3;

const CIRCLE_SIZE = 44;
const DOT_SIZE = 5;

interface CalendarState {
  today: string;
  selectedDate: string | null;
  marks: Record<string, number> | undefined;
  onSelect(date: string): void;
}

export const CalendarDayContext = createContext<CalendarState | null>(null);

function describeMarks(count: number): string | false {
  if (count === MAX_MARK_COUNT) return t('reminders.calendar.manyReminders', { count });
  return count > 0 && t('reminders.calendar.reminderCount', { count });
}

function getColorRoles(date: string, { today, selectedDate }: CalendarState): { text: ColorRole; dot: ColorRole } {
  if (date === selectedDate) return { text: 'onPrimary', dot: 'onPrimary' };
  if (date < today) return { text: 'onSurfaceVariant', dot: 'error' };
  return { text: date === today ? 'primary' : 'onSurface', dot: 'primary' };
}

/** The `dayComponent` of react-native-calendars. Today is outlined and the selected day is filled. */
export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { colors } = useAppTheme();
  const { formatWeekdayDate } = useFormatters();
  const state = use(CalendarDayContext);
  if (!state || !dateData) return null;

  const { dateString: date, day } = dateData;
  const markCount = state.marks?.[date] ?? 0;
  const isSelected = date === state.selectedDate;
  const isToday = date === state.today;
  const roles = getColorRoles(date, state);
  const labelParts = [isToday && t('reminders.relative.today'), formatWeekdayDate(date), describeMarks(markCount)];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => state.onSelect(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          isToday && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={isSelected || isToday || markCount > 0 ? 'titleSmall' : 'bodyLarge'}
          color={roles.text}
          maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
        >
          {day}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: markCount }, (_, index) => (
            <View key={index} style={[styles.dot, { backgroundColor: colors[roles.dot] }]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.minTouchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  circle: {
    width: '100%',
    maxWidth: CIRCLE_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  dots: {
    position: 'absolute',
    top: '50%',
    marginTop: spacing.sm + spacing.xxs,
    flexDirection: 'row',
    gap: spacing.xxs,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
