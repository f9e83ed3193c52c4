import type { Feature } from '@/components/extensions';

import { CarePlanSection } from './CarePlanSection';
import { CarePlanStepFormScreen } from './CarePlanStepFormScreen';
import { TaskCatchUp } from './TaskCatchUp';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskPlantsScreen } from './TaskPlantsScreen';
import { TaskRuleFormScreen } from './TaskRuleFormScreen';
import { TaskRulesScreen } from './TaskRulesScreen';
import { BatchTasksSection, TunnelTasksSection } from './UpcomingTasksSection';

export { TASK_APPEARANCE } from './taskAppearance';
export { TaskList } from './TaskList';
export { useCarePlanOffer } from './useCarePlanOffer';
export { useScheduleEffect } from './useScheduleEffect';
export { formatTaskTitle } from './useTaskFormatters';

export const tasksFeature: Feature = {
  ownerScreens: {
    TaskForm: TaskFormScreen,
    TaskRules: TaskRulesScreen,
    TaskRuleForm: TaskRuleFormScreen,
    CarePlanStepForm: CarePlanStepFormScreen,
  },
  sharedScreens: { TaskPlants: TaskPlantsScreen },
  quickLogs: [
    {
      order: 70,
      labelKey: 'tasks.task',
      icon: 'clipboard-check-outline',
      tone: 'primary',
      isOwnerOnly: true,
      open: (navigation) => navigation.navigate('TaskForm'),
    },
  ],
  slots: {
    background: [{ order: 10, Component: TaskCatchUp }],
    cropSections: [{ order: 10, Component: CarePlanSection }],
    tunnelSections: [{ order: 20, Component: TunnelTasksSection }],
    batchSections: [{ order: 20, Component: BatchTasksSection }],
  },
};
