import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodStepper, QueryView, SummaryCard } from '@/components/common';
import { TunnelFilter } from '@/components/records';
import { listWeeklyVolumes } from '@/db/queries/irrigation';
import { getPeriodRange } from '@/domain/dates';
import { addWeeks, listWeekStarts } from '@/domain/water';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { VolumeCharts } from './VolumeCharts';
import { sumWeekVolume } from './weeklyVolumes';

const CHART_WEEK_COUNT = 6;

export function WeeklyDashboard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatLitres } = useFormatters();
  const [weekOffset, setWeekOffset] = useState(0);
  const [tunnelId, setTunnelId] = useState<string | null>(null);
  const week = getPeriodRange(addWeeks(useToday(), weekOffset), 'isoWeek');
  const weekStarts = listWeekStarts(week.startDate, CHART_WEEK_COUNT);
  const range = { ...week, startDate: addWeeks(week.startDate, 1 - CHART_WEEK_COUNT) };
  const volumesQuery = useDatabaseQuery(listWeeklyVolumes, { range, tunnelId });

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-56">
          <PeriodStepper
            label={formatDateRange(week)}
            onStep={(direction) => setWeekOffset(weekOffset + direction)}
          />
        </View>
        <TunnelFilter value={tunnelId} onChange={setTunnelId} />
      </View>
      <QueryView query={volumesQuery}>
        {(volumes) => (
          <>
            <SummaryCard
              label={t(weekOffset === 0 ? 'water.usedThisWeek' : 'water.used')}
              value={formatLitres(sumWeekVolume(volumes, week.startDate))}
              figures={[
                {
                  label: t('water.previousWeek'),
                  value: formatLitres(sumWeekVolume(volumes, addWeeks(week.startDate, -1))),
                },
                {
                  label: t('water.fertigated'),
                  value: formatLitres(sumWeekVolume(volumes, week.startDate, 'fertigatedMl')),
                },
              ]}
            />
            <VolumeCharts volumes={volumes} week={week} weekStarts={weekStarts} />
          </>
        )}
      </QueryView>
    </>
  );
}
