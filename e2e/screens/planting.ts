import { eq } from 'drizzle-orm';

import { batches, nurseryBeds, seasonPlans, seedlings, tunnels } from '@/db/schema';
import type { Db } from '@/db/types';

import { findId, type ScreenCase } from '../support/screenCase';

const createBatchParams = (name: string) => async (db: Db) => ({
  batchId: await findId(db, 'batch', eq(batches.name, name)),
});
const getTunnelParams = async (db: Db) => ({
  tunnelId: await findId(db, 'tunnel', eq(tunnels.code, 'T2')),
});
const getBedParams = async (db: Db) => ({
  bedId: await findId(db, 'nurseryBed', eq(nurseryBeds.name, 'Shade house')),
});
const getSowingParams = async (db: Db) => ({
  seedlingId: await findId(db, 'seedling', eq(seedlings.sownCount, 180)),
});
const getPlanParams = async (db: Db) => ({
  planId: await findId(db, 'seasonPlan', eq(seasonPlans.targetBags, 450)),
});

const createSectionCase = (section: 'batches' | 'nursery'): Omit<ScreenCase, 'name'> => ({
  route: 'Tabs',
  params: { screen: 'Farm' },
  prepare: (phone, t) => phone.tapButton(t(`farm.sections.${section}`), 'radio'),
});

export const plantingScreens: ScreenCase[] = [
  { name: 'batches', ...createSectionCase('batches') },
  { name: 'batches-empty', farm: 'empty', ...createSectionCase('batches') },
  { name: 'nursery', ...createSectionCase('nursery') },
  { name: 'nursery-empty', farm: 'empty', ...createSectionCase('nursery') },
  { name: 'batch-active', route: 'Batch', params: createBatchParams('Yellow pepper') },
  { name: 'batch-planning', route: 'Batch', params: createBatchParams('Scotch bonnet') },
  { name: 'batch-completed', route: 'Batch', params: createBatchParams('Tomato, first crop') },
  {
    name: 'batch-end-crop',
    route: 'Batch',
    params: createBatchParams('Red pepper'),
    prepare: (phone, t) => phone.tapButton(t('batches.endCrop.action')),
  },
  { name: 'batch-plants', route: 'BatchPlants', params: createBatchParams('Yellow pepper') },
  { name: 'batch-form', route: 'BatchForm', params: createBatchParams('Yellow pepper') },
  { name: 'assign-bags', route: 'AssignBags', params: getTunnelParams },
  {
    name: 'unplaced-plants-form',
    route: 'UnplacedPlantsForm',
    params: createBatchParams('Scotch bonnet'),
  },
  { name: 'place-plants', route: 'PlacePlants', params: createBatchParams('Lettuce trial') },
  { name: 'bed', route: 'NurseryBed', params: getBedParams },
  { name: 'bed-form', route: 'NurseryBedForm', params: getBedParams },
  { name: 'sowing', route: 'Sowing', params: getSowingParams },
  {
    name: 'sowing-loss',
    route: 'Sowing',
    params: getSowingParams,
    prepare: (phone, t) => phone.tapButton(t('nursery.loss.action')),
  },
  { name: 'sowing-form', route: 'SowingForm', params: getSowingParams },
  { name: 'transplant', route: 'Transplant', params: getSowingParams },
  { name: 'seasons', route: 'Seasons' },
  { name: 'season-plan', route: 'SeasonPlan', params: getPlanParams },
  { name: 'season-plan-form', route: 'SeasonPlanForm', params: getPlanParams },
  {
    name: 'assign-bags-range',
    route: 'AssignBags',
    params: getTunnelParams,
    async prepare(phone, t) {
      await phone.tapButton(t('batches.selection.scopes.range'), 'radio');
      await phone.tapButton('R7', 'checkbox');
      await phone.fillField(t('batches.selection.lastBag'), '40');
    },
  },
  { name: 'seasons-empty', farm: 'empty', route: 'Seasons' },
];
