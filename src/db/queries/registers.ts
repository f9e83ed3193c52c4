import { and, between, count, eq, sql, type SQL } from 'drizzle-orm';

import { GRADES } from '@/domain/harvests';
import { sortByIds, type RegisterFilter } from '@/domain/registers';
import type { RegisterType } from '@/types/features/registers';

import { applications, harvests, irrigationLogs, products, stockLots } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { coversTunnel, toLocalDate } from './applicationCoverage';
import {
  isFertilizerApplication,
  isPesticideApplication,
  listApplicationLines,
  type ApplicationLine,
} from './applicationLines';
import { isAppliedBetween } from './applications';
import { listFertilizerLines, type FertilizerLine } from './fertilizerLines';
import { listHarvestLines, type HarvestRegisterLine } from './harvestLines';
import { buildHarvestCondition } from './harvests';
import { listStockLines, selectStockFigures, type StockLine } from './stockLines';

export interface RegisterLines {
  pesticide: ApplicationLine;
  fertilizer: FertilizerLine;
  harvest: HarvestRegisterLine;
  stock: StockLine;
}

interface RegisterSource<Line> {
  /** Returns a select of `id` and a chronological `sort_key` for each line. */
  selectKeys: (filter: RegisterFilter) => SQL;
  listLines: (db: Db, ids: readonly string[], filter: RegisterFilter) => Promise<Line[]>;
}

/** Also matches deleted applications, which stay in the registers. */
function isApplicationInFilter({ range, tunnelId }: RegisterFilter): SQL | undefined {
  return and(
    isAppliedBetween(range.startDate, range.endDate),
    tunnelId ? coversTunnel(applications, tunnelId) : undefined,
  );
}

/** The products of an irrigation log sort directly after that log. */
function selectApplicationKeys(filter: RegisterFilter, condition: SQL): SQL {
  const { id, appliedAt, irrigationLogId } = applications;
  const sortKey = sql`${toLocalDate(appliedAt)} || coalesce(${irrigationLogId}, '') || ${appliedAt}`;
  return sql`select ${id}, ${sortKey} as sort_key
    from ${applications} where ${isApplicationInFilter(filter)} and ${condition}`;
}

function selectFertilizerKeys(filter: RegisterFilter): SQL {
  const isIrrigationInFilter = and(
    isNotDeleted(irrigationLogs),
    between(irrigationLogs.date, filter.range.startDate, filter.range.endDate),
    filter.tunnelId ? eq(irrigationLogs.tunnelId, filter.tunnelId) : undefined,
  );
  return sql`${selectApplicationKeys(filter, isFertilizerApplication)} union all
    select ${irrigationLogs.id}, ${irrigationLogs.date} || ${irrigationLogs.id}
    from ${irrigationLogs} where ${isIrrigationInFilter}`;
}

function selectHarvestKeys({ range, tunnelId }: RegisterFilter): SQL {
  const gradeIndex = sql`(select key from json_each(${JSON.stringify(GRADES)})
    where value = ${harvests.grade})`;
  const sortKey = sql`${harvests.date} || ${harvests.pickingId} || ${gradeIndex}`;
  return sql`select ${harvests.id}, ${sortKey} as sort_key
    from ${harvests} where ${buildHarvestCondition({ range, tunnelId: tunnelId ?? undefined })}`;
}

/** With a tunnel, selects the lots applied there; otherwise those that held stock or moved. */
function selectStockKeys(filter: RegisterFilter): SQL {
  const { opening, received, applied, adjusted } = selectStockFigures(filter.range);
  const isListed = filter.tunnelId
    ? sql`${stockLots.id} in (select ${applications.lotId} from ${applications}
        where ${isNotDeleted(applications)} and ${isApplicationInFilter(filter)})`
    : sql`(${received} != 0 or ${opening} != 0 or ${applied} != 0 or ${adjusted} != 0)`;
  return sql`select ${stockLots.id}, ${stockLots.receivedOn} as sort_key
    from ${stockLots} join ${products} on ${products.id} = ${stockLots.productId}
    where ${isNotDeleted(stockLots)} and ${isNotDeleted(products)} and ${isListed}`;
}

const SOURCES: { [Type in RegisterType]: RegisterSource<RegisterLines[Type]> } = {
  pesticide: {
    selectKeys: (filter) => selectApplicationKeys(filter, isPesticideApplication),
    listLines: listApplicationLines,
  },
  fertilizer: { selectKeys: selectFertilizerKeys, listLines: listFertilizerLines },
  harvest: { selectKeys: selectHarvestKeys, listLines: listHarvestLines },
  stock: { selectKeys: selectStockKeys, listLines: listStockLines },
};

export async function countRegisterLines(
  db: Db,
  type: RegisterType,
  filter: RegisterFilter,
): Promise<number> {
  const [result] = await db
    .select({ lineCount: count() })
    .from(sql`(${SOURCES[type].selectKeys(filter)})`);
  return result?.lineCount ?? 0;
}

/** Lists the newest first. Without `limit`, it lists all. */
export async function listRegisterLineIds(
  db: Db,
  type: RegisterType,
  filter: RegisterFilter,
  limit?: number,
): Promise<string[]> {
  const query = db
    .select({ id: sql<string>`id` })
    .from(sql`(${SOURCES[type].selectKeys(filter)})`)
    .orderBy(sql`sort_key desc, id desc`);
  const keys = await (limit === undefined ? query : query.limit(limit));
  return keys.map(({ id }) => id);
}

/** Lists the lines `ids`, in that order. */
export async function listRegisterLines<Type extends RegisterType>(
  db: Db,
  type: Type,
  filter: RegisterFilter,
  ids: readonly string[],
): Promise<RegisterLines[Type][]> {
  return sortByIds(await SOURCES[type].listLines(db, ids, filter), ids);
}

export async function listLatestRegisterLines<Type extends RegisterType>(
  db: Db,
  type: Type,
  filter: RegisterFilter,
  limit: number,
): Promise<RegisterLines[Type][]> {
  return listRegisterLines(db, type, filter, await listRegisterLineIds(db, type, filter, limit));
}
