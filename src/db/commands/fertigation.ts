import { sumBy } from '@/domain/collections';
import { combineDateAndTime, toCalendarDate } from '@/domain/dates';
import type { IngredientDose } from '@/domain/water';
import type { CalendarDate, Instant } from '@/types/records';

import { findLatestLotId, getLotBalance, getProductStock } from '../queries/stock';
import type { Application, IrrigationLog } from '../schema';
import type { Db, Transaction } from '../types';
import { saveTank, StockShortageError, type TankLine } from './applications';

/** A log has no time of day, so the applications of a past `date` are placed at noon. */
function resolveAppliedAt(
  { now, today }: Transaction,
  date: CalendarDate,
  savedAppliedAt?: Instant,
): Instant {
  if (savedAppliedAt && savedAppliedAt <= now && toCalendarDate(savedAppliedAt) === date) {
    return savedAppliedAt;
  }
  return date === today ? now : combineDateAndTime(date, '12:00');
}

/** A correction stays on the lot of `saved` while that lot can supply it. */
async function buildTankLine(
  db: Db,
  { productId, doseBaseUnits }: IngredientDose,
  saved?: Application,
): Promise<TankLine> {
  const line = { productId, actualDoseBaseUnits: doseBaseUnits };
  if (!saved) return line;
  const extraBaseUnits = doseBaseUnits - saved.actualDoseBaseUnits;
  const keepsLot = extraBaseUnits <= Math.max(0, await getLotBalance(db, saved.lotId));
  return { ...line, applicationId: saved.id, lotId: keepsLot ? saved.lotId : null };
}

/** Writes one application per dose above 0, reusing `savedApplications`, and returns their ids. */
export async function saveFertigation(
  transaction: Transaction,
  log: Pick<IrrigationLog, 'id' | 'tunnelId' | 'date' | 'volumeMl'>,
  doses: readonly IngredientDose[],
  savedApplications: readonly Application[] = [],
): Promise<string[]> {
  const lines: TankLine[] = [];
  for (const dose of doses.filter(({ doseBaseUnits }) => doseBaseUnits > 0)) {
    const saved = savedApplications.find(({ productId }) => productId === dose.productId);
    lines.push(await buildTankLine(transaction.db, dose, saved));
  }
  return saveTank(transaction, {
    tankId: log.id,
    irrigationLogId: log.id,
    targetType: 'tunnel',
    targetId: log.tunnelId,
    method: 'fertigation',
    waterMl: log.volumeMl,
    appliedAt: resolveAppliedAt(transaction, log.date, savedApplications[0]?.appliedAt),
    lines,
  });
}

/** Refuses any of `doses` that exceeds the sum of its product's lots. */
export async function assertTotalStock(db: Db, doses: readonly IngredientDose[]): Promise<void> {
  for (const { productId, doseBaseUnits: requiredBaseUnits } of doses) {
    const product = await getProductStock(db, productId);
    const availableBaseUnits = sumBy(product.lots, (lot) => Math.max(0, lot.balanceBaseUnits));
    if (requiredBaseUnits > availableBaseUnits) {
      const lotId = await findLatestLotId(db, productId);
      throw new StockShortageError({ product, lotId, availableBaseUnits, requiredBaseUnits });
    }
  }
}
