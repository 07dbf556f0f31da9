import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon, IconButton, Text, Touchable } from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import { MAX_DUE_DATE, MIN_DUE_DATE } from '@/forms/reminderForm';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/theme';
import { addMonths } from '@/utils/calendarDate';

import { MAX_CALENDAR_TEXT_SCALE } from './CalendarDay';
import { DayGrid, type DayGridProps } from './DayGrid';
import { PeriodGrid } from './PeriodGrid';

const YEARS_PER_PAGE = 16;
const SWIPE_DISTANCE = spacing.xxxl;
const MONTHS_PER_STEP = { days: 1, months: 12, years: 12 * YEARS_PER_PAGE };

type Level = keyof typeof MONTHS_PER_STEP;

function isInRange(date: string): boolean {
  return date >= MIN_DUE_DATE && date <= MAX_DUE_DATE;
}

function getYear(date: string): string {
  return date.slice(0, 4);
}

interface MonthCalendarProps extends DayGridProps {
  onMonthChange(month: string): void;
}

/** A month of days. Its title opens a grid of years and then of months, so that a distant date takes a few taps. */
export function MonthCalendar({ onMonthChange, ...gridProps }: MonthCalendarProps): ReactElement {
  const { month } = gridProps;
  const { languageTag } = useAdapters().system.getLocale();
  const { formatMonth } = useFormatters();
  const [level, setLevel] = useState<Level>('days');
  const [browsedMonth, setBrowsedMonth] = useState(month);
  const shownMonth = level === 'days' ? month : browsedMonth;

  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => addMonths(shownMonth, 12 * (index - 1)))
    .filter(isInRange)
    .map((value) => ({ value, label: getYear(value) }));
  const monthFormat = new Intl.DateTimeFormat(languageTag, { calendar: 'gregory', month: 'short', timeZone: 'UTC' });
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${getYear(shownMonth)}-01-01`, index)).map(
    (value) => ({ value, label: monthFormat.format(new Date(value)) }),
  );
  const title = {
    days: formatMonth(month),
    months: getYear(shownMonth),
    years: `${years[0]?.label} – ${years.at(-1)?.label}`,
  }[level];
  useAnnouncement(title);

  const getAdjacentMonth = (direction: number) => addMonths(shownMonth, direction * MONTHS_PER_STEP[level]);

  function turnPage(direction: number): void {
    const target = getAdjacentMonth(direction);
    if (!isInRange(target)) return;
    if (level === 'days') onMonthChange(target);
    else setBrowsedMonth(target);
  }

  function toggleYears(): void {
    setBrowsedMonth(shownMonth);
    setLevel(level === 'years' ? 'days' : 'years');
  }

  function selectPeriod(value: string): void {
    if (level === 'years') setBrowsedMonth(value);
    else onMonthChange(value);
    setLevel(level === 'years' ? 'months' : 'days');
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) turnPage(-Math.sign(translationX));
    });

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t(`reminders.calendar.previous.${level}`)}
          disabled={!isInRange(getAdjacentMonth(-1))}
          onPress={() => turnPage(-1)}
        />
        <Touchable
          accessibilityHint={t(`reminders.calendar.titleHints.${level}`)}
          onPress={toggleYears}
          style={styles.title}
        >
          <Text variant="titleLarge" isCentered maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE} style={styles.shrink}>
            {title}
          </Text>
          <Icon icon={level === 'years' ? ChevronUp : ChevronDown} size={sizes.iconSizeSmall} color="primary" />
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t(`reminders.calendar.next.${level}`)}
          disabled={!isInRange(getAdjacentMonth(1))}
          onPress={() => turnPage(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          {level === 'days' ? (
            <DayGrid {...gridProps} />
          ) : (
            <PeriodGrid options={level === 'years' ? years : months} selectedValue={month} onSelect={selectPeriod} />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  title: {
    minHeight: sizes.minTouchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  shrink: { flexShrink: 1 },
});
