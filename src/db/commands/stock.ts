import { deriveId } from '@/domain/ids';
import { RuleError } from '@/domain/ruleError';
import type { CalendarDate } from '@/types/records';

import { getRecord } from '../queries/records';
import { findLotExpense, getLotBalance } from '../queries/stock';
import type { Db, RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';
import { assertNotInFuture } from './logDates';

export interface LotInput extends RecordFields<'stockLot'> {
  /** Kept as the lot's one expense. Null removes it, and undefined leaves it as it is. */
  costCents?: number | null;
}

export interface Recount {
  lotId: string;
  countedBaseUnits: number;
  note?: string | null;
}

async function assertBalanceCovers(
  db: Db,
  lotId: string,
  reductionBaseUnits: number,
): Promise<void> {
  if (reductionBaseUnits > 0 && reductionBaseUnits > (await getLotBalance(db, lotId))) {
    throw new RuleError('inventory.errors.belowZero');
  }
}

async function deleteLotExpense(transaction: Transaction, lotId: string): Promise<void> {
  const expense = await findLotExpense(transaction.db, lotId);
  if (expense) await transaction.delete('expense', [expense.id]);
}

async function saveLotExpense(
  transaction: Transaction,
  stockLotId: string,
  { amountCents, date, note }: { amountCents: number; date: CalendarDate; note: string },
): Promise<void> {
  const expense = await findLotExpense(transaction.db, stockLotId);
  if (expense) return transaction.update('expense', expense.id, { amountCents, date });
  // With a derived id, a cost that two phones add to one lot counts once.
  const id = deriveId('expense', stockLotId);
  await transaction.create('expense', {
    id,
    category: 'inputs',
    stockLotId,
    amountCents,
    date,
    note,
  });
}

/** Receives a new lot, or corrects the lot `lotId`. */
export async function saveLot(
  transaction: Transaction,
  { costCents, ...fields }: LotInput,
  lotId?: string,
): Promise<string> {
  const { db } = transaction;
  assertAmounts(fields.receivedBaseUnits, costCents ?? 0);
  assertNotInFuture(transaction, fields.receivedOn);
  const product = await getRecord(db, 'product', fields.productId);
  if (lotId) {
    const { receivedBaseUnits } = await getRecord(db, 'stockLot', lotId);
    await assertBalanceCovers(db, lotId, receivedBaseUnits - fields.receivedBaseUnits);
  }
  const savedId = await transaction.save('stockLot', lotId, fields);
  if (costCents === null) {
    await deleteLotExpense(transaction, savedId);
  } else if (costCents !== undefined) {
    await saveLotExpense(transaction, savedId, {
      amountCents: costCents,
      date: fields.receivedOn,
      note: product.name,
    });
  }
  return savedId;
}

/** Deletes the lot and its cost. Its applications stay. */
export async function deleteLot(transaction: Transaction, lotId: string): Promise<void> {
  await deleteLotExpense(transaction, lotId);
  await transaction.delete('stockLot', [lotId]);
}

export async function saveAdjustment(
  transaction: Transaction,
  fields: RecordFields<'stockAdjustment'>,
  adjustmentId?: string,
): Promise<string> {
  const { db } = transaction;
  assertNotInFuture(transaction, fields.date);
  const lot = await getRecord(db, 'stockLot', fields.lotId);
  const previous = adjustmentId ? await getRecord(db, 'stockAdjustment', adjustmentId) : null;
  await assertBalanceCovers(db, lot.id, (previous?.deltaBaseUnits ?? 0) - fields.deltaBaseUnits);
  return transaction.save('stockAdjustment', adjustmentId, fields);
}

/** Stores the difference, not the count, so that it merges with another phone's use. */
export async function recountLot(
  transaction: Transaction,
  { lotId, countedBaseUnits, note }: Recount,
): Promise<string> {
  assertAmounts(countedBaseUnits);
  const deltaBaseUnits = countedBaseUnits - (await getLotBalance(transaction.db, lotId));
  return saveAdjustment(transaction, {
    lotId,
    type: 'recount',
    deltaBaseUnits,
    date: transaction.today,
    note,
  });
}

export async function deleteAdjustment(
  transaction: Transaction,
  adjustmentId: string,
): Promise<void> {
  const { lotId, deltaBaseUnits } = await getRecord(
    transaction.db,
    'stockAdjustment',
    adjustmentId,
  );
  await assertBalanceCovers(transaction.db, lotId, deltaBaseUnits);
  await transaction.delete('stockAdjustment', [adjustmentId]);
}
