import { changePlantingDate } from '@/domain/plantHistory';
import type { CalendarDate } from '@/types/records';

import type { Transaction } from '../types';
import { assertNotInFuture } from './logDates';
import { getEditablePlants } from './plants';

/** Corrects day 0 of all of `plantIds`, or of none. */
export async function setPlantingDate(
  transaction: Transaction,
  plantIds: readonly string[],
  plantedOn: CalendarDate,
): Promise<void> {
  assertNotInFuture(transaction, plantedOn);
  const plants = await getEditablePlants(transaction.db, plantIds);
  await transaction.updateMany(
    'plant',
    plants
      .filter((plant) => plant.plantedOn !== plantedOn)
      .map((plant) => ({ ...changePlantingDate(plant, plantedOn), id: plant.id })),
  );
}
