import { useTranslation } from 'react-i18next';

import {
  GROWTH_METRICS,
  type GrowthMetric,
  type GrowthReading,
  type GrowthTrend,
} from '@/domain/measurements';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

interface GrowthFormatters {
  /** "82 cm" or "34" */
  formatValue(metric: GrowthMetric, value: number): string;
  /** "+9 cm in 7 days", or the date of a trend's only point. */
  formatChange(trend: GrowthTrend): string;
  /** "82 cm · 34 leaves · 3 fruit" */
  formatReading(reading: GrowthReading): string;
}

export function useGrowthFormatters(): GrowthFormatters {
  const { t } = useTranslation();
  const { formatLength, formatNumber, formatRelativeDate } = useFormatters();
  const formatValue = (metric: GrowthMetric, value: number): string =>
    metric === 'heightMm' ? formatLength(value, 'short') : formatNumber(value);

  function describeValue(metric: GrowthMetric, value: number | null): string | null {
    if (value === null) return null;
    return metric === 'heightMm'
      ? formatValue(metric, value)
      : t(`plants.growth.${metric}`, { count: value });
  }

  return {
    formatValue,
    formatChange({ metric, latest, change }) {
      if (!change) return formatRelativeDate(latest.date);
      const sign = change.difference < 0 ? '−' : '+';
      return t('plants.growth.change', {
        difference: sign + formatValue(metric, Math.abs(change.difference)),
        count: change.dayCount,
      });
    },
    formatReading: (reading) =>
      joinParts(...GROWTH_METRICS.map((metric) => describeValue(metric, reading[metric]))),
  };
}
