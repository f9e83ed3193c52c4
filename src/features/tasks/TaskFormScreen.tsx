import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormDateField,
  FormScreen,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { saveTaskRule } from '@/db/commands/taskRules';
import { createTask, deleteTasks, updateTasks } from '@/db/commands/tasks';
import { listGroupTaskIds } from '@/db/queries/taskCards';
import type { Task } from '@/db/schema';
import type { Db } from '@/db/types';
import { pickTarget } from '@/domain/tasks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import type { Target } from '@/types/records';
import type { RouteParams } from '@/types/routes';

import { TargetField, TemplateFields, TimingFields } from './TemplateFields';
import {
  buildTemplateRules,
  buildTemplateValues,
  toTemplate,
  toTriggeredTemplate,
} from './templateValues';
import { formatTaskTitle } from './useTaskFormatters';

interface TaskFormProps {
  task: Task | null;
  params: NonNullable<RouteParams['TaskForm']>;
}

function TaskForm({ task, params }: TaskFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const { isGroup = false } = params;
  const form = useValidatedForm(
    {
      ...buildTemplateValues(task ?? params, 'date'),
      target: task ? pickTarget(task) : (params.target ?? null),
      dueDate: task?.dueDate ?? params.dueDate ?? today,
    },
    (rules, values) => ({
      ...buildTemplateRules(t, rules, values),
      target: rules.requiredChoice<Target>(),
      dueDate: rules.requiredChoice(),
    }),
  );
  const isRule = useWatch({ control: form.control, name: 'timing' }) !== 'date';
  const listTaskIds = async (db: Db, editedTask: Task): Promise<string[]> =>
    isGroup ? listGroupTaskIds(db, editedTask) : [editedTask.id];

  const submission = useSubmission(form, {
    message: isRule ? t('tasks.messages.ruleSaved') : undefined,
    save: ({ target, dueDate, ...output }) =>
      database.write(async (transaction): Promise<unknown> => {
        if (isRule) return saveTaskRule(transaction, { ...toTriggeredTemplate(output), target });
        const fields = { ...toTemplate(output), dueDate };
        if (!task) return createTask(transaction, { ...fields, target });
        const taskIds = await listTaskIds(transaction.db, task);
        return updateTasks(transaction, taskIds, isGroup ? fields : { ...fields, target });
      }),
  });
  const groupNotice = isGroup ? t('tasks.form.appliesToGroup') : undefined;

  return (
    <FormScreen
      title={t(task ? 'tasks.edit' : 'tasks.add')}
      submission={submission}
      summary={groupNotice}
      deletion={
        task && {
          name: formatTaskTitle(t, task),
          consequence: task.repeat === 'none' ? groupNotice : t('tasks.form.deletionEndsSeries'),
          command: async (transaction) =>
            deleteTasks(transaction, await listTaskIds(transaction.db, task)),
        }
      }
    >
      <FormProvider {...form}>
        <TemplateFields>
          {!isGroup && <TargetField />}
          {!task && <TimingFields timings={['date', 'stage', 'days']} />}
          {!isRule && (
            <FormDateField
              control={form.control}
              name="dueDate"
              label={t('tasks.form.dueDate')}
              allowsFuture
            />
          )}
        </TemplateFields>
      </FormProvider>
    </FormScreen>
  );
}

export function TaskFormScreen({ route: { params = {} } }: ScreenProps<'TaskForm'>): ReactNode {
  return (
    <RecordLoader type="task" id={params.taskId}>
      {(task) => <TaskForm task={task} params={params} />}
    </RecordLoader>
  );
}
