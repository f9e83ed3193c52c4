import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteTaskRule, saveTaskRule } from '@/db/commands/taskRules';
import type { TaskRule } from '@/db/schema';
import { pickTarget } from '@/domain/tasks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import type { Target } from '@/types/records';

import { TargetField, TemplateFields, TimingFields } from './TemplateFields';
import { buildTemplateRules, buildTemplateValues, toTriggeredTemplate } from './templateValues';
import { formatTaskTitle } from './useTaskFormatters';

interface TaskRuleFormProps {
  rule: TaskRule | null;
  initialTarget: Target | null;
}

function TaskRuleForm({ rule, initialTarget }: TaskRuleFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const form = useValidatedForm(
    { ...buildTemplateValues(rule), target: rule ? pickTarget(rule) : initialTarget },
    (rules, values) => ({
      ...buildTemplateRules(t, rules, values),
      target: rules.requiredChoice<Target>(),
    }),
  );
  const submission = useSubmission(form, {
    message: t('tasks.messages.ruleSaved'),
    save: ({ target, ...output }) =>
      database.write((transaction) =>
        saveTaskRule(transaction, { ...toTriggeredTemplate(output), target }, rule?.id),
      ),
  });

  return (
    <FormScreen
      title={t(rule ? 'tasks.rules.edit' : 'tasks.rules.add')}
      submission={submission}
      summary={rule ? t('tasks.rules.tasksStay') : undefined}
      deletion={
        rule && {
          name: formatTaskTitle(t, rule),
          consequence: t('tasks.rules.tasksStay'),
          command: (transaction) => deleteTaskRule(transaction, rule.id),
        }
      }
    >
      <FormProvider {...form}>
        <TemplateFields>
          <TargetField />
          <TimingFields />
        </TemplateFields>
      </FormProvider>
    </FormScreen>
  );
}

export function TaskRuleFormScreen({ route }: ScreenProps<'TaskRuleForm'>): ReactNode {
  return (
    <RecordLoader type="taskRule" id={route.params?.ruleId}>
      {(rule) => <TaskRuleForm rule={rule} initialTarget={route.params?.target ?? null} />}
    </RecordLoader>
  );
}
