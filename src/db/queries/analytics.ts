import { selectTunnelPortions } from '@/domain/allocation';
import { listMonths } from '@/domain/calendarMonths';
import { groupBy, sumBy } from '@/domain/collections';
import { toCalendarMonth, type CalendarMonth, type DateRange } from '@/domain/dates';
import { GRADES, type HarvestTotals } from '@/domain/harvests';
import { calculateCostPerKg } from '@/domain/profit';

import type { Db } from '../types';
import { listBatchProfits, type BatchProfit } from './batchProfits';
import type { CategorySpending } from './costs';
import type { GradeYield } from './harvests';
import {
  listCostGroups,
  listHarvestGroups,
  type CostGroup,
  type HarvestGroup,
} from './periodTotals';
import { listProductUse, type ProductUse } from './productUse';
import { listOccupancies, listTunnelShares } from './tunnelShares';

export interface AnalyticsFilter {
  range: DateRange;
  /** Null means all tunnels. */
  tunnelId: string | null;
}

export interface MonthTotals {
  month: CalendarMonth;
  revenueCents: number;
  spendingCents: number;
}

export interface CropYield {
  cropName: string | null;
  illustration: string | null;
  marketableGrams: number;
}

export interface Analytics extends HarvestTotals {
  spendingCents: number;
  profitCents: number;
  costPerKgCents: number | null;
  /** Tunnel costs of days on which the tunnel held no batch. */
  notAllocatedCents: number;
  /** Costs that are linked to nothing. */
  overheadCents: number;
  /** From the first month with a record through the end of the range. */
  months: MonthTotals[];
  /** The batches with a harvest or a cost in the range. Their figures cover the whole batch. */
  batches: BatchProfit[];
  crops: CropYield[];
  categories: CategorySpending[];
  grades: GradeYield[];
  products: ProductUse[];
}

function sumHarvests(groups: readonly HarvestGroup[]): HarvestTotals {
  return {
    marketableGrams: sumBy(groups, (group) => group.marketableGrams),
    wasteGrams: sumBy(groups, (group) => group.wasteGrams),
    unpricedGrams: sumBy(groups, (group) => group.unpricedGrams),
    revenueCents: sumBy(groups, (group) => group.revenueCents),
  };
}

function sumCosts(groups: readonly CostGroup[]): number {
  return sumBy(groups, (group) => group.amount);
}

function sumByMonth(
  harvestGroups: HarvestGroup[],
  costGroups: CostGroup[],
  range: DateRange,
): MonthTotals[] {
  const harvestsByMonth = groupBy(harvestGroups, (group) => group.month);
  const costsByMonth = groupBy(costGroups, (group) => group.month);
  const [firstMonth] = [...harvestsByMonth.keys(), ...costsByMonth.keys()].sort();
  if (firstMonth === undefined) return [];
  return listMonths(firstMonth, toCalendarMonth(range.endDate)).map((month) => ({
    month,
    revenueCents: sumHarvests(harvestsByMonth.get(month) ?? []).revenueCents,
    spendingCents: sumCosts(costsByMonth.get(month) ?? []),
  }));
}

function sumByCrop(harvestGroups: HarvestGroup[], profits: BatchProfit[]): CropYield[] {
  const batchesById = new Map(profits.map(({ batchId, batch }) => [batchId, batch]));
  const harvestsByCrop = groupBy(harvestGroups, ({ batchId }) => batchesById.get(batchId)?.cropId);
  return [...harvestsByCrop.values()]
    .map((groups) => {
      const { cropName = null, illustration = null } = batchesById.get(groups[0].batchId) ?? {};
      return { cropName, illustration, marketableGrams: sumHarvests(groups).marketableGrams };
    })
    .sort((a, b) => b.marketableGrams - a.marketableGrams);
}

function sumByCategory(costGroups: CostGroup[]): CategorySpending[] {
  return [...groupBy(costGroups, (group) => group.category)]
    .map(([category, groups]) => ({ category, amountCents: sumCosts(groups) }))
    .sort((a, b) => b.amountCents - a.amountCents);
}

function sumByGrade(harvestGroups: HarvestGroup[]): GradeYield[] {
  return GRADES.map((grade) => ({
    grade,
    marketableGrams: sumBy(harvestGroups, (group) =>
      group.grade === grade ? group.marketableGrams : 0,
    ),
  })).filter(({ marketableGrams }) => marketableGrams > 0);
}

export async function getAnalytics(db: Db, filter: AnalyticsFilter): Promise<Analytics> {
  const { range, tunnelId } = filter;
  const occupancies = await listOccupancies(db);
  const harvestGroups = await listHarvestGroups(db, range, tunnelId);
  const costGroups = selectTunnelPortions(await listCostGroups(db, range), tunnelId, occupancies);
  const tunnelIds = tunnelId === null ? undefined : [tunnelId];
  const shares = await listTunnelShares(db, { range, tunnelIds }, occupancies);
  const batchIds = [...harvestGroups, ...costGroups, ...shares].flatMap(
    ({ batchId }) => batchId ?? [],
  );
  const batches = await listBatchProfits(db, [...new Set(batchIds)], occupancies);

  const harvestTotals = sumHarvests(harvestGroups);
  const spendingCents = sumCosts(costGroups);
  return {
    ...harvestTotals,
    spendingCents,
    profitCents: harvestTotals.revenueCents - spendingCents,
    costPerKgCents: calculateCostPerKg(spendingCents, harvestTotals.marketableGrams),
    notAllocatedCents: sumBy(shares, (share) => (share.batchId === null ? share.shareCents : 0)),
    overheadCents: sumCosts(
      costGroups.filter((group) => group.batchId === null && group.tunnelId === null),
    ),
    months: sumByMonth(harvestGroups, costGroups, range),
    batches: batches.sort((a, b) => b.profitCents - a.profitCents),
    crops: sumByCrop(harvestGroups, batches),
    categories: sumByCategory(costGroups),
    grades: sumByGrade(harvestGroups),
    products: await listProductUse(db, filter, occupancies),
  };
}
