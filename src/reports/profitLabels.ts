import type { BatchHeading } from '@/db/queries/batchProfits';
import type { Translate } from '@/i18n';
import { joinParts, type Formatters } from '@/i18n/formatters';

export function getProfitLabel(t: Translate, profitCents: number): string {
  return t(profitCents < 0 ? 'analytics.loss' : 'analytics.profit');
}

/** A deleted or missing batch is still named, because its money still counts. */
export function getBatchLabel(t: Translate, batch: BatchHeading | null): string {
  if (batch === null) return t('analytics.notSynced');
  return joinParts(batch.name, batch.deleted && t('common.deleted'));
}

/** Adds the status of a batch that is not completed, whose figures are not final. */
export function describeBatch(t: Translate, batch: BatchHeading | null): string {
  const isRunning = batch !== null && !batch.deleted && batch.status !== 'completed';
  return joinParts(getBatchLabel(t, batch), isRunning && t(`common.batchStatuses.${batch.status}`));
}

export function describeUnpricedWeight(
  t: Translate,
  { formatKilograms }: Formatters,
  unpricedGrams: number,
): string | undefined {
  if (unpricedGrams === 0) return undefined;
  return t('harvests.unpriced.weight', { weight: formatKilograms(unpricedGrams) });
}
