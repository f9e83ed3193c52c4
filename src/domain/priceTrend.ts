import type { CalendarDate } from '@/types/records';

import { groupBy, sumBy } from './collections';
import { getPeriodRange } from './dates';
import { multiplyAndDivide } from './numbers';
import { translateMarket } from './starterMarkets';
import { GRAMS_PER_KG } from './units';

const MAX_POINT_COUNT = 45;

export type TrendInterval = 'day' | 'isoWeek' | 'month';

/** `amountCents` was paid or quoted for `grams`, which is above 0. */
export interface PriceSample {
  date: CalendarDate;
  /** Null for the farm's own sales. */
  market: string | null;
  amountCents: number;
  grams: number;
}

export interface PriceTrend {
  interval: TrendInterval;
  /** The first day of each interval that has a sample, ascending. */
  dates: CalendarDate[];
  /** One series per market, in order of first appearance, with cents per kg for each date. */
  series: { market: string | null; prices: (number | null)[] }[];
}

function getIntervalStart(date: CalendarDate, interval: TrendInterval): CalendarDate {
  return interval === 'day' ? date : getPeriodRange(date, interval).startDate;
}

function calculateWeightedPrice(samples: readonly PriceSample[]): number {
  return multiplyAndDivide(
    sumBy(samples, (sample) => sample.amountCents),
    GRAMS_PER_KG,
    sumBy(samples, (sample) => sample.grams),
  );
}

/** Averages `samples` over the shortest interval that keeps the chart readable. */
export function buildPriceTrend(samples: readonly PriceSample[]): PriceTrend {
  const sampleDates = [...new Set(samples.map((sample) => sample.date))].sort();
  const listStartDates = (interval: TrendInterval): CalendarDate[] => [
    ...new Set(sampleDates.map((date) => getIntervalStart(date, interval))),
  ];
  const interval =
    (['day', 'isoWeek'] as const).find(
      (candidate) => listStartDates(candidate).length <= MAX_POINT_COUNT,
    ) ?? 'month';
  const dates = listStartDates(interval);

  const samplesByMarket = groupBy(
    samples,
    ({ market }) => market && translateMarket(market, 'en').toLowerCase(),
  );
  const series = [...samplesByMarket.values()].map((marketSamples) => {
    const samplesByDate = groupBy(marketSamples, ({ date }) => getIntervalStart(date, interval));
    return {
      market: marketSamples[0].market,
      prices: dates.map((date) => {
        const intervalSamples = samplesByDate.get(date);
        return intervalSamples ? calculateWeightedPrice(intervalSamples) : null;
      }),
    };
  });
  return { interval, dates, series };
}
