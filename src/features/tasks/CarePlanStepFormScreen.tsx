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
import { deleteCarePlanStep, saveCarePlanStep } from '@/db/commands/taskRules';
import type { CarePlanStep } from '@/db/schema';
import type { ScreenProps } from '@/hooks/useAppNavigation';

import { TemplateFields, TimingFields } from './TemplateFields';
import { buildTemplateRules, buildTemplateValues, toTriggeredTemplate } from './templateValues';
import { formatTaskTitle } from './useTaskFormatters';

function CarePlanStepForm({
  step,
  cropId,
}: {
  step: CarePlanStep | null;
  cropId: string;
}): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const form = useValidatedForm(buildTemplateValues(step), (rules, values) =>
    buildTemplateRules(t, rules, values),
  );
  const submission = useSubmission(form, {
    save: (output) =>
      database.write((transaction) =>
        saveCarePlanStep(transaction, { ...toTriggeredTemplate(output), cropId }, step?.id),
      ),
  });

  return (
    <FormScreen
      title={t('tasks.carePlan.step')}
      submission={submission}
      summary={step ? t('tasks.carePlan.rulesStay') : undefined}
      deletion={
        step && {
          name: formatTaskTitle(t, step),
          consequence: t('tasks.carePlan.rulesStay'),
          command: (transaction) => deleteCarePlanStep(transaction, step.id),
        }
      }
    >
      <FormProvider {...form}>
        <TemplateFields>
          <TimingFields />
        </TemplateFields>
      </FormProvider>
    </FormScreen>
  );
}

export function CarePlanStepFormScreen({ route }: ScreenProps<'CarePlanStepForm'>): ReactNode {
  const { cropId, stepId } = route.params;
  return (
    <RecordLoader type="carePlanStep" id={stepId}>
      {(step) => <CarePlanStepForm step={step} cropId={cropId} />}
    </RecordLoader>
  );
}
