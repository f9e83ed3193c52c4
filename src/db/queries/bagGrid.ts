import { and, eq, inArray, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { GridBag, GridPlant, GridRow } from '@/domain/bagGrid';
import { groupBy } from '@/domain/collections';

import { bags, batches, plants, rows } from '../schema';
import { isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';
import { getTunnelSummary, type TunnelSummary } from './tunnels';

export interface TunnelLayout {
  tunnel: TunnelSummary;
  rows: GridRow[];
}

type PlacedPlant = GridPlant & { bagId: string | null };
type BagTuple = [id: string, position: number, deleted: 0 | 1];
type PlantTuple = [id: string, bagId: string];

/** Packs a group into one JSON value, which crosses the native bridge faster than its rows. */
function aggregateTuples<Tuple>(id: SQLWrapper, ...columns: SQLWrapper[]): SQL<Tuple[]> {
  const tuple = sql`json_array(${sql.join([id, ...columns], sql`, `)})`;
  return sql`json_group_array(${tuple}) filter (where ${id} is not null)`.mapWith(JSON.parse);
}

async function listLivingTunnelPlants(db: Db, tunnelId: string): Promise<PlacedPlant[]> {
  const groups = await db
    .select({
      batchId: plants.batchId,
      stage: plants.stage,
      health: plants.health,
      tuples: aggregateTuples<PlantTuple>(plants.id, plants.bagId),
    })
    .from(plants)
    .where(and(eq(plants.tunnelId, tunnelId), isLivingPlant))
    .groupBy(plants.batchId, plants.stage, plants.health);
  return groups.flatMap(({ batchId, stage, health, tuples }) =>
    tuples.map(([id, bagId]) => ({ id, bagId, batchId, stage, health })),
  );
}

/** Lists the dead plants of batches that are not completed, oldest first. */
function listDeadTunnelPlants(db: Db, tunnelId: string): Promise<PlacedPlant[]> {
  const { id, bagId, batchId, stage, health } = plants;
  const openBatches = db
    .select({ id: batches.id })
    .from(batches)
    .where(ne(batches.status, 'completed'));
  return db
    .select({ id, bagId, batchId, stage, health })
    .from(plants)
    .where(
      and(
        inArray(batchId, openBatches),
        isNotDeleted(plants),
        eq(plants.tunnelId, tunnelId),
        eq(health, 'dead'),
      ),
    )
    .orderBy(plants.seq);
}

/** Returns a tunnel's rows and bags. A deleted one is included while it holds a living plant. */
export async function getTunnelLayout(db: Db, tunnelId: string): Promise<TunnelLayout> {
  const tunnel = await getTunnelSummary(db, tunnelId);
  const livingByBag = groupBy(await listLivingTunnelPlants(db, tunnelId), (plant) => plant.bagId);
  const deadPlants = await listDeadTunnelPlants(db, tunnelId);
  const deadByBag = new Map(deadPlants.map((plant) => [plant.bagId, plant]));
  const storedRows = await db
    .select({
      id: rows.id,
      index: rows.index,
      deleted: rows.deleted,
      tuples: aggregateTuples<BagTuple>(bags.id, bags.position, bags.deleted),
    })
    .from(rows)
    .leftJoin(bags, eq(bags.rowId, rows.id))
    .where(eq(rows.tunnelId, tunnelId))
    .groupBy(rows.index)
    .orderBy(rows.index);

  function buildBag(rowIndex: number, [id, position]: BagTuple): GridBag {
    const livingPlants = livingByBag.get(id);
    return livingPlants
      ? { id, rowIndex, position, livingPlants }
      : { id, rowIndex, position, livingPlants: [], deadPlant: deadByBag.get(id) };
  }

  const gridRows = storedRows.map(({ tuples, ...row }) => ({
    ...row,
    bags: tuples
      .filter(([id, , deleted]) => !deleted || livingByBag.has(id))
      .map((tuple) => buildBag(row.index, tuple))
      .sort((a, b) => a.position - b.position),
  }));
  return { tunnel, rows: gridRows.filter((row) => !row.deleted || row.bags.length > 0) };
}
