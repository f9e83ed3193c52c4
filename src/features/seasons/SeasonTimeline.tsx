import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, Legend, OptionalPressable, Text } from '@/components/common';
import type { SeasonPlanSummary } from '@/db/queries/seasonPlans';
import { addDays, toCalendarMonth, type DateRange } from '@/domain/dates';
import { calculateTimelineOffset, createTimeline } from '@/domain/seasons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { CalendarDate } from '@/types/records';

/** The width in dp of the longest short month name, and of the margins around the track. */
const MONTH_LABEL_WIDTH = 52;
const TRACK_MARGIN_WIDTH = 62;

function toPercentage(ratio: number): `${number}%` {
  return `${ratio * 100}%`;
}

interface SeasonTimelineProps {
  season: DateRange;
  plans: readonly SeasonPlanSummary[];
}

/** One bar per plan, on a track that is divided into months. */
export function SeasonTimeline({ season, plans }: SeasonTimelineProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { formatShortMonth, formatDateRange } = useFormatters();
  const timeline = createTimeline(season);
  const getOffset = (date: CalendarDate): number => calculateTimelineOffset(timeline, date);
  const todayOffset = getOffset(useToday());
  const showsToday = todayOffset >= 0 && todayOffset < 1;
  const { width, fontScale } = useWindowDimensions();
  const maxLabelCount = Math.floor((width - TRACK_MARGIN_WIDTH) / (MONTH_LABEL_WIDTH * fontScale));
  const labelStep = Math.ceil(timeline.monthStarts.length / maxLabelCount);
  const labelDates = timeline.monthStarts.filter((_, index) => index % labelStep === 0);
  const labelOffsets = labelDates.map(getOffset);

  return (
    <Card className="gap-1 p-3.5">
      <View aria-hidden className="flex-row">
        {labelDates.map((date, index) => (
          <View
            key={date}
            className="border-l border-border pl-1"
            style={{ minWidth: toPercentage((labelOffsets[index + 1] ?? 1) - getOffset(date)) }}
          >
            <Text variant="small" color="muted">
              {formatShortMonth(toCalendarMonth(date))}
            </Text>
          </View>
        ))}
      </View>
      {plans.map((plan) => (
        <OptionalPressable
          key={plan.id}
          onPress={() => navigation.navigate('SeasonPlan', { planId: plan.id })}
          className="min-h-12 justify-center gap-1 py-1.5"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="label" className="shrink">
              {plan.crop?.name ?? t('common.crop')}
            </Text>
            <Text variant="small" color="muted" className="shrink">
              {formatDateRange(plan)}
            </Text>
          </View>
          <View aria-hidden className="h-4 rounded-lg bg-input">
            <View
              className="absolute h-4 min-w-1 rounded-lg bg-primary"
              style={{
                left: toPercentage(getOffset(plan.startDate)),
                right: toPercentage(1 - getOffset(addDays(plan.endDate, 1))),
              }}
            />
            {timeline.monthStarts.slice(1).map((date) => (
              <View
                key={date}
                className="absolute h-4 w-px bg-card"
                style={{ left: toPercentage(getOffset(date)) }}
              />
            ))}
            {showsToday && (
              <View
                className="absolute -top-1 h-6 w-[5px] rounded-full border border-card bg-error"
                style={{ left: toPercentage(todayOffset) }}
              />
            )}
          </View>
        </OptionalPressable>
      ))}
      {showsToday && <Legend entries={[{ label: t('dates.today'), color: colors.error }]} />}
    </Card>
  );
}
