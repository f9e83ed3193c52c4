import { RuleError } from '@/domain/ruleError';
import { requiresIntervals } from '@/domain/safety';
import type { RecipeItems } from '@/types/records';

import { listIngredientProducts } from '../queries/recipes';
import type { Db, RecordFields, Transaction } from '../types';
import { assertAmounts } from './amounts';

export async function assertIngredientsExist(db: Db, items: RecipeItems): Promise<void> {
  const products = (await listIngredientProducts(db, items)).filter(({ deleted }) => !deleted);
  if (products.length < items.length) throw new RuleError('water.errors.ingredientMissing');
}

/** A recipe carries no REI or PHI, so `items` must hold no product that requires them. */
export async function assertNoIntervalsRequired(db: Db, items: RecipeItems): Promise<void> {
  const products = await listIngredientProducts(db, items);
  const restrictedProduct = products.find((product) => requiresIntervals(product.type));
  if (restrictedProduct) {
    throw new RuleError('water.errors.ingredientNeedsIntervals', { name: restrictedProduct.name });
  }
}

export async function saveRecipe(
  transaction: Transaction,
  fields: RecordFields<'fertigationRecipe'>,
  recipeId?: string,
): Promise<string> {
  const { items } = fields;
  if (items.length === 0) throw new RuleError('water.errors.noIngredients');
  if (new Set(items.map((item) => item.productId)).size < items.length) {
    throw new RuleError('water.errors.duplicateIngredient');
  }
  assertAmounts(...items.map((item) => item.baseUnitsPer1000L));
  await assertIngredientsExist(transaction.db, items);
  await assertNoIntervalsRequired(transaction.db, items);
  return transaction.save('fertigationRecipe', recipeId, fields);
}

export function deleteRecipe(transaction: Transaction, recipeId: string): Promise<void> {
  return transaction.delete('fertigationRecipe', [recipeId]);
}
