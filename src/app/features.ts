import type { Feature } from '@/components/extensions';
import { accountFeature } from '@/features/account';
import { analyticsFeature } from '@/features/analytics';
import { applicationsFeature } from '@/features/applications';
import { auditsFeature } from '@/features/audits';
import { batchesFeature } from '@/features/batches';
import { calendarFeature } from '@/features/calendar';
import { cropsFeature } from '@/features/crops';
import { dataExportFeature } from '@/features/dataExport';
import { expensesFeature } from '@/features/expenses';
import { farmFeature } from '@/features/farm';
import { financeFeature } from '@/features/finance';
import { harvestsFeature } from '@/features/harvests';
import { healthIssuesFeature } from '@/features/healthIssues';
import { inventoryFeature } from '@/features/inventory';
import { labelsFeature } from '@/features/labels';
import { laborFeature } from '@/features/labor';
import { moreFeature } from '@/features/more';
import { nurseryFeature } from '@/features/nursery';
import { plantsFeature } from '@/features/plants';
import { registersFeature } from '@/features/registers';
import { remindersFeature } from '@/features/reminders';
import { safetyFeature } from '@/features/safety';
import { salesFeature } from '@/features/sales';
import { searchFeature } from '@/features/search';
import { seasonsFeature } from '@/features/seasons';
import { settingsFeature } from '@/features/settings';
import { syncReviewFeature } from '@/features/syncReview';
import { tasksFeature } from '@/features/tasks';
import { todayFeature } from '@/features/today';
import { traceabilityFeature } from '@/features/traceability';
import { waterFeature } from '@/features/water';
import { workerModeFeature } from '@/features/workerMode';

export const FEATURES: readonly Feature[] = [
  accountFeature,
  analyticsFeature,
  applicationsFeature,
  auditsFeature,
  batchesFeature,
  calendarFeature,
  cropsFeature,
  dataExportFeature,
  expensesFeature,
  farmFeature,
  financeFeature,
  harvestsFeature,
  healthIssuesFeature,
  inventoryFeature,
  labelsFeature,
  laborFeature,
  moreFeature,
  nurseryFeature,
  plantsFeature,
  registersFeature,
  remindersFeature,
  safetyFeature,
  salesFeature,
  searchFeature,
  seasonsFeature,
  settingsFeature,
  syncReviewFeature,
  tasksFeature,
  todayFeature,
  traceabilityFeature,
  waterFeature,
  workerModeFeature,
];
