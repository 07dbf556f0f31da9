import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/reminders/useToday';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { countDaysBetween } from '@/utils/calendarDate';

const DAYS_PER_UNIT = { day: 1, month: 30.44, year: 365.25 };

/** A larger unit is used from about two of it, so that no rounding is off by much. */
function describeDistance(signedDayCount: number): string {
  if (signedDayCount === 0) return t('reminders.relative.today');
  const dayCount = Math.abs(signedDayCount);
  const unit = dayCount >= 730 ? 'year' : dayCount >= 60 ? 'month' : 'day';
  const count = Math.round(dayCount / DAYS_PER_UNIT[unit]);
  return t(`reminders.relative.${signedDayCount > 0 ? 'future' : 'past'}.${unit}`, { count });
}

export function DateHeading({ date }: { date: string }): ReactElement {
  const { formatWeekdayDate } = useFormatters();
  const detail = describeDistance(countDaysBetween(useToday(), date));
  return (
    <View style={styles.heading}>
      <SectionHeader title={formatWeekdayDate(date)} detail={detail} color="onSurface" />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm } });
