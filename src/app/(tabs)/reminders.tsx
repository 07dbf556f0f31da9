import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';

import { RootHeader, Screen, SegmentedChoice } from '@/components/common';
import { CalendarView } from '@/components/reminders/CalendarView';
import { UpcomingList } from '@/components/reminders/UpcomingList';
import { t } from '@/i18n';

const VIEW_OPTIONS = [
  { value: 'list', label: t('reminders.views.list'), icon: List },
  { value: 'calendar', label: t('reminders.views.calendar'), icon: CalendarDays },
] as const;

export default function RemindersScreen(): ReactElement {
  const [view, setView] = useState<'list' | 'calendar'>('list');
  return (
    <Screen edges={['top']}>
      <RootHeader title={t('reminders.title')}>
        <SegmentedChoice
          isIconOnly
          label={t('reminders.views.label')}
          value={view}
          options={VIEW_OPTIONS}
          onChange={(value) => setView(value)}
        />
      </RootHeader>
      {view === 'list' ? <UpcomingList /> : <CalendarView />}
    </Screen>
  );
}
