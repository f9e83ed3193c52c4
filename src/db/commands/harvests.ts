import { hasWeight, type HarvestLine } from '@/domain/harvests';
import { deriveId } from '@/domain/ids';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { RuleError } from '@/domain/ruleError';
import { createTraceCode } from '@/domain/traceCodes';
import type { CalendarDate, Instant } from '@/types/records';

import { getPicking } from '../queries/harvests';
import type { Harvest } from '../schema';
import type { RecordFields, Transaction } from '../types';
import { assertNotInFuture } from './logDates';
import { enforcePhi } from './phiOverrides';
import { savePhotoChanges } from './photos';

export interface PickingInput {
  batchId: string;
  tunnelId?: string | null;
  buyerId?: string | null;
  date: CalendarDate;
  pickedAt?: Instant | null;
  /** At most one per grade. A line without a weight is not stored. */
  lines: readonly HarvestLine[];
  photos?: PhotoChanges;
  /** Required inside a PHI that no stored override of the picking covers. */
  overrideReason?: string;
}

type LineFields = RecordFields<'harvest'>;

function assertValidPicking(
  transaction: Transaction,
  { date, pickedAt, lines }: PickingInput,
): void {
  assertNotInFuture(transaction, date);
  if (pickedAt && pickedAt > transaction.now) throw new RuleError('harvests.errors.futureTime');
  const values = lines.flatMap((line) => [
    line.marketableGrams,
    line.wasteGrams,
    line.pricePerKgCents ?? 0,
  ]);
  if (values.some((value) => value < 0)) throw new RuleError('harvests.errors.negativeValue');
  if (!lines.some(hasWeight)) throw new RuleError('harvests.errors.noWeight');
}

function hasChangedField(storedLine: Harvest, fields: LineFields): boolean {
  return (Object.keys(fields) as (keyof LineFields)[]).some(
    (name) => storedLine[name] !== fields[name],
  );
}

/** Skips unchanged lines, so that two phones can edit different grades without a conflict. */
async function replaceLines(
  transaction: Transaction,
  storedLines: readonly Harvest[],
  lines: readonly LineFields[],
): Promise<void> {
  for (const line of lines) {
    const storedLine = storedLines.find(({ grade }) => grade === line.grade);
    if (!storedLine) {
      const id = deriveId('harvest', line.pickingId, line.grade);
      await transaction.create('harvest', { ...line, id });
    } else if (hasChangedField(storedLine, line)) {
      await transaction.update('harvest', storedLine.id, line);
    }
  }
  const grades = lines.map((line) => line.grade);
  const removedIds = storedLines.filter(({ grade }) => !grades.includes(grade)).map(({ id }) => id);
  await transaction.delete('harvest', removedIds);
}

/** Updates the picking `storedId`, or creates one when it is undefined. Returns its id. */
export async function savePicking(
  transaction: Transaction,
  input: PickingInput,
  storedId?: string,
): Promise<string> {
  assertValidPicking(transaction, input);
  const {
    batchId,
    tunnelId = null,
    buyerId = null,
    date,
    pickedAt = null,
    photos = NO_PHOTO_CHANGES,
  } = input;
  const stored = storedId === undefined ? null : await getPicking(transaction.db, storedId);
  const pickingId = storedId ?? transaction.createId();
  const traceCode = stored?.traceCode ?? createTraceCode(pickingId);
  const sharedFields = { pickingId, traceCode, batchId, tunnelId, buyerId, date, pickedAt };
  const lines = input.lines.filter(hasWeight).map((line) => ({ ...line, ...sharedFields }));

  await replaceLines(transaction, stored?.lines ?? [], lines);
  await enforcePhi(transaction, pickingId, input.overrideReason);
  await savePhotoChanges(transaction, { ownerType: 'harvest', ownerId: pickingId }, photos);
  return pickingId;
}

export async function deletePicking(transaction: Transaction, pickingId: string): Promise<void> {
  const { lines } = await getPicking(transaction.db, pickingId);
  await transaction.delete(
    'harvest',
    lines.map(({ id }) => id),
  );
}
