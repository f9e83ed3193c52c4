import { saveTank } from '@/db/commands/applications';
import { saveProduct } from '@/db/commands/products';
import { saveLot } from '@/db/commands/stock';
import type { RecordFields, Transaction } from '@/db/types';
import type { Intervals } from '@/domain/safety';
import type { CalendarDate, Instant, Target } from '@/types/records';

export interface BuiltStock {
  productId: string;
  lotId: string;
}

export interface StockOptions extends Partial<RecordFields<'product'>> {
  receivedBaseUnits?: number;
  expiry?: CalendarDate;
}

export interface SprayOptions extends Target, Partial<Intervals> {
  appliedAt?: Instant;
}

/** By default, the pesticide "Copper fungicide" with 2 L in lot CF-2209. */
export async function buildStock(
  transaction: Transaction,
  { receivedBaseUnits = 2_000_000, expiry, ...fields }: StockOptions = {},
): Promise<BuiltStock> {
  const productId = await saveProduct(transaction, {
    name: 'Copper fungicide',
    type: 'pesticide',
    unit: 'L',
    reorderLevelBaseUnits: 0,
    ...fields,
  });
  const lotId = await saveLot(transaction, {
    productId,
    lotNumber: 'CF-2209',
    receivedBaseUnits,
    receivedOn: transaction.today,
    expiry,
  });
  return { productId, lotId };
}

/** Sprays 100 mL of a new `buildStock` product. Both intervals default to 0. */
export async function buildSpray(
  transaction: Transaction,
  { reiHours = 0, phiDays = 0, ...fields }: SprayOptions,
): Promise<BuiltStock & { applicationId: string }> {
  const stock = await buildStock(transaction);
  const [applicationId] = await saveTank(transaction, {
    ...fields,
    method: 'spray',
    lines: [{ ...stock, actualDoseBaseUnits: 100_000, unit: 'mL', reiHours, phiDays }],
  });
  if (!applicationId) throw new Error('saveTank returned no application id');
  return { ...stock, applicationId };
}
