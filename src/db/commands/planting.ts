import { and, eq, isNull, max, sql } from 'drizzle-orm';

import { formatPlantCode, formatUnplacedPlantCode } from '@/domain/codes';
import { createRange } from '@/domain/collections';
import { combineDateAndTime } from '@/domain/dates';
import { deriveId } from '@/domain/ids';
import { INITIAL_STAGES, MAX_PLANTS_PER_STEP, type PlantingMethod } from '@/domain/plants';
import { RuleError } from '@/domain/ruleError';
import type { CalendarDate } from '@/types/records';

import { bags, plants, rows, type Bag } from '../schema';
import { isInList, isLivingPlant, isNotDeleted } from '../sql';
import type { Db, RecordFields, Transaction } from '../types';
import { getEditableBatch } from './batches';
import { assertNotInFuture } from './logDates';
import { applyPlantEffects } from './plantEffects';

export interface PlantingInput {
  batchId: string;
  method: PlantingMethod;
  plantedOn: CalendarDate;
  seedlingId?: string;
}

export interface BagPlantingInput extends PlantingInput {
  bagIds: readonly string[];
  plantsPerBag?: number;
  /** Planting stops at this many plants, and the remaining bags stay empty. */
  maxPlantCount?: number;
}

export interface PlacementInput extends Pick<
  BagPlantingInput,
  'batchId' | 'bagIds' | 'plantsPerBag'
> {
  /** Restricts the placement to one plant. */
  plantId?: string;
}

export interface PlantingResult {
  plantIds: string[];
  occupiedBagCount: number;
}

interface BagOccupancy extends Pick<Bag, 'id' | 'code' | 'tunnelId'> {
  lastSeq: number;
  livingBatchId: string | null;
}

type NewPlant = RecordFields<'plant'> & { id: string };
type PlantLocation = { bagId: string; tunnelId: string; seq: number; code: string };

function listBagOccupancy(db: Db, bagIds: readonly string[]): Promise<BagOccupancy[]> {
  return db
    .select({
      id: bags.id,
      code: bags.code,
      tunnelId: bags.tunnelId,
      lastSeq: sql<number>`coalesce(max(${plants.seq}), 0)`,
      livingBatchId: sql<string | null>`max(${plants.batchId}) filter (where ${isLivingPlant})`,
    })
    .from(bags)
    .leftJoin(rows, eq(rows.id, bags.rowId))
    .leftJoin(plants, eq(plants.bagId, bags.id))
    .where(and(isInList(bags.id, bagIds), isNotDeleted(bags)))
    .groupBy(bags.id)
    .orderBy(bags.tunnelId, rows.index, bags.position);
}

/** Returns the empty bags among `selectedBags`, and refuses a selection without any. */
function selectEmptyBags(selectedBags: BagOccupancy[]): BagOccupancy[] {
  const emptyBags = selectedBags.filter((bag) => bag.livingBatchId === null);
  if (emptyBags.length === 0) throw new RuleError('batches.errors.noEmptyBags');
  return emptyBags;
}

/** Returns the bag, `seq` and code of the next `plantsPerBag` plants of each bag. */
function listLocations(targetBags: BagOccupancy[], plantsPerBag: number): PlantLocation[] {
  return targetBags.flatMap((bag) =>
    createRange(bag.lastSeq + 1, plantsPerBag).map((seq) => ({
      bagId: bag.id,
      tunnelId: bag.tunnelId,
      seq,
      code: formatPlantCode(bag.code, seq),
    })),
  );
}

function buildInitialFields(
  transaction: Transaction,
  input: PlantingInput,
  plantCount: number,
): Omit<NewPlant, 'id' | 'seq' | 'code'> {
  const { batchId, method, plantedOn, seedlingId } = input;
  assertNotInFuture(transaction, plantedOn);
  if (plantCount > MAX_PLANTS_PER_STEP)
    throw new RuleError('batches.errors.tooManyPlants', { limit: MAX_PLANTS_PER_STEP });
  const at = plantedOn === transaction.today ? transaction.now : combineDateAndTime(plantedOn);
  const state = { stage: INITIAL_STAGES[method], health: 'healthy' } as const;
  return {
    ...state,
    batchId,
    seedlingId,
    plantedOn,
    stageChangedAt: at,
    history: [{ at, ...state }],
  };
}

async function createPlants(transaction: Transaction, newPlants: NewPlant[]): Promise<string[]> {
  const plantIds = await transaction.createMany('plant', newPlants);
  await applyPlantEffects(transaction, { enteredStage: newPlants, endedIds: [] });
  return plantIds;
}

/** Creates plants in the empty bags among `bagIds`. */
export async function plantBags(
  transaction: Transaction,
  input: BagPlantingInput,
): Promise<PlantingResult> {
  const { batchId, bagIds, plantsPerBag = 1 } = input;
  await getEditableBatch(transaction.db, batchId);
  const selectedBags = await listBagOccupancy(transaction.db, bagIds);
  const emptyBags = selectEmptyBags(selectedBags);
  const locations = listLocations(emptyBags, plantsPerBag).slice(0, input.maxPlantCount);

  const fields = buildInitialFields(transaction, input, locations.length);
  const newPlants = locations.map((location) => ({
    id: deriveId('plant', location.bagId, location.seq, batchId),
    ...fields,
    ...location,
  }));
  return {
    plantIds: await createPlants(transaction, newPlants),
    occupiedBagCount: selectedBags.length - emptyBags.length,
  };
}

/** Creates plants that have no bag yet. */
export async function createUnplacedPlants(
  transaction: Transaction,
  input: PlantingInput & { plantCount: number },
): Promise<string[]> {
  const batch = await getEditableBatch(transaction.db, input.batchId);
  const fields = buildInitialFields(transaction, input, input.plantCount);
  const [highest] = await transaction.db
    .select({ seq: max(plants.seq) })
    .from(plants)
    .where(and(eq(plants.batchId, batch.id), isNull(plants.bagId)));
  const newPlants = createRange((highest?.seq ?? 0) + 1, input.plantCount).map((seq) => ({
    ...fields,
    id: transaction.createId(),
    seq,
    code: formatUnplacedPlantCode(batch, seq),
  }));
  return createPlants(transaction, newPlants);
}

/** Fills the empty bags among `bagIds` with the batch's unplaced plants. Today is their day 0. */
export async function placePlants(
  transaction: Transaction,
  { batchId, plantId, bagIds, plantsPerBag = 1 }: PlacementInput,
): Promise<string[]> {
  await getEditableBatch(transaction.db, batchId);
  const unplacedPlants = await transaction.db
    .select({ id: plants.id })
    .from(plants)
    .where(
      and(
        eq(plants.batchId, batchId),
        isNull(plants.tunnelId),
        isLivingPlant,
        plantId ? eq(plants.id, plantId) : undefined,
      ),
    )
    .orderBy(plants.seq);
  if (unplacedPlants.length === 0) throw new RuleError('batches.errors.notPlaceable');

  const emptyBags = selectEmptyBags(await listBagOccupancy(transaction.db, bagIds));
  const locations = listLocations(emptyBags, plantsPerBag);
  const changes = unplacedPlants
    .slice(0, locations.length)
    .map(({ id }, index) => ({ ...locations[index], id, plantedOn: transaction.today }));
  await transaction.updateMany('plant', changes);
  return changes.map((change) => change.id);
}
