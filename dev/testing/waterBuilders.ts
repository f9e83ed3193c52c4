import { saveRecipe } from '@/db/commands/recipes';
import type { Transaction } from '@/db/types';

import { buildStock, type BuiltStock, type StockOptions } from './inputBuilders';

export interface BuiltRecipe extends BuiltStock {
  recipeId: string;
}

/** By default, "Growth mix": 2 kg of "Calcium nitrate" per 1,000 L, with 10 kg in stock. */
export async function buildRecipe(
  transaction: Transaction,
  { recipeName = 'Growth mix', ...stockOptions }: StockOptions & { recipeName?: string } = {},
): Promise<BuiltRecipe> {
  const stock = await buildStock(transaction, {
    name: 'Calcium nitrate',
    type: 'fertilizer',
    unit: 'kg',
    receivedBaseUnits: 10_000_000,
    ...stockOptions,
  });
  const recipeId = await saveRecipe(transaction, {
    name: recipeName,
    items: [{ productId: stock.productId, baseUnitsPer1000L: 2_000_000 }],
  });
  return { ...stock, recipeId };
}
