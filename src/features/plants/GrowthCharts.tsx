import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts';
import { Card, SegmentedControl, StatRow } from '@/components/common';
import type { Measurement } from '@/db/schema';
import { countDaysBetween } from '@/domain/dates';
import { listGrowthTrends, type GrowthMetric } from '@/domain/measurements';
import { MM_PER_LENGTH_UNIT } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';

import { useGrowthFormatters } from './useGrowthFormatters';

/** The latest value of each metric, and a chart of one at a time, since their scales differ. */
export function GrowthCharts({
  measurements,
}: {
  measurements: readonly Measurement[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth, lengthUnits } = useFormatters();
  const { formatValue } = useGrowthFormatters();
  const [selectedMetric, setSelectedMetric] = useState<GrowthMetric>();
  const trends = listGrowthTrends(measurements);
  const selectedTrend = trends.find((trend) => trend.metric === selectedMetric) ?? trends[0];
  if (!selectedTrend) return null;

  const { metric, points, latest } = selectedTrend;
  return (
    <>
      <StatRow
        stats={trends.map((trend) => ({
          label: t(`plants.metrics.${trend.metric}`),
          value: formatValue(trend.metric, trend.latest.value),
        }))}
      />
      <Card>
        {trends.length > 1 && (
          <SegmentedControl
            label={t('plants.growth.title')}
            options={trends.map(({ metric: value }) => ({
              value,
              label: t(`plants.metrics.${value}`),
            }))}
            value={metric}
            onChange={setSelectedMetric}
          />
        )}
        <LineChart
          key={metric}
          labels={points.map((point) => formatDate(point.date))}
          axisLabels={points.map((point) => formatDayAndMonth(point.date))}
          positions={points.map((point) => countDaysBetween(latest.date, point.date))}
          series={[
            { name: t(`plants.metrics.${metric}`), values: points.map((point) => point.value) },
          ]}
          formatValue={(value) => formatValue(metric, value)}
          axisScale={metric === 'heightMm' ? MM_PER_LENGTH_UNIT[lengthUnits.short] : 1}
        />
      </Card>
    </>
  );
}
