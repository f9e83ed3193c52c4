import { eq, type SQL } from 'drizzle-orm';

import { getRecord } from '@/db/queries/records';
import { healthIssues, plants, tunnels } from '@/db/schema';
import type { Db } from '@/db/types';
import type { Translate } from '@/i18n';

import { scanCode, setCameraPermission } from '../support/camera';
import type { Phone } from '../support/phone';
import { findId, type ScreenCase } from '../support/screenCase';

const createPlantParams = (condition: SQL) => async (db: Db) => ({
  plantId: await findId(db, 'plant', condition),
});
const createTunnelParams = (code: string) => async (db: Db) => ({
  tunnelId: await findId(db, 'tunnel', eq(tunnels.code, code)),
});
const getPlantParams = createPlantParams(eq(plants.code, 'T1-R4-B03-1'));

async function getReportParams(db: Db) {
  const issueId = await findId(db, 'healthIssue', eq(healthIssues.name, 'Downy mildew'));
  return { reportId: (await getRecord(db, 'healthIssue', issueId)).reportId };
}

/** Allows the camera for the open screen only, so that the next case is asked again. */
async function allowCameraOnce(phone: Phone, t: Translate) {
  await phone.tapButton(t('photos.permission.allow'));
  await phone.getButton(t('photos.torchOn')).waitFor();
  await setCameraPermission(phone, 'undetermined');
}

const plantCase = { route: 'Plant', params: getPlantParams } as const;

export const plantsScreens: ScreenCase[] = [
  { ...plantCase, name: 'plant' },
  {
    ...plantCase,
    name: 'plant-actions',
    prepare: (phone, t) => phone.getButton(t('plants.menu.delete')).scrollIntoViewIfNeeded(),
  },
  {
    ...plantCase,
    name: 'plant-health',
    prepare: (phone, t) => phone.tapButton(t('plants.buttons.health')),
  },
  {
    ...plantCase,
    name: 'plant-move-back',
    async prepare(phone, t) {
      await phone.tapButton(t('plants.menu.moveBack', { stage: t('common.stages.vegetative') }));
      await phone.getText(t('plants.revert.message')).waitFor();
    },
  },
  {
    ...plantCase,
    name: 'planting-date-form',
    prepare: (phone, t) => phone.tapButton(t('plants.plantingDate.action')),
  },
  {
    ...plantCase,
    name: 'plant-qr-code',
    prepare: (phone, t) => phone.tapButton(t('plants.label.title')),
  },
  {
    ...plantCase,
    name: 'photo-viewer',
    prepare: (phone, t) => phone.tapButton(t('photos.position', { number: 1, total: 2 })),
  },
  {
    name: 'plant-sprayed',
    route: 'Plant',
    params: createPlantParams(eq(plants.code, 'T3-R1-B01-2')),
  },
  { name: 'plant-dead', route: 'Plant', params: createPlantParams(eq(plants.health, 'dead')) },
  {
    name: 'plant-read-only',
    route: 'Plant',
    params: createPlantParams(eq(plants.stage, 'completed')),
  },
  { name: 'plant-growth', route: 'PlantGrowth', params: getPlantParams },
  { name: 'plant-timeline', route: 'PlantTimeline', params: getPlantParams },
  { name: 'plant-photo', route: 'PlantPhoto' },
  { name: 'measurement-form', route: 'MeasurementForm', params: getPlantParams },
  { name: 'issues', route: 'HealthIssues' },
  { name: 'issue', route: 'HealthIssue', params: getReportParams },
  {
    name: 'issue-form',
    route: 'HealthIssueForm',
    params: async (db: Db) => ({ plantIds: [(await getPlantParams(db)).plantId] }),
  },
  { name: 'labels', route: 'Labels', params: createTunnelParams('T1') },
  { name: 'labels-in-parts', route: 'Labels', params: createTunnelParams('T3') },
  { name: 'scan-permission', route: 'Scan' },
  {
    name: 'scan-foreign-code',
    route: 'Scan',
    async prepare(phone, t) {
      await allowCameraOnce(phone, t);
      await scanCode(phone, 'https://example.com');
    },
  },
  { name: 'issues-empty', farm: 'empty', route: 'HealthIssues' },
  { name: 'plant-photo-empty', farm: 'empty', route: 'PlantPhoto' },
];
