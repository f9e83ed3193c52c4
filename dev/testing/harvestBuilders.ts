import { savePicking, type PickingInput } from '@/db/commands/harvests';
import type { Transaction } from '@/db/types';
import type { HarvestLine } from '@/domain/harvests';
import { toScaledInteger } from '@/domain/numbers';
import { CENTS_PER_UNIT, GRAMS_PER_KG } from '@/domain/units';
import type { Grade } from '@/types/records';

export interface LineOptions {
  grade?: Grade;
  kg?: number;
  wasteKg?: number;
  /** Whole currency units per kg. */
  price?: number;
}

/** By default, 10 kg of Grade A without a price. */
export function buildHarvestLine({
  grade = 'gradeA',
  kg = 10,
  wasteKg = 0,
  price,
}: LineOptions = {}): HarvestLine {
  return {
    grade,
    marketableGrams: toScaledInteger(kg, GRAMS_PER_KG),
    wasteGrams: toScaledInteger(wasteKg, GRAMS_PER_KG),
    pricePerKgCents: price === undefined ? null : toScaledInteger(price, CENTS_PER_UNIT),
  };
}

/** By default, one default line picked today. Returns the picking's id. */
export async function buildPicking(
  transaction: Transaction,
  {
    lines = [{}],
    ...fields
  }: Partial<Omit<PickingInput, 'lines'>> & { batchId: string; lines?: LineOptions[] },
  pickingId?: string,
): Promise<string> {
  const input = { date: transaction.today, ...fields, lines: lines.map(buildHarvestLine) };
  return savePicking(transaction, input, pickingId);
}
