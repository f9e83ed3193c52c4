import { addStarterCrop } from '@/db/commands/crops';
import { saveBed, saveSowing, type SowingInput } from '@/db/commands/nursery';
import { saveSeasonPlan } from '@/db/commands/seasonPlans';
import type { RecordFields, Transaction } from '@/db/types';
import { STARTER_CROPS } from '@/domain/starterCrops';

function buildPepperCrop(transaction: Transaction): Promise<string> {
  return addStarterCrop(transaction, STARTER_CROPS[0], 'Bell pepper');
}

/** By default, 10 bell pepper seeds sown today in "Bed A", which holds 100. */
export async function buildSowing(
  transaction: Transaction,
  fields: Partial<SowingInput> = {},
): Promise<{ seedlingId: string; input: SowingInput }> {
  const input = {
    bedId: await saveBed(transaction, { name: 'Bed A', capacity: 100 }),
    cropId: await buildPepperCrop(transaction),
    sownCount: 10,
    lostCount: 0,
    sownDate: transaction.today,
    ...fields,
  };
  return { seedlingId: await saveSowing(transaction, input), input };
}

/** By default, 2,500 bags of bell pepper for the whole of Yala 2027. */
export async function buildSeasonPlan(
  transaction: Transaction,
  fields: Partial<RecordFields<'seasonPlan'>> = {},
): Promise<string> {
  return saveSeasonPlan(transaction, {
    season: 'Yala 2027',
    cropId: await buildPepperCrop(transaction),
    startDate: '2027-03-01',
    endDate: '2027-08-31',
    targetBags: 2500,
    ...fields,
  });
}
