import { useTranslation } from 'react-i18next';

import type { BatchSummary } from '@/db/queries/batches';
import { countDaysBetween } from '@/domain/dates';
import { calculateGrowthProgress, estimateHarvestDate } from '@/domain/growth';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

export interface BatchProgress {
  headline: string;
  caption: string | null;
  /** Progress towards the first harvest. Null unless the batch is growing in bags. */
  ratio: number | null;
}

/** Describes how far a batch is: planned, growing, ended or completed. */
export function useBatchProgress(batch: BatchSummary): BatchProgress {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const today = useToday();
  const { crop, firstPlantedOn, completedOn } = batch;

  if (completedOn) {
    const startDate = firstPlantedOn ?? completedOn;
    return {
      headline: t('batches.progress.grewFor', { count: countDaysBetween(startDate, completedOn) }),
      caption: formatDateRange({ startDate, endDate: completedOn }),
      ratio: null,
    };
  }
  if (batch.plantCount > 0 && batch.livingCount === 0)
    return { headline: t('batches.progress.ended'), caption: null, ratio: null };
  if (!firstPlantedOn) {
    const harvestDate = crop && estimateHarvestDate(batch, crop);
    return {
      headline: t('batches.progress.notPlanted'),
      caption: harvestDate && t('batches.progress.firstHarvest', { date: formatDate(harvestDate) }),
      ratio: null,
    };
  }

  const total = crop?.daysToHarvest ?? 0;
  const growth = calculateGrowthProgress(firstPlantedOn, total, today);
  const values = { day: growth.dayNumber, total, date: formatDate(growth.expectedHarvestDate) };
  if (!crop) return { headline: t('batches.progress.day', values), caption: null, ratio: null };
  const isDue = growth.ratio === 1;
  return {
    headline: t(isDue ? 'batches.progress.day' : 'batches.progress.dayOfTotal', values),
    caption: t(isDue ? 'batches.progress.harvestDue' : 'batches.progress.firstHarvest', values),
    ratio: growth.ratio,
  };
}
