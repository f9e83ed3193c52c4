import { sql } from 'drizzle-orm';

import { harvests } from '../schema';
import { sumOrZero } from '../sql';

/**
 * The revenue of one harvest line, rounded half up to a cent, and 0 without a price. The constants
 * are literals, because a bound number is a real and would prevent integer division.
 */
export const lineRevenueCents = sql<number>`coalesce((${harvests.marketableGrams} * ${harvests.pricePerKgCents} + 500) / 1000, 0)`;

export const isAwaitingPrice = sql`(${harvests.pricePerKgCents} is null and ${harvests.marketableGrams} > 0)`;

/** Selects the `HarvestTotals` of a group of harvest lines. */
export const harvestTotalColumns = {
  marketableGrams: sumOrZero(harvests.marketableGrams),
  wasteGrams: sumOrZero(harvests.wasteGrams),
  unpricedGrams: sumOrZero(sql`${isAwaitingPrice} * ${harvests.marketableGrams}`),
  revenueCents: sumOrZero(lineRevenueCents),
};
