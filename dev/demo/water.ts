import { createIrrigationRound, type IrrigationInput } from '@/db/commands/irrigation';
import { saveRecipe } from '@/db/commands/recipes';
import { listProductStocks } from '@/db/queries/stock';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { ML_PER_LITRE } from '@/domain/units';

import type { DemoBatch, DemoFarm, DemoTunnelCode } from './farm';
import { PRODUCT_PLANS, type DemoProductKey } from './products';

interface RecipePlan {
  name: string;
  ecTarget: number;
  phTarget: number;
  ingredients: [key: DemoProductKey, gramsPer1000L: number][];
}

interface DemoRecipe extends RecipePlan {
  id: string;
}

// Every rate and target below is made up.
const GROWTH_RECIPE: RecipePlan = {
  name: 'Growth mix',
  ecTarget: 1.8,
  phTarget: 6,
  ingredients: [
    ['calciumNitrate', 700],
    ['solubleNpk', 800],
  ],
};
const FRUITING_RECIPE: RecipePlan = {
  name: 'Fruiting mix',
  ecTarget: 2.4,
  phTarget: 5.8,
  ingredients: [
    ['calciumNitrate', 900],
    ['solubleNpk', 1200],
    ['magnesiumSulphate', 350],
  ],
};

const HISTORY_DAYS = 12 * 7;
const FERTIGATION_INTERVAL_DAYS = 6;
const FRUITING_AGE_DAYS = 40;
const DRIPPER_ML_PER_MINUTE = 35;
const UNWATERED_TODAY: DemoTunnelCode[] = ['T3', 'T4'];

function seedRecipe(demo: DemoFarm, plan: RecipePlan): Promise<DemoRecipe> {
  const { ingredients, ...fields } = plan;
  return demo.writeOn(HISTORY_DAYS, async (transaction) => {
    const products = await listProductStocks(transaction.db);
    const items = ingredients.map(([key, gramsPer1000L]) => {
      const product = products.find(({ name }) => name === PRODUCT_PLANS[key].name);
      if (!product) throw new Error(`The demo farm has no product for key "${key}"`);
      return { productId: product.id, baseUnitsPer1000L: gramsPer1000L * BASE_UNITS_PER_UNIT.g };
    });
    return { ...plan, id: await saveRecipe(transaction, { ...fields, items }) };
  });
}

function isWatered(batch: DemoBatch, daysAgo: number): boolean {
  if (daysAgo === 0 && UNWATERED_TODAY.includes(batch.tunnelCode)) return false;
  return daysAgo <= batch.plantedDaysAgo && daysAgo > (batch.endedDaysAgo ?? -1);
}

/** A plant's daily volume grows with its age from 0.5 L to 1.7 L, and varies with the weather. */
function buildLog(
  demo: DemoFarm,
  batch: DemoBatch,
  daysAgo: number,
  recipe: DemoRecipe | null,
): IrrigationInput {
  const ageDays = batch.plantedDaysAgo - daysAgo;
  const mlPerBag = (Math.min(1700, 500 + ageDays * 16) * demo.pickInteger(85, 115)) / 100;
  const litres = Math.round((batch.bagCount * mlPerBag) / ML_PER_LITRE / 10) * 10;
  const pickReading = (target: number): number =>
    Math.round(target * 10 + demo.pickInteger(-2, 2)) / 10;
  return {
    tunnelId: batch.tunnelId,
    date: demo.getDate(daysAgo),
    volumeMl: litres * ML_PER_LITRE,
    minutes: Math.round(mlPerBag / DRIPPER_ML_PER_MINUTE),
    recipeId: recipe?.id ?? null,
    measuredEc: recipe && pickReading(recipe.ecTarget),
    measuredPh: recipe && pickReading(recipe.phTarget),
  };
}

export async function seedWater(demo: DemoFarm): Promise<void> {
  const growthRecipe = await seedRecipe(demo, GROWTH_RECIPE);
  const fruitingRecipe = await seedRecipe(demo, FRUITING_RECIPE);

  function selectRecipe(batch: DemoBatch, daysAgo: number): DemoRecipe | null {
    if (daysAgo % FERTIGATION_INTERVAL_DAYS !== 1) return null;
    return batch.plantedDaysAgo - daysAgo < FRUITING_AGE_DAYS ? growthRecipe : fruitingRecipe;
  }

  for (let daysAgo = HISTORY_DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    const logs = Object.values(demo.batches)
      .filter((batch) => isWatered(batch, daysAgo))
      .map((batch) => buildLog(demo, batch, daysAgo, selectRecipe(batch, daysAgo)));
    await demo.writeOn(daysAgo, (transaction) => createIrrigationRound(transaction, logs));
  }
}
