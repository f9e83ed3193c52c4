import { deleteCrop, saveCrop } from '@/db/commands/crops';
import { plantBags } from '@/db/commands/planting';
import { changePlants } from '@/db/commands/plants';
import { keepCurrentVersion, restoreVersion } from '@/db/commands/recordVersions';
import { createRows, deleteRow } from '@/db/commands/rows';
import { updateTunnel } from '@/db/commands/tunnels';
import { recordTables } from '@/db/recordTables';
import { isNotDeleted } from '@/db/sql';
import type { Transaction } from '@/db/types';
import { HEALTH_STATES } from '@/domain/plants';
import { RuleError } from '@/domain/ruleError';
import type { RecordType } from '@/types/records';

import type { SeededRandom } from './random';

/** Runs one of the app's commands on random records. A farm rule may refuse it. */
export function runRandomEdit(transaction: Transaction, random: SeededRandom): Promise<unknown> {
  const name = `Name ${random.pickInteger(1e9)}`;

  async function pickId(type: RecordType): Promise<string> {
    const table = recordTables[type];
    const records = await transaction.db
      .select({ id: table.id })
      .from(table)
      .where(isNotDeleted(table));
    if (records.length === 0) throw new RuleError('common.errors.recordMissing');
    return random.pickItem(records).id;
  }

  const edits: (() => Promise<unknown>)[] = [
    () => saveCrop(transaction, { name, daysToHarvest: 60 }),
    async () => saveCrop(transaction, { name, daysToHarvest: 60 }, await pickId('crop')),
    async () => deleteCrop(transaction, await pickId('crop')),
    async () => updateTunnel(transaction, await pickId('tunnel'), { name }),
    async () =>
      createRows(transaction, { tunnelId: await pickId('tunnel'), rowCount: 1, bagsPerRow: 1 }),
    async () => deleteRow(transaction, await pickId('row')),
    async () =>
      plantBags(transaction, {
        batchId: await pickId('batch'),
        bagIds: [await pickId('bag')],
        plantedOn: transaction.today,
        method: 'transplant',
      }),
    async () => changePlants(transaction, [await pickId('plant')], { type: 'advanceStage' }),
    async () =>
      changePlants(transaction, [await pickId('plant')], {
        type: 'setHealth',
        health: random.pickItem(HEALTH_STATES),
      }),
    async () => keepCurrentVersion(transaction, await pickId('recordVersion')),
    async () => restoreVersion(transaction, await pickId('recordVersion')),
  ];
  return random.pickItem(edits)();
}
