import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryView, Section, Text, TextButton } from '@/components/common';
import type { SlotProps } from '@/components/extensions';
import { listUnappliedSteps } from '@/db/queries/taskRules';
import { findTargetTasks } from '@/db/queries/tasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Target } from '@/types/records';

import { TaskRow } from './TaskRow';
import { TaskSheet, useTaskSheet } from './TaskSheet';
import { useCarePlanOffer } from './useCarePlanOffer';

const MAX_CARDS = 4;

function UpcomingTasksSection({
  target,
  children,
}: PropsWithChildren<{ target: Target }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useTaskSheet();
  const tasksQuery = useDatabaseQuery(findTargetTasks, target, MAX_CARDS);
  return (
    <QueryView query={tasksQuery}>
      {(targetTasks) =>
        targetTasks && (
          <Section
            title={t('tasks.upcoming')}
            action={{
              label: t('tasks.add'),
              onPress: () => navigation.navigate('TaskForm', { target }),
            }}
          >
            {children}
            {targetTasks.cards.length === 0 && <Text color="muted">{t('tasks.noneUpcoming')}</Text>}
            {targetTasks.cards.map((card) => (
              <TaskRow key={card.id} card={card} variant="upcoming" onPress={sheet.openCard} />
            ))}
            {targetTasks.ruleCount > 0 && (
              <TextButton
                icon="lightning-bolt-outline"
                label={t('tasks.rules.count', { count: targetTasks.ruleCount })}
                onPress={() => navigation.navigate('TaskRules', { target })}
              />
            )}
            <TaskSheet {...sheet} />
          </Section>
        )
      }
    </QueryView>
  );
}

export function TunnelTasksSection({ tunnelId }: SlotProps['tunnelSections']): ReactNode {
  return <UpcomingTasksSection target={{ targetType: 'tunnel', targetId: tunnelId }} />;
}

export function BatchTasksSection({ batchId }: SlotProps['batchSections']): ReactNode {
  const { t } = useTranslation();
  const offerCarePlan = useCarePlanOffer();
  const { data: steps = [] } = useDatabaseQuery(listUnappliedSteps, batchId);
  return (
    <UpcomingTasksSection target={{ targetType: 'batch', targetId: batchId }}>
      {steps.length > 0 && (
        <Banner
          icon="clipboard-list-outline"
          tone="primary"
          title={t('tasks.carePlan.title')}
          message={t('tasks.carePlan.unappliedCount', { count: steps.length })}
          onPress={() => offerCarePlan(batchId)}
        />
      )}
    </UpcomingTasksSection>
  );
}
