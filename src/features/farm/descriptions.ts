import type { TunnelBatch } from '@/db/queries/tunnels';
import type { Tunnel } from '@/db/schema';
import type { Occupancy } from '@/domain/bagGrid';
import { calculateGrowthProgress } from '@/domain/growth';
import { toInputText } from '@/domain/numbers';
import { MM_PER_LENGTH_UNIT } from '@/domain/units';
import type { Translate } from '@/i18n';
import type { Formatters } from '@/i18n/formatters';
import type { CalendarDate } from '@/types/records';

/** "30 × 10 m", or the one dimension that is known. */
export function describeDimensions(
  formatters: Formatters,
  { lengthMm, widthMm }: Tunnel,
): string | null {
  if (lengthMm !== null && widthMm !== null) {
    const length = toInputText(lengthMm, MM_PER_LENGTH_UNIT[formatters.lengthUnits.long]);
    return `${length} × ${formatters.formatLength(widthMm, 'long')}`;
  }
  const knownMm = lengthMm ?? widthMm;
  return knownMm === null ? null : formatters.formatLength(knownMm, 'long');
}

/** "468 of 480 bags" */
export function describeOccupancy(t: Translate, { bagCount, plantedBagCount }: Occupancy): string {
  return bagCount === 0
    ? t('farm.noBags')
    : t('farm.occupancy', { plantedBagCount, count: bagCount });
}

/** "Day 54 of 75" and its ratio, or null until the batch's crop has synced. */
export function describeGrowth(
  t: Translate,
  { plantedOn, daysToHarvest }: TunnelBatch,
  today: CalendarDate,
): { text: string; ratio: number } | null {
  if (daysToHarvest === null) return null;
  const { dayNumber, ratio } = calculateGrowthProgress(plantedOn, daysToHarvest, today);
  const key = ratio === 1 ? 'batches.progress.day' : 'batches.progress.dayOfTotal';
  return { text: t(key, { day: dayNumber, total: daysToHarvest }), ratio };
}
