import { and, between, desc, eq, or } from 'drizzle-orm';

import { splitSearchWords, toCompactCode } from '@/domain/codeSearch';
import { matchesSearch } from '@/domain/search';

import { batches, crops, harvests, tunnels, type Harvest, type Tunnel } from '../schema';
import { containsText, isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { TUNNEL_ORDER, type BatchOption } from './pickerOptions';
import {
  listPlantAndBagMatches,
  type BagMatch,
  type PlantMatch,
  type SearchOptions,
} from './plantSearch';
import { isVisibleTunnel } from './tunnels';

interface TunnelMatch extends Tunnel {
  type: 'tunnel';
}

interface BatchMatch extends BatchOption {
  type: 'batch';
}

/** `id` is the picking's. */
interface HarvestMatch extends Pick<Harvest, 'id' | 'traceCode' | 'date' | 'marketableGrams'> {
  type: 'harvest';
  batchName: string | null;
}

export type SearchMatch = TunnelMatch | BatchMatch | HarvestMatch | PlantMatch | BagMatch;

/** Each word adds a condition, and SQLite limits the depth of an expression. */
const MAX_SEARCH_LENGTH = 200;

/** A shorter prefix, such as the tunnel code T3, would match unrelated harvests. */
const MIN_TRACE_PREFIX_LENGTH = 4;

/** Sorts after every character of a trace code. */
const PREFIX_UPPER_BOUND = '~';

async function listTunnelMatches(db: Db, words: string[]): Promise<TunnelMatch[]> {
  const visibleTunnels = await db
    .select()
    .from(tunnels)
    .where(isVisibleTunnel(db))
    .orderBy(TUNNEL_ORDER);
  return visibleTunnels
    .filter(({ code, name }) => matchesSearch(`${toCompactCode(code)} ${name}`, words.join(' ')))
    .map((tunnel) => ({ ...tunnel, type: 'tunnel' }));
}

async function listBatchMatches(db: Db, words: string[], limit: number): Promise<BatchMatch[]> {
  const columns = [batches.name, batches.variety, crops.name];
  const wordConditions = words.map((word) =>
    or(...columns.map((column) => containsText(column, word))),
  );
  const { id, name, status } = batches;
  const matches = await db
    .select({ id, name, status, cropName: crops.name, illustration: crops.illustration })
    .from(batches)
    .leftJoin(crops, eq(crops.id, batches.cropId))
    .where(and(isNotDeleted(batches), ...wordConditions))
    .orderBy(desc(eq(status, 'active')), desc(batches.createdAt))
    .limit(limit);
  return matches.map((match) => ({ ...match, type: 'batch' }));
}

async function listHarvestMatches(db: Db, prefix: string, limit: number): Promise<HarvestMatch[]> {
  if (prefix.length < MIN_TRACE_PREFIX_LENGTH) return [];
  const matches = await db
    .select({
      id: harvests.pickingId,
      traceCode: harvests.traceCode,
      date: harvests.date,
      marketableGrams: sumOrZero(harvests.marketableGrams),
      batchName: batches.name,
    })
    .from(harvests)
    .leftJoin(batches, eq(batches.id, harvests.batchId))
    .where(
      and(between(harvests.traceCode, prefix, prefix + PREFIX_UPPER_BOUND), isNotDeleted(harvests)),
    )
    .groupBy(harvests.traceCode, harvests.pickingId)
    .limit(limit);
  return matches.map((match) => ({ ...match, type: 'harvest' }));
}

/** Lists matching tunnels, batches and harvests, then plants and bags. */
export async function listSearchMatches(
  db: Db,
  searchText: string,
  options: SearchOptions,
): Promise<SearchMatch[]> {
  const words = splitSearchWords(searchText.slice(0, MAX_SEARCH_LENGTH));
  if (words.length === 0) return [];
  const plantsAndBags = await listPlantAndBagMatches(db, searchText, options);
  if (options.isPlantsOnly) return plantsAndBags;
  return [
    ...(await listTunnelMatches(db, words)),
    ...(await listBatchMatches(db, words, options.limit)),
    ...(await listHarvestMatches(db, toCompactCode(searchText), options.limit)),
    ...plantsAndBags,
  ];
}
