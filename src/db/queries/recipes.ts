import { and, eq, sql } from 'drizzle-orm';

import { deriveRecipeItems } from '@/domain/water';
import type { RecipeItems } from '@/types/records';

import {
  applications,
  fertigationRecipes,
  type Application,
  type FertigationRecipe,
  type IrrigationLog,
  type Product,
} from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { findRecord, listRecordsByIds } from './records';

export interface RecipeDetail {
  recipe: FertigationRecipe;
  /** Includes deleted products. */
  products: Product[];
}

export function listRecipes(db: Db): Promise<FertigationRecipe[]> {
  return db
    .select()
    .from(fertigationRecipes)
    .where(isNotDeleted(fertigationRecipes))
    .orderBy(sql`${fertigationRecipes.name} collate nocase`);
}

export function listIngredientProducts(db: Db, items: RecipeItems): Promise<Product[]> {
  const productIds = items.map((item) => item.productId);
  return listRecordsByIds(db, 'product', productIds);
}

export async function findRecipeDetail(db: Db, recipeId?: string): Promise<RecipeDetail | null> {
  const recipe = await findRecord(db, 'fertigationRecipe', recipeId);
  return recipe && { recipe, products: await listIngredientProducts(db, recipe.items) };
}

export function listLinkedApplications(db: Db, irrigationLogId: string): Promise<Application[]> {
  return db
    .select()
    .from(applications)
    .where(and(eq(applications.irrigationLogId, irrigationLogId), isNotDeleted(applications)))
    .orderBy(applications.appliedAt, applications.id);
}

/** While `savedLog` keeps its recipe, it keeps its saved rates, even if the recipe was edited. */
export async function listLogIngredients(
  db: Db,
  recipeId: string | null | undefined,
  savedLog: Pick<IrrigationLog, 'id' | 'recipeId'> | null,
): Promise<RecipeItems> {
  if (!recipeId) return [];
  if (savedLog?.recipeId === recipeId) {
    const savedItems = deriveRecipeItems(await listLinkedApplications(db, savedLog.id));
    if (savedItems.length > 0) return savedItems;
  }
  return (await findRecord(db, 'fertigationRecipe', recipeId))?.items ?? [];
}
