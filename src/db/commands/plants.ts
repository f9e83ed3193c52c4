import { and, eq } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import {
  applyPlantAction,
  isLiving,
  type PlantAction,
  type PlantState,
  type SkipReason,
} from '@/domain/plants';
import { RuleError } from '@/domain/ruleError';

import { listRecordsByIds } from '../queries/records';
import { batches, plants, type Plant } from '../schema';
import { isInList, isLivingPlant } from '../sql';
import type { Db, RecordChanges, Transaction } from '../types';
import { savePhotoChanges } from './photos';
import { applyPlantEffects } from './plantEffects';

export interface BulkResult {
  changedCount: number;
  skippedCounts: Partial<Record<SkipReason, number>>;
}

async function listExistingPlants(db: Db, plantIds: readonly string[]): Promise<Plant[]> {
  return (await listRecordsByIds(db, 'plant', plantIds)).filter((plant) => !plant.deleted);
}

async function getCompletedBatchIds(db: Db): Promise<Set<string>> {
  const completed = await db
    .select({ id: batches.id })
    .from(batches)
    .where(eq(batches.status, 'completed'));
  return new Set(completed.map((batch) => batch.id));
}

async function assertEditable(db: Db, selectedPlants: readonly Plant[]): Promise<void> {
  const completedBatchIds = await getCompletedBatchIds(db);
  if (selectedPlants.some((plant) => completedBatchIds.has(plant.batchId)))
    throw new RuleError('batches.errors.readOnly');
}

/** Returns the plants that exist. It refuses when none does, or when one is in a completed batch. */
export async function getEditablePlants(db: Db, plantIds: readonly string[]): Promise<Plant[]> {
  const selectedPlants = await listExistingPlants(db, plantIds);
  if (selectedPlants.length === 0) throw new RuleError('common.errors.recordMissing');
  await assertEditable(db, selectedPlants);
  return selectedPlants;
}

/** Only an empty bag is planted, so an `occupant` that did not enter with `plant` replaced it. */
function isReplacement(occupant: Plant, plant: Plant): boolean {
  return (
    occupant.batchId !== plant.batchId ||
    occupant.createdAt !== plant.createdAt ||
    occupant.plantedOn > plant.plantedOn
  );
}

/** Returns the ended plants whose bag was deleted, or was planted again after they ended. */
async function getDisplacedPlantIds(db: Db, candidates: Plant[]): Promise<Set<string>> {
  const endedPlants = candidates.filter((plant) => !isLiving(plant));
  const bagIds = endedPlants.flatMap((plant) => plant.bagId ?? []);
  const formerBags = await listRecordsByIds(db, 'bag', bagIds);
  const deletedBagIds = new Set<string | null>(
    formerBags.filter((bag) => bag.deleted).map((bag) => bag.id),
  );
  const occupants = await db
    .select()
    .from(plants)
    .where(and(isInList(plants.bagId, bagIds), isLivingPlant));
  const occupantsByBag = groupBy(occupants, (occupant) => occupant.bagId);

  const isDisplaced = (plant: Plant): boolean =>
    deletedBagIds.has(plant.bagId) ||
    (occupantsByBag.get(plant.bagId) ?? []).some((occupant) => isReplacement(occupant, plant));
  return new Set(endedPlants.filter(isDisplaced).map((plant) => plant.id));
}

function buildChanges(
  { now, today }: Transaction,
  plant: Plant,
  state: PlantState,
): RecordChanges<'plant'> & { id: string } {
  return {
    id: plant.id,
    ...state,
    stageChangedAt: state.stage === plant.stage ? plant.stageChangedAt : now,
    endedOn: isLiving(state) ? null : today,
    history: [...plant.history, { at: now, ...state }],
  };
}

/** Applies `action` to every plant that allows it, and counts the others by reason. */
export async function changePlants(
  transaction: Transaction,
  plantIds: readonly string[],
  action: PlantAction,
): Promise<BulkResult> {
  const selectedPlants = await listExistingPlants(transaction.db, plantIds);
  const completedBatchIds = await getCompletedBatchIds(transaction.db);
  const displacedIds = await getDisplacedPlantIds(transaction.db, selectedPlants);

  function getOutcome(plant: Plant): PlantState | SkipReason {
    if (completedBatchIds.has(plant.batchId)) return 'batchCompleted';
    const outcome = applyPlantAction(plant, action);
    return typeof outcome !== 'string' && displacedIds.has(plant.id) ? 'bagUnavailable' : outcome;
  }

  const changed: { plant: Plant; state: PlantState }[] = [];
  const skippedCounts: BulkResult['skippedCounts'] = {};
  for (const plant of selectedPlants) {
    const outcome = getOutcome(plant);
    if (typeof outcome === 'string') skippedCounts[outcome] = (skippedCounts[outcome] ?? 0) + 1;
    else changed.push({ plant, state: outcome });
  }

  await transaction.updateMany(
    'plant',
    changed.map(({ plant, state }) => buildChanges(transaction, plant, state)),
  );
  await applyPlantEffects(transaction, {
    enteredStage:
      action.type === 'advanceStage'
        ? changed.map(({ plant, state }) => ({ ...plant, ...state }))
        : [],
    endedIds: changed.filter(({ state }) => !isLiving(state)).map(({ plant }) => plant.id),
  });
  return { changedCount: changed.length, skippedCounts };
}

export async function addPlantPhoto(
  transaction: Transaction,
  plantId: string,
  photoId: string,
): Promise<void> {
  await getEditablePlants(transaction.db, [plantId]);
  await savePhotoChanges(
    transaction,
    { ownerType: 'plant', ownerId: plantId },
    { addedIds: [photoId], removedIds: [] },
  );
}

export async function deletePlants(
  transaction: Transaction,
  plantIds: readonly string[],
): Promise<void> {
  await assertEditable(transaction.db, await listExistingPlants(transaction.db, plantIds));
  await transaction.delete('plant', plantIds);
  await applyPlantEffects(transaction, { enteredStage: [], endedIds: plantIds });
}
