import { DEFAULT_FARM_PROFILE } from '../queries/farm';
import { findRecord } from '../queries/records';
import { getSyncState } from '../queries/syncState';
import type { RecordFields, Transaction } from '../types';

/** Changes the farm's record, and creates it on first use. */
export async function updateFarm(
  transaction: Transaction,
  changes: Partial<RecordFields<'farm'>>,
): Promise<void> {
  const { farmId } = await getSyncState(transaction.db);
  if (await findRecord(transaction.db, 'farm', farmId)) {
    await transaction.update('farm', farmId, changes);
    return;
  }
  const { currency = DEFAULT_FARM_PROFILE.currency, language = 'en' } = changes;
  await transaction.create('farm', { ...changes, id: farmId, currency, language });
}
