import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, ChartCard, RankedBar } from '@/components/charts';
import type { WeeklyVolume } from '@/db/queries/irrigation';
import type { DateRange } from '@/domain/dates';
import { ML_PER_LITRE } from '@/domain/units';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { SERIES_COLORS } from '@/theme/colors';
import type { CalendarDate } from '@/types/records';

import { describeTunnel } from './waterText';
import { groupByTunnel, sumWeekVolume } from './weeklyVolumes';

interface VolumeChartsProps {
  volumes: WeeklyVolume[];
  week: DateRange;
  weekStarts: CalendarDate[];
}

/** With more tunnels than series colours, the weekly chart shows their total. */
export function VolumeCharts({ volumes, week, weekStarts }: VolumeChartsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatDateRange, formatDayAndMonth, formatLitres } = useFormatters();
  const tunnels = groupByTunnel(volumes).map((group) => ({
    ...group,
    name: group.tunnel?.code ?? t('common.tunnel'),
    weekMl: sumWeekVolume(group.volumes, week.startDate),
  }));
  const hasSeriesPerTunnel = tunnels.length <= SERIES_COLORS.length;
  const groups = hasSeriesPerTunnel ? tunnels : [{ name: t('common.allTunnels'), volumes }];
  const maxWeekMl = Math.max(1, ...tunnels.map(({ weekMl }) => weekMl));

  return (
    <>
      {tunnels.length > 0 && (
        <ChartCard title={t('water.byTunnel')} caption={formatDateRange(week)}>
          {tunnels.map(({ tunnelId, tunnel, weekMl }) => (
            <RankedBar
              key={tunnelId}
              label={describeTunnel(t, tunnel)}
              value={weekMl}
              valueText={formatLitres(weekMl)}
              maxValue={maxWeekMl}
              color="info"
              onPress={() => navigation.navigate('IrrigationLogs', { tunnelId })}
            />
          ))}
        </ChartCard>
      )}
      <ChartCard title={t('water.byWeek')}>
        <BarChart
          labels={weekStarts.map((weekStart) => formatDate(weekStart))}
          axisLabels={weekStarts.map(formatDayAndMonth)}
          series={groups.map((group) => ({
            name: group.name,
            values: weekStarts.map((weekStart) => sumWeekVolume(group.volumes, weekStart)),
          }))}
          formatValue={formatLitres}
          axisScale={ML_PER_LITRE}
        />
      </ChartCard>
    </>
  );
}
