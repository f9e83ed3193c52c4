import { toCalendarDate } from '@/domain/dates';
import type { PhotoChanges } from '@/domain/photos';
import { RuleError } from '@/domain/ruleError';
import { requiresIntervals, type Intervals } from '@/domain/safety';
import { isConvertible, suggestLot } from '@/domain/stock';
import type { Instant, ProductUnit } from '@/types/records';

import { findRecord, getRecord } from '../queries/records';
import { findLatestLotId, getLotBalance, getProductStock } from '../queries/stock';
import type { Application, Product } from '../schema';
import type { Db, RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';
import { savePhotoChanges } from './photos';

/** One product in a tank. */
export interface TankLine {
  /** Set to correct a saved application. */
  applicationId?: string | null;
  productId: string;
  /** Defaults to the suggested lot. */
  lotId?: string | null;
  plannedDoseBaseUnits?: number | null;
  actualDoseBaseUnits: number;
  /** Defaults to the product's unit. */
  unit?: ProductUnit;
  /** Both are required for a pesticide or growth regulator, and otherwise default to 0. */
  reiHours?: number | null;
  phiDays?: number | null;
}

type SharedFields = Omit<RecordFields<'application'>, keyof TankLine | 'deleteReason'>;

export interface TankInput extends Omit<SharedFields, 'tankId' | 'appliedAt'> {
  /** Set to correct a saved tank. */
  tankId?: string;
  /** Defaults to now. */
  appliedAt?: Instant;
  lines: TankLine[];
  photos?: PhotoChanges;
}

export interface StockShortage {
  product: Product;
  /** The lot to recount. Null when there is none. */
  lotId: string | null;
  availableBaseUnits: number;
  requiredBaseUnits: number;
}

export class StockShortageError extends RuleError {
  constructor(readonly shortage: StockShortage) {
    super('applications.errors.stockShortage', { name: shortage.product.name });
  }
}

function resolveIntervals(
  { reiHours = null, phiDays = null }: TankLine,
  product: Product,
): Intervals {
  if (requiresIntervals(product.type) && (reiHours === null || phiDays === null)) {
    throw new RuleError('applications.errors.intervalRequired');
  }
  return { reiHours: reiHours ?? 0, phiDays: phiDays ?? 0 };
}

/** Returns the lot that supplies `line`. A correction may reuse the dose of `previous`. */
async function resolveLotId(
  db: Db,
  line: TankLine & { appliedAt: Instant },
  product: Product,
  previous: Application | null,
): Promise<string> {
  const requiredBaseUnits = line.actualDoseBaseUnits;
  const lot = line.lotId
    ? await findRecord(db, 'stockLot', line.lotId)
    : suggestLot(
        (await getProductStock(db, product.id)).lots,
        toCalendarDate(line.appliedAt),
        requiredBaseUnits,
      );
  if (lot?.productId !== product.id) {
    const lotId = await findLatestLotId(db, product.id);
    throw new StockShortageError({ product, lotId, availableBaseUnits: 0, requiredBaseUnits });
  }
  const reusableBaseUnits = previous?.lotId === lot.id ? previous.actualDoseBaseUnits : 0;
  const availableBaseUnits = reusableBaseUnits + Math.max(0, await getLotBalance(db, lot.id));
  if (requiredBaseUnits > availableBaseUnits) {
    const lotId = lot.deleted ? null : lot.id;
    throw new StockShortageError({ product, lotId, availableBaseUnits, requiredBaseUnits });
  }
  return lot.id;
}

async function saveLine(
  transaction: Transaction,
  { applicationId, ...line }: TankLine & SharedFields,
): Promise<string> {
  const { db } = transaction;
  assertAmounts(line.actualDoseBaseUnits, line.reiHours ?? 0, line.phiDays ?? 0);
  const previous = applicationId ? await getRecord(db, 'application', applicationId) : null;
  // A deleted product is accepted, so that its old applications can be corrected.
  const product = await findRecord(db, 'product', line.productId);
  if (!product) throw new RuleError('common.errors.recordMissing');
  const unit = line.unit ?? product.unit;
  if (!isConvertible(unit, product.unit)) {
    throw new RuleError('inventory.errors.unitMismatch', { unit: product.unit });
  }
  return transaction.save('application', previous?.id, {
    ...line,
    ...resolveIntervals(line, product),
    unit,
    lotId: await resolveLotId(db, line, product, previous),
  });
}

/** Saves one application per line and returns their ids. Saved lines that are left out stay. */
export async function saveTank(transaction: Transaction, input: TankInput): Promise<string[]> {
  const {
    lines,
    photos,
    tankId = transaction.createId(),
    appliedAt = transaction.now,
    ...fields
  } = input;
  if (appliedAt > transaction.now) throw new RuleError('common.errors.futureDate');
  const applicationIds: string[] = [];
  for (const line of lines) {
    applicationIds.push(await saveLine(transaction, { ...fields, ...line, tankId, appliedAt }));
  }
  if (photos)
    await savePhotoChanges(transaction, { ownerType: 'application', ownerId: tankId }, photos);
  return applicationIds;
}

/** Returns their stock and ends their intervals. The register keeps them, with `reason`. */
export async function deleteApplications(
  transaction: Transaction,
  applicationIds: readonly string[],
  reason: string,
): Promise<void> {
  const deleteReason = reason.trim();
  if (!deleteReason) throw new RuleError('applications.errors.deleteReasonRequired');
  await transaction.updateMany(
    'application',
    applicationIds.map((id) => ({ id, deleted: true, deleteReason })),
  );
}
