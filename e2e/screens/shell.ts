import { eq } from 'drizzle-orm';

import { crops } from '@/db/schema';
import type { Db } from '@/db/types';

import { findId, type ScreenCase } from '../support/screenCase';

const getCropParams = async (db: Db) => ({
  cropId: await findId(db, 'crop', eq(crops.name, 'Bell pepper')),
});

export const shellScreens: ScreenCase[] = [
  { name: 'sign-in', farm: 'signedOut', route: 'SignIn' },
  {
    name: 'register-errors',
    farm: 'signedOut',
    route: 'SignIn',
    async prepare(phone, t) {
      await phone.tapButton(t('auth.createAccount'));
      await phone.tapButton(t('auth.register'));
    },
  },
  { name: 'more', route: 'Tabs', params: { screen: 'More' } },
  {
    name: 'quick-log',
    route: 'Tabs',
    prepare: (phone, t) => phone.tapButton(t('common.quickLog')),
  },
  { name: 'settings', route: 'Settings' },
  {
    name: 'sign-out',
    route: 'Settings',
    prepare: (phone, t) => phone.tapButton(t('settings.signOut.action')),
  },
  { name: 'farm-form', route: 'FarmForm' },
  { name: 'crops', route: 'Crops' },
  { name: 'crop', route: 'Crop', params: getCropParams },
  { name: 'crop-form', route: 'CropForm', params: getCropParams },
  { name: 'crop-catalog', route: 'CropCatalog' },
  { name: 'crops-empty', farm: 'empty', route: 'Crops' },
  { name: 'today-set-up', farm: 'empty', route: 'Tabs' },
];
