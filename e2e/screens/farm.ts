import { eq } from 'drizzle-orm';

import { getRecord } from '@/db/queries/records';
import { bags } from '@/db/schema';
import type { Db } from '@/db/types';

import { findId, type ScreenCase } from '../support/screenCase';

const getBag = async (db: Db, code = 'T1-R3-B01') =>
  getRecord(db, 'bag', await findId(db, 'bag', eq(bags.code, code)));

const getTunnelParams = async (db: Db) => ({ tunnelId: (await getBag(db)).tunnelId });

async function getRowParams(db: Db, bagCode?: string) {
  const { tunnelId, rowId } = await getBag(db, bagCode);
  return { tunnelId, rowId };
}

function buildSearchCase(name: string, searchText: string): ScreenCase {
  return {
    name,
    route: 'Search',
    prepare: (phone, t) => phone.fillField(t('common.search'), searchText),
  };
}

export const farmScreens: ScreenCase[] = [
  { name: 'tunnels', route: 'Tabs', params: { screen: 'Farm' } },
  { name: 'tunnels-empty', farm: 'empty', route: 'Tabs', params: { screen: 'Farm' } },
  { name: 'tunnel', route: 'Tunnel', params: getTunnelParams },
  {
    name: 'row-actions',
    route: 'Tunnel',
    params: (db) => getRowParams(db, 'T2-R1-B01'),
    prepare: (phone, t) => phone.tapButton(t('farm.rows.actions', { index: 1 })),
  },
  { name: 'tunnel-form-new', farm: 'empty', route: 'TunnelForm' },
  { name: 'tunnel-form', route: 'TunnelForm', params: getTunnelParams },
  { name: 'add-rows', route: 'AddRows', params: getTunnelParams },
  { name: 'row-form', route: 'RowForm', params: getRowParams },
  {
    name: 'bag-form',
    route: 'BagForm',
    params: async (db) => ({ bagIds: [(await getBag(db)).id] }),
  },
  { name: 'grid-row', route: 'BagGrid', params: getRowParams },
  {
    name: 'grid-bag',
    route: 'BagGrid',
    async params(db) {
      const { id, tunnelId } = await getBag(db, 'T3-R7-B42');
      return { tunnelId, bagId: id };
    },
  },
  {
    name: 'grid-health',
    route: 'BagGrid',
    params: getTunnelParams,
    prepare: (phone, t) => phone.tapButton(t('farm.grid.fields.health'), 'radio'),
  },
  {
    name: 'grid-batch',
    route: 'BagGrid',
    params: (db) => getRowParams(db, 'T2-R7-B01'),
    prepare: (phone, t) => phone.tapButton(t('farm.grid.fields.batchId'), 'radio'),
  },
  {
    name: 'grid-select',
    route: 'BagGrid',
    params: getTunnelParams,
    prepare: (phone, t) => phone.tapButton(t('farm.select.title')),
  },
  {
    name: 'grid-actions',
    route: 'BagGrid',
    params: getRowParams,
    prepare: (phone, t) => phone.tapButton(t('common.moreActions')),
  },
  { name: 'search', route: 'Search' },
  buildSearchCase('search-code', 't3 r4 b17'),
  buildSearchCase('search-name', 'er'),
  buildSearchCase('search-no-match', 'okra'),
  {
    name: 'add-bags',
    route: 'AddBags',
    params: getRowParams,
    prepare: (phone, t) => phone.fillField(t('farm.bags.count'), '5'),
  },
  { name: 'today-set-up', farm: 'empty', route: 'Tabs' },
];
