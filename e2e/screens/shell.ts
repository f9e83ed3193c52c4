import { eq } from 'drizzle-orm';

import { crops } from '@/db/schema';
import type { Db } from '@/db/types';
import type { Translate } from '@/i18n';

import type { Phone } from '../support/phone';
import { findId, type ScreenCase } from '../support/screenCase';

const getCropParams = async (db: Db) => ({
  cropId: await findId(db, 'crop', eq(crops.name, 'Bell pepper')),
});

/** Relaunches the app into onboarding. The launch after that opens Today again. */
async function startOnboarding(phone: Phone) {
  const storeFlag = (needsOnboarding: boolean) =>
    phone.page.evaluate(
      (changes) => {
        const session = JSON.parse(localStorage.getItem('session')!);
        localStorage.setItem('session', JSON.stringify({ ...session, ...changes }));
      },
      { needsOnboarding },
    );
  await storeFlag(true);
  await phone.launchApp();
  await storeFlag(false);
}

async function openOnboardingStep(phone: Phone, t: Translate, targetNumber: number) {
  await startOnboarding(phone);
  for (let stepNumber = 2; stepNumber <= targetNumber; stepNumber += 1) {
    await phone.tapButton(t('common.skip'));
    await phone.getText(t('onboarding.progress', { stepNumber, stepCount: 4 })).waitFor();
  }
}

const onboardingScreens = ['language', 'farm', 'tunnel', 'crop'].map(
  (topic, index): ScreenCase => ({
    name: `onboarding-${topic}`,
    farm: 'empty',
    route: 'Tabs',
    prepare: (phone, t) => openOnboardingStep(phone, t, index + 1),
  }),
);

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
  {
    name: 'more',
    route: 'Tabs',
    params: { screen: 'More' },
    prepare: (phone) => phone.getText(/Rs/).waitFor(),
  },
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
  ...onboardingScreens,
  {
    name: 'today-nothing-due',
    farm: 'empty',
    route: 'Tabs',
    async prepare(phone, t) {
      await openOnboardingStep(phone, t, 3);
      await phone.fillField(t('onboarding.tunnel.name'), 'T1');
      await phone.tapButton(t('common.continue'));
      await phone.tapButton(t('onboarding.finish'));
      await phone.getText(t('today.noTasks.title')).waitFor();
    },
  },
];
