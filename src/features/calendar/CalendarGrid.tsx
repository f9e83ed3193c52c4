import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Legend, Text, TextButton } from '@/components/common';
import type { CalendarPage } from '@/db/queries/taskSchedule';
import { getVisibleRange, listWeeks, shiftDate, type CalendarView } from '@/domain/calendar';
import { toCalendarMonth } from '@/domain/dates';
import { TASK_TYPES } from '@/domain/tasks';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { TASK_TYPE_COLORS } from '@/theme/colors';
import type { CalendarDate } from '@/types/records';

import { DayCell } from './DayCell';

interface CalendarGridProps extends Pick<CalendarPage, 'typesByDate'> {
  view: CalendarView;
  /** The grid shows the month or the week of this day. */
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function CalendarGrid({
  view,
  selectedDate,
  typesByDate,
  onSelect,
}: CalendarGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const month = toCalendarMonth(selectedDate);
  const visibleTypes = new Set(Object.values(typesByDate).flat());
  const legendEntries = TASK_TYPES.filter((type) => visibleTypes.has(type)).map((type) => ({
    label: t(`tasks.types.${type}`),
    color: TASK_TYPE_COLORS[type],
  }));

  return (
    <Card className="px-1 pb-1">
      <View className="flex-row items-center pl-3">
        <Text role="heading" aria-live="polite" variant="heading" className="flex-1">
          {formatMonth(month)}
        </Text>
        {selectedDate !== today && (
          <TextButton label={t('dates.today')} onPress={() => onSelect(today)} />
        )}
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('common.previous')}
          onPress={() => onSelect(shiftDate(selectedDate, view, -1))}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('common.next')}
          onPress={() => onSelect(shiftDate(selectedDate, view, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {t('calendar.weekdayHeadings')
          .split(',')
          .map((weekday) => (
            <Text key={weekday} variant="small" color="muted" className="flex-1 text-center">
              {weekday}
            </Text>
          ))}
      </View>
      <View role="radiogroup" aria-label={t('common.date')}>
        {listWeeks(getVisibleRange(selectedDate, view)).map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((date) => (
              <DayCell
                key={date}
                date={date}
                types={typesByDate[date] ?? []}
                isSelected={date === selectedDate}
                isInAdjacentMonth={view === 'month' && toCalendarMonth(date) !== month}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </View>
      {legendEntries.length > 0 && (
        <View className="mx-3 mt-1 border-t border-border py-2">
          <Legend entries={legendEntries} />
        </View>
      )}
    </Card>
  );
}
