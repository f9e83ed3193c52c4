import type { en } from '../en';
import account from './account.json';
import analytics from './analytics.json';
import applications from './applications.json';
import audits from './audits.json';
import auth from './auth.json';
import batches from './batches.json';
import calendar from './calendar.json';
import common from './common.json';
import crops from './crops.json';
import dataExport from './dataExport.json';
import dates from './dates.json';
import expenses from './expenses.json';
import farm from './farm.json';
import finance from './finance.json';
import harvests from './harvests.json';
import healthIssues from './healthIssues.json';
import inventory from './inventory.json';
import labels from './labels.json';
import labor from './labor.json';
import more from './more.json';
import nursery from './nursery.json';
import onboarding from './onboarding.json';
import photos from './photos.json';
import plants from './plants.json';
import registers from './registers.json';
import reminders from './reminders.json';
import safety from './safety.json';
import sales from './sales.json';
import search from './search.json';
import seasons from './seasons.json';
import settings from './settings.json';
import syncReview from './syncReview.json';
import tasks from './tasks.json';
import today from './today.json';
import traceability from './traceability.json';
import validation from './validation.json';
import water from './water.json';
import workerMode from './workerMode.json';

export const ta: typeof en = {
  account,
  analytics,
  applications,
  audits,
  auth,
  batches,
  calendar,
  common,
  crops,
  dataExport,
  dates,
  expenses,
  farm,
  finance,
  harvests,
  healthIssues,
  inventory,
  labels,
  labor,
  more,
  nursery,
  onboarding,
  photos,
  plants,
  registers,
  reminders,
  safety,
  sales,
  search,
  seasons,
  settings,
  syncReview,
  tasks,
  today,
  traceability,
  validation,
  water,
  workerMode,
};
