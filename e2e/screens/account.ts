import { eq } from 'drizzle-orm';

import { recordVersions } from '@/db/schema';
import type { Db } from '@/db/types';
import type { RecordType } from '@/types/records';

import type { Phone } from '../support/phone';
import { findId, type ScreenCase } from '../support/screenCase';
import { typePin } from '../support/workerPin';

const getConflictParams = (type: RecordType) => async (db: Db) => ({
  versionId: await findId(db, 'recordVersion', eq(recordVersions.recordType, type)),
});

function refuseRequests({ page }: Phone, pattern: RegExp, status: number, code: string) {
  return page.route(pattern, (route) => route.fulfill({ status, json: { code } }));
}

/** These run in order: the first starts worker mode, and the last ends it. */
const workerModeScreens: ScreenCase[] = [
  {
    name: 'owner-pin',
    route: 'ChoosePin',
    async prepare(phone, t) {
      await typePin(phone, t('workerMode.choose.title'));
      await typePin(phone, t('workerMode.repeat.title'));
      await phone.getButton(t('workerMode.ownerTab'), 'tab').waitFor();
      await phone.openScreen('Tabs', { screen: 'Owner' });
      await phone.getText(t('workerMode.started')).waitFor({ state: 'hidden' });
    },
  },
  { name: 'reset-pin', route: 'ResetPin' },
  {
    name: 'worker-mode',
    route: 'Tabs',
    params: { screen: 'Owner' },
    async prepare(phone, t) {
      await typePin(phone, t('workerMode.leave.title'));
      await phone.getButton(t('more.title'), 'tab').waitFor();
      await phone.openScreen('WorkerMode');
      await phone.getText(t('workerMode.ended')).waitFor({ state: 'hidden' });
    },
  },
];

const mergedFarmScreens: ScreenCase[] = [
  { name: 'today-review', route: 'Tabs' },
  {
    name: 'phi-violation',
    route: 'Tabs',
    prepare: (phone, t) => phone.tapButton(t('safety.violation.title')),
  },
  { name: 'sync-status', route: 'SyncStatus' },
  { name: 'review', route: 'Review' },
  {
    name: 'review-conflicts',
    route: 'Review',
    prepare: (phone, t) => phone.getButton(t('common.seeAll')).scrollIntoViewIfNeeded(),
  },
  { name: 'conflicts', route: 'Conflicts', params: { recordType: 'plant' } },
  { name: 'conflict-plant', route: 'Conflict', params: getConflictParams('plant') },
  { name: 'conflict-application', route: 'Conflict', params: getConflictParams('application') },
  { name: 'sign-in-again', route: 'SignInAgain' },
  { name: 'change-password', route: 'ChangePassword' },
  { name: 'delete-account', route: 'DeleteAccount' },
  { name: 'choose-pin', route: 'ChoosePin' },
  ...workerModeScreens,
];

export const accountScreens: ScreenCase[] = [
  ...mergedFarmScreens.map((screenCase): ScreenCase => ({ ...screenCase, farm: 'merged' })),
  {
    name: 'forgot-password',
    farm: 'signedOut',
    route: 'SignIn',
    prepare: (phone, t) => phone.tapButton(t('auth.forgot.link')),
  },
  {
    name: 'reset-password',
    farm: 'signedOut',
    route: 'SignIn',
    async prepare(phone, t) {
      await phone.fillField(t('auth.email'), 'grower@example.com');
      await phone.tapButton(t('auth.forgot.link'));
      await phone.tapButton(t('auth.forgot.send'));
      await phone.getText(t('auth.reset.title')).waitFor();
    },
  },
  { name: 'review-empty', farm: 'empty', route: 'Review' },
  { name: 'history-empty', farm: 'empty', route: 'ReviewHistory' },
  {
    name: 'sync-errors',
    farm: 'empty',
    route: 'CropCatalog',
    async prepare(phone, t) {
      await refuseRequests(phone, /sync\/push/, 400, 'invalid_record');
      await phone.page.clock.setSystemTime(Date.now() + 3_600_000);
      await phone.tapButton(t('crops.starters.tomato'), 'radio');
      await phone.getText(t('syncReview.clock.title')).waitFor();
      await phone.openScreen('SyncStatus');
      await phone.getText(t('syncReview.reasons.invalid_record')).waitFor();
    },
  },
  {
    name: 'today-sync-stopped',
    farm: 'empty',
    route: 'Tabs',
    async prepare(phone, t) {
      await refuseRequests(phone, /sync\/pull|auth\/refresh/, 401, 'unauthorized');
      await phone.launchApp();
      await phone.getText(t('syncReview.session.title')).waitFor();
    },
  },
];
