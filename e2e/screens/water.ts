import { eq, isNotNull } from 'drizzle-orm';

import { fertigationRecipes, irrigationLogs, tunnels } from '@/db/schema';
import type { Db } from '@/db/types';

import { findId, type ScreenCase } from '../support/screenCase';

const getTunnelParams = async (db: Db) => ({
  tunnelId: await findId(db, 'tunnel', eq(tunnels.code, 'T4')),
});
const getLogParams = async (db: Db) => ({
  irrigationLogId: await findId(db, 'irrigationLog', isNotNull(irrigationLogs.recipeId)),
});
const getRecipeParams = async (db: Db) => ({
  recipeId: await findId(db, 'fertigationRecipe', eq(fertigationRecipes.name, 'Fruiting mix')),
});

export const waterScreens: ScreenCase[] = [
  { name: 'water', route: 'Water' },
  {
    name: 'water-weeks',
    route: 'Water',
    async prepare(phone, t) {
      await phone.getText(t('water.byWeek')).evaluate((title) => title.scrollIntoView());
    },
  },
  { name: 'irrigation-logs', route: 'IrrigationLogs' },
  { name: 'irrigation-form', route: 'IrrigationForm', params: getTunnelParams },
  { name: 'irrigation-edit', route: 'IrrigationForm', params: getLogParams },
  {
    name: 'irrigation-shortage',
    route: 'IrrigationForm',
    params: getTunnelParams,
    async prepare(phone, t) {
      await phone.fillField(t('water.volume'), '150000');
      await phone.tapButton(t('common.save'));
      await phone.getText(t('inventory.shortage.title')).waitFor();
    },
  },
  { name: 'daily-round', route: 'IrrigationRound' },
  { name: 'recipes', route: 'Recipes' },
  { name: 'recipe', route: 'Recipe', params: getRecipeParams },
  { name: 'recipe-form', route: 'RecipeForm', params: getRecipeParams },
  { name: 'water-empty', farm: 'empty', route: 'Water' },
  { name: 'daily-round-empty', farm: 'empty', route: 'IrrigationRound' },
  { name: 'recipes-empty', farm: 'empty', route: 'Recipes' },
  {
    name: 'recipe-errors',
    farm: 'empty',
    route: 'RecipeForm',
    prepare: (phone, t) => phone.tapButton(t('common.save')),
  },
];
