import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SegmentedControl } from '@/components/common';
import { getCalendarPage, NO_TASK_FILTER } from '@/db/queries/taskSchedule';
import { CALENDAR_VIEWS, getVisibleRange, type CalendarView } from '@/domain/calendar';
import { TaskList } from '@/features/tasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { useIsWorkerMode } from '@/hooks/useStore';
import type { CalendarDate } from '@/types/records';

import { AgendaHeading } from './AgendaHeading';
import { CalendarFilters } from './CalendarFilters';
import { CalendarGrid } from './CalendarGrid';
import { EmptyAgenda } from './EmptyAgenda';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  const [filter, setFilter] = useState(NO_TASK_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  // Null follows today, also across midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const { limit, loadMore } = usePageLimit();
  const range = getVisibleRange(selectedDate, view);
  const pageQuery = useDatabaseQuery(getCalendarPage, {
    range,
    selectedDate,
    today,
    filter,
    limit,
  });
  const addTask = (): void => navigation.navigate('TaskForm', { dueDate: selectedDate });

  function toggleFilter(): void {
    setIsFilterOpen(!isFilterOpen);
    setFilter(NO_TASK_FILTER);
  }

  return (
    <Screen
      isTab
      title={t('calendar.title')}
      actions={[
        isFilterOpen
          ? {
              icon: 'filter-variant-remove',
              label: t('calendar.clearFilter'),
              onPress: toggleFilter,
            }
          : { icon: 'filter-variant', label: t('calendar.filter'), onPress: toggleFilter },
        !isWorkerMode && { icon: 'plus', label: t('tasks.add'), onPress: addTask },
      ]}
    >
      <TaskList
        cards={pageQuery.isSuccess ? pageQuery.data.agenda : []}
        onEndReached={loadMore}
        header={
          <>
            <SegmentedControl
              label={t('dates.period')}
              options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {isFilterOpen && <CalendarFilters filter={filter} onChange={setFilter} />}
            <CalendarGrid
              view={view}
              selectedDate={selectedDate}
              typesByDate={pageQuery.data?.typesByDate ?? {}}
              onSelect={(date) => setPickedDate(date === today ? null : date)}
            />
            <AgendaHeading date={selectedDate} />
          </>
        }
        empty={
          <QueryView query={pageQuery}>
            {() => <EmptyAgenda filter={filter} onAddTask={addTask} />}
          </QueryView>
        }
      />
    </Screen>
  );
}
