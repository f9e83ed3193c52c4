import type { CalendarDate, ProductType, ProductUnit } from '@/types/records';

import { countDaysBetween } from './dates';

export const PRODUCT_TYPES: readonly ProductType[] = [
  'fertilizer',
  'pesticide',
  'growthRegulator',
  'other',
];
export const PRODUCT_UNITS: readonly ProductUnit[] = ['kg', 'g', 'L', 'mL'];

/** A base unit is 1 mg or 1 µL. */
export const BASE_UNITS_PER_UNIT: Record<ProductUnit, number> = {
  kg: 1_000_000,
  g: 1000,
  L: 1_000_000,
  mL: 1000,
};

/** The other unit of the same dimension. */
export const ALTERNATE_UNITS: Record<ProductUnit, ProductUnit> = {
  kg: 'g',
  g: 'kg',
  L: 'mL',
  mL: 'L',
};

export const SMALL_UNITS: Record<ProductUnit, ProductUnit> = { kg: 'g', g: 'g', L: 'mL', mL: 'mL' };

const EXPIRY_ALERT_DAYS = 30;
const NO_EXPIRY = '9999-12-31';

export interface LotLevel {
  balanceBaseUnits: number;
  receivedOn: CalendarDate;
  expiry: CalendarDate | null;
}

export interface StockLevel {
  balanceBaseUnits: number;
  reorderLevelBaseUnits: number;
}

export type LotAlert = 'recount' | 'expired' | 'expiring';
export type StockAlert = LotAlert | 'reorder';

export function isConvertible(unit: ProductUnit, otherUnit: ProductUnit): boolean {
  return unit === otherUnit || ALTERNATE_UNITS[unit] === otherUnit;
}

/** A lot is good through its expiry day. */
export function isExpired({ expiry }: Pick<LotLevel, 'expiry'>, date: CalendarDate): boolean {
  return expiry !== null && expiry < date;
}

export function needsReorder({ balanceBaseUnits, reorderLevelBaseUnits }: StockLevel): boolean {
  return balanceBaseUnits <= reorderLevelBaseUnits;
}

export function getLotAlert(lot: LotLevel, today: CalendarDate): LotAlert | null {
  if (lot.balanceBaseUnits < 0) return 'recount';
  if (lot.balanceBaseUnits === 0 || lot.expiry === null) return null;
  if (isExpired(lot, today)) return 'expired';
  return countDaysBetween(today, lot.expiry) <= EXPIRY_ALERT_DAYS ? 'expiring' : null;
}

/** Returns each alert of a product and its lots once. */
export function listStockAlerts(
  stock: StockLevel & { lots: readonly LotLevel[] },
  today: CalendarDate,
): StockAlert[] {
  const lotAlerts = new Set(stock.lots.flatMap((lot) => getLotAlert(lot, today) ?? []));
  return needsReorder(stock) ? ['reorder', ...lotAlerts] : [...lotAlerts];
}

function compareByExpiry(a: LotLevel, b: LotLevel): number {
  return (
    countDaysBetween(b.expiry ?? NO_EXPIRY, a.expiry ?? NO_EXPIRY) ||
    countDaysBetween(b.receivedOn, a.receivedOn)
  );
}

/**
 * Returns the unexpired lot that expires first and holds `doseBaseUnits`, or else the fullest.
 * An expired lot is returned only when no other has stock.
 */
export function suggestLot<Lot extends LotLevel>(
  lots: readonly Lot[],
  date: CalendarDate,
  doseBaseUnits = 0,
): Lot | undefined {
  const stockedLots = lots.filter((lot) => lot.balanceBaseUnits > 0).sort(compareByExpiry);
  const unexpiredLots = stockedLots.filter((lot) => !isExpired(lot, date));
  const candidates = unexpiredLots.length > 0 ? unexpiredLots : stockedLots;
  const maxBalance = Math.max(...candidates.map((lot) => lot.balanceBaseUnits));
  return candidates.find((lot) => lot.balanceBaseUnits >= Math.min(doseBaseUnits, maxBalance));
}
