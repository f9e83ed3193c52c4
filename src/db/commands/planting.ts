import { and, eq, isNull, max, sql } from 'drizzle-orm';

import { formatPlantCode, formatUnplacedPlantCode } from '@/domain/codes';
import { createRange } from '@/domain/collections';
import { combineDateAndTime } from '@/domain/dates';
import { deriveId } from '@/domain/ids';
import {
  INITIAL_STAGES,
  isLiving,
  MAX_PLANTS_PER_STEP,
  type PlantingMethod,
} from '@/domain/plants';
import { RuleError } from '@/domain/ruleError';
import type { CalendarDate } from '@/types/records';

import { getRecord } from '../queries/records';
import { bags, plants, type Bag } from '../schema';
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
    .leftJoin(plants, eq(plants.bagId, bags.id))
    .where(and(isInList(bags.id, bagIds), isNotDeleted(bags)))
    .groupBy(bags.id)
    .orderBy(sql`${bags}.rowid`);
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
  const emptyBags = selectedBags.filter((bag) => bag.livingBatchId === null);
  if (emptyBags.length === 0) throw new RuleError('batches.errors.noEmptyBags');

  const fields = buildInitialFields(transaction, input, emptyBags.length * plantsPerBag);
  const newPlants = emptyBags.flatMap((bag) =>
    createRange(bag.lastSeq + 1, plantsPerBag).map((seq) => ({
      ...fields,
      id: deriveId('plant', bag.id, seq, batchId),
      bagId: bag.id,
      tunnelId: bag.tunnelId,
      seq,
      code: formatPlantCode(bag.code, seq),
    })),
  );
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

/** Puts an unplaced plant in a bag that is empty or holds its batch. Today becomes its day 0. */
export async function placePlant(
  transaction: Transaction,
  plantId: string,
  bagId: string,
): Promise<void> {
  const plant = await getRecord(transaction.db, 'plant', plantId);
  await getEditableBatch(transaction.db, plant.batchId);
  if (plant.bagId !== null || !isLiving(plant)) throw new RuleError('batches.errors.notPlaceable');
  const [bag] = await listBagOccupancy(transaction.db, [bagId]);
  if (!bag || (bag.livingBatchId !== null && bag.livingBatchId !== plant.batchId)) {
    throw new RuleError('batches.errors.noEmptyBags');
  }
  const seq = bag.lastSeq + 1;
  await transaction.update('plant', plantId, {
    bagId,
    tunnelId: bag.tunnelId,
    seq,
    code: formatPlantCode(bag.code, seq),
    plantedOn: transaction.today,
  });
}
