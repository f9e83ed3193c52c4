import type { CostLinks } from '@/domain/allocation';
import type { CalendarMonth, DateRange } from '@/domain/dates';
import type { HarvestTotals } from '@/domain/harvests';
import type { ExpenseCategory, Grade } from '@/types/records';

import { harvests } from '../schema';
import { sumOrZero } from '../sql';
import type { Db } from '../types';
import { costs, extractMonth, getSpendingCents, matchesCostFilter } from './costs';
import { buildHarvestCondition, getHarvestTotals } from './harvests';
import { harvestTotalColumns } from './revenue';

export interface HarvestGroup extends HarvestTotals {
  month: CalendarMonth;
  batchId: string;
  grade: Grade;
}

export interface CostGroup extends CostLinks {
  month: CalendarMonth;
  category: ExpenseCategory;
  /** In cents. */
  amount: number;
}

export function listHarvestGroups(
  db: Db,
  range: DateRange,
  tunnelId: string | null,
): Promise<HarvestGroup[]> {
  return db
    .select({
      month: extractMonth(harvests.date),
      batchId: harvests.batchId,
      grade: harvests.grade,
      ...harvestTotalColumns,
    })
    .from(harvests)
    .where(buildHarvestCondition({ range, tunnelId: tunnelId ?? undefined }))
    .groupBy(({ month, batchId, grade }) => [month, batchId, grade]);
}

export function listCostGroups(db: Db, range: DateRange): Promise<CostGroup[]> {
  return db
    .select({
      month: extractMonth(costs.date),
      category: costs.category,
      batchId: costs.batchId,
      tunnelId: costs.tunnelId,
      amount: sumOrZero(costs.amountCents),
    })
    .from(costs)
    .where(matchesCostFilter({ range }))
    .groupBy(({ month, category, batchId, tunnelId }) => [month, category, batchId, tunnelId]);
}

export async function getProfitCents(db: Db, range: DateRange): Promise<number> {
  const { revenueCents } = await getHarvestTotals(db, { range });
  return revenueCents - (await getSpendingCents(db, { range }));
}
