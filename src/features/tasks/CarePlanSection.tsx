import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, QueryView, Section } from '@/components/common';
import type { SlotProps } from '@/components/extensions';
import { listCarePlanSteps } from '@/db/queries/taskRules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { TriggerRow } from './TriggerRow';

export function CarePlanSection({ cropId }: SlotProps['cropSections']): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stepsQuery = useDatabaseQuery(listCarePlanSteps, cropId);
  const openForm = (stepId?: string): void =>
    navigation.navigate('CarePlanStepForm', { cropId, stepId });
  return (
    <Section
      title={t('tasks.carePlan.title')}
      action={{ label: t('tasks.carePlan.addStep'), onPress: () => openForm() }}
    >
      <QueryView query={stepsQuery}>
        {(steps) =>
          steps.length > 0 ? (
            steps.map((step) => (
              <TriggerRow key={step.id} record={step} onPress={() => openForm(step.id)} />
            ))
          ) : (
            <Card>
              <EmptyState
                isCompact
                scene="tasks"
                title={t('tasks.carePlan.emptyTitle')}
                message={t('tasks.carePlan.emptyMessage')}
              />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
