import type { StockLot } from '@/db/schema';
import type { Translate } from '@/i18n';
import type { Formatters } from '@/i18n/formatters';

export function formatLotName(t: Translate, { lotNumber }: Pick<StockLot, 'lotNumber'>): string {
  return lotNumber ? t('inventory.lotName', { lotNumber }) : t('inventory.unnumberedLot');
}

/** The expiry, or the day of receipt for a lot without one. */
export function formatLotDate(
  t: Translate,
  { formatDate }: Formatters,
  { expiry, receivedOn }: StockLot,
): string {
  return expiry
    ? t('inventory.expiresOn', { date: formatDate(expiry) })
    : t('inventory.receivedOnDate', { date: formatDate(receivedOn) });
}
