import { GROWTH_METRICS } from '@/domain/measurements';
import { RuleError } from '@/domain/ruleError';

import { getRecord } from '../queries/records';
import type { RecordFields, Transaction } from '../types';
import { assertNotInFuture } from './logDates';
import { getEditablePlants } from './plants';

export async function saveMeasurement(
  transaction: Transaction,
  fields: RecordFields<'measurement'>,
  measurementId?: string,
): Promise<string> {
  await getEditablePlants(transaction.db, [fields.plantId]);
  assertNotInFuture(transaction, fields.date);
  if (!GROWTH_METRICS.some((metric) => typeof fields[metric] === 'number'))
    throw new RuleError('plants.errors.emptyMeasurement');
  return transaction.save('measurement', measurementId, fields);
}

export async function deleteMeasurement(
  transaction: Transaction,
  measurementId: string,
): Promise<void> {
  const { plantId } = await getRecord(transaction.db, 'measurement', measurementId);
  await getEditablePlants(transaction.db, [plantId]);
  await transaction.delete('measurement', [measurementId]);
}
