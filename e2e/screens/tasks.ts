import { eq } from 'drizzle-orm';

import { batches, crops, taskRules } from '@/db/schema';
import type { Db } from '@/db/types';

import { findId, type ScreenCase } from '../support/screenCase';

const CALENDAR = { route: 'Tabs', params: { screen: 'Calendar' } } as const;

const getCropParams = async (db: Db) => ({
  cropId: await findId(db, 'crop', eq(crops.name, 'Tomato')),
});

export const tasksScreens: ScreenCase[] = [
  {
    name: 'today',
    route: 'Tabs',
    prepare: (phone, t) => phone.getText(t('common.sync.synced')).waitFor(),
  },
  {
    name: 'today-tasks',
    route: 'Tabs',
    prepare: (phone, t) =>
      phone.getText(t('today.tasks')).evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: 'task-sheet',
    route: 'Tabs',
    async prepare(phone, t) {
      await phone.tapButton('Prune side shoots');
      await phone.tapButton(t('tasks.photoAndNote'));
    },
  },
  {
    name: 'task-plants',
    route: 'Tabs',
    async prepare(phone, t) {
      await phone.tapButton('Prune side shoots');
      await phone.tapButton(t('tasks.plantByPlant'));
      await phone.getButton(/^T2-R/).waitFor();
    },
  },
  {
    name: 'reminder-permission',
    route: 'Tabs',
    prepare: (phone, t) => phone.tapButton(t('reminders.offerTitle')),
  },
  { name: 'calendar-month', ...CALENDAR },
  {
    name: 'calendar-week',
    ...CALENDAR,
    async prepare(phone, t) {
      await phone.tapButton(t('calendar.filter'));
      await phone.tapButton(t('calendar.week'), 'radio');
      await phone.tapButton(t('common.next'));
    },
  },
  {
    name: 'task-finished',
    ...CALENDAR,
    async prepare(phone, t) {
      await phone.tapButton(t('calendar.week'), 'radio');
      await phone.tapButton('Scout for leaf spot');
    },
  },
  { name: 'task-form', route: 'TaskForm' },
  {
    name: 'task-form-errors',
    route: 'TaskForm',
    async prepare(phone, t) {
      await phone.page
        .getByRole('combobox', { name: t('tasks.form.repeat') })
        .selectOption('weekdays');
      await phone.tapButton(t('common.save'));
      await phone.getText(t('tasks.errors.invalidRepeat')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'task-rules', route: 'TaskRules' },
  {
    name: 'task-rule-form',
    route: 'TaskRuleForm',
    params: async (db) => ({
      ruleId: await findId(db, 'taskRule', eq(taskRules.title, 'Calcium feed')),
    }),
  },
  { name: 'care-plan', route: 'Crop', params: getCropParams },
  { name: 'care-plan-step-form', route: 'CarePlanStepForm', params: getCropParams },
  {
    name: 'batch-tasks',
    route: 'Batch',
    params: async (db) => ({ batchId: await findId(db, 'batch', eq(batches.name, 'Tomato')) }),
    prepare: (phone, t) =>
      phone.getText(t('tasks.upcoming')).evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: 'calendar-empty',
    farm: 'empty',
    ...CALENDAR,
    prepare: (phone, t) => phone.tapButton(t('common.next')),
  },
  { name: 'task-rules-empty', farm: 'empty', route: 'TaskRules' },
  {
    name: 'today-all-done',
    farm: 'empty',
    route: 'TunnelForm',
    async prepare(phone, t) {
      await phone.fillField(t('common.name'), 'Upper terrace');
      await phone.tapButton(t('common.save'));
      await phone.tapButton(t('farm.tunnel.addTask'));
      await phone.getText(t('tasks.form.dueDate')).waitFor();
      await phone.tapButton(t('common.save'));
      await phone.getButton(t('farm.tunnel.labels')).waitFor();
      await phone.openScreen('Tabs');
      // The last match is the task's check button.
      await phone.tapButton(/Upper terrace/);
      await phone.getText(t('today.finished.title')).waitFor();
    },
  },
];
