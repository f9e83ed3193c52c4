import { and, desc, eq, isNotNull, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';

import {
  isSingleBag,
  parseCodeLocation,
  toCompactCode,
  type CodeLocation,
} from '@/domain/codeSearch';
import { groupBy } from '@/domain/collections';

import { bags, batches, plants, rows, tunnels, type Bag, type Plant } from '../schema';
import { containsText, isInList, isLivingPlant, isNotDeleted } from '../sql';
import type { Db } from '../types';

export interface SearchOptions {
  /** The most matches of each kind. */
  limit: number;
  isPlantsOnly: boolean;
}

export interface PlantMatch extends Pick<Plant, 'id' | 'code' | 'stage' | 'health'> {
  type: 'plant';
  batchName: string | null;
}

export interface BagMatch extends Pick<Bag, 'id' | 'code' | 'tunnelId' | 'volumeMl'> {
  type: 'bag';
}

const PLANT_COLUMNS = {
  id: plants.id,
  code: plants.code,
  stage: plants.stage,
  health: plants.health,
};

function equalsIfSet(column: Column, value: string | number | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/**
 * Follows the indexes from tunnel to row, bag and plant, and compares no codes. A single bag gives
 * every plant that it has held, and itself. A wider location gives living plants and empty bags.
 */
async function listLocationMatches(
  db: Db,
  tunnelIds: string[],
  location: CodeLocation,
  { limit, isPlantsOnly }: SearchOptions,
): Promise<(PlantMatch | BagMatch)[]> {
  const isExact = isSingleBag(location);
  const { id, code, tunnelId, volumeMl, deleted } = bags;
  const entries = await db
    .select({
      bag: { id, code, tunnelId, volumeMl, deleted },
      plant: PLANT_COLUMNS,
      batchName: batches.name,
    })
    .from(rows)
    .innerJoin(bags, eq(bags.rowId, rows.id))
    .leftJoin(
      plants,
      and(eq(plants.bagId, bags.id), isExact ? isNotDeleted(plants) : isLivingPlant),
    )
    .leftJoin(batches, eq(batches.id, plants.batchId))
    .where(
      and(
        isInList(rows.tunnelId, tunnelIds),
        equalsIfSet(rows.index, location.rowIndex),
        equalsIfSet(bags.position, location.position),
        equalsIfSet(plants.seq, location.seq),
        or(isNotNull(plants.id), isPlantsOnly ? undefined : isNotDeleted(bags)),
      ),
    )
    .orderBy(rows.tunnelId, rows.index, bags.position, desc(plants.seq))
    .limit(limit);

  return [...groupBy(entries, (entry) => entry.bag.id).values()].flatMap((bagEntries) => {
    const { bag } = bagEntries[0];
    const matches = bagEntries.flatMap(({ plant, batchName }): (PlantMatch | BagMatch)[] =>
      plant ? [{ ...plant, type: 'plant', batchName }] : [],
    );
    const includesBag = !isPlantsOnly && !bag.deleted && (isExact || matches.length === 0);
    return includesBag ? [...matches, { ...bag, type: 'bag' as const }] : matches;
  });
}

/** Only the plants without a bag are compared by their code. */
async function listUnplacedMatches(
  db: Db,
  compactCode: string,
  limit: number,
): Promise<PlantMatch[]> {
  const matches = await db
    .select({ ...PLANT_COLUMNS, batchName: batches.name })
    .from(plants)
    .leftJoin(batches, eq(batches.id, plants.batchId))
    .where(
      and(
        isNull(plants.bagId),
        isNotDeleted(plants),
        containsText(sql`replace(${plants.code}, '-', '')`, compactCode),
      ),
    )
    .limit(limit);
  return matches.map((match) => ({ ...match, type: 'plant' }));
}

export async function listPlantAndBagMatches(
  db: Db,
  searchText: string,
  options: SearchOptions,
): Promise<(PlantMatch | BagMatch)[]> {
  // Deleted tunnels are included, since their past plants keep their codes.
  const allTunnels = await db.select({ id: tunnels.id, code: tunnels.code }).from(tunnels);
  const location = parseCodeLocation(
    searchText,
    allTunnels.map((tunnel) => tunnel.code),
  );
  const tunnelIds = allTunnels
    .filter(({ code }) => location?.tunnelCode === undefined || code === location.tunnelCode)
    .map((tunnel) => tunnel.id);
  return [
    ...(location ? await listLocationMatches(db, tunnelIds, location, options) : []),
    ...(await listUnplacedMatches(db, toCompactCode(searchText), options.limit)),
  ];
}
