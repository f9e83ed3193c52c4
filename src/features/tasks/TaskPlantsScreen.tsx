import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ProgressRing, QueryView, Screen, SummaryCard } from '@/components/common';
import { getGroupPlantTasks } from '@/db/queries/tasks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';

import { TaskList } from './TaskList';
import { formatTaskTitle } from './useTaskFormatters';

export function TaskPlantsScreen({ route, navigation }: ScreenProps<'TaskPlants'>): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { limit, loadMore } = usePageLimit();
  const plantTasksQuery = useDatabaseQuery(getGroupPlantTasks, route.params, limit);
  return (
    <Screen title={t('tasks.plantByPlant')}>
      <QueryView query={plantTasksQuery}>
        {({ cards, openCount, doneCount }) => {
          const [firstCard] = cards;
          const ratio = doneCount / (doneCount + openCount);
          return (
            <TaskList
              cards={cards}
              rowVariant="plant"
              onEndReached={loadMore}
              header={
                firstCard && (
                  <SummaryCard
                    label={formatTaskTitle(t, firstCard)}
                    value={t('tasks.plantsToGo', { count: openCount })}
                    caption={firstCard.location.batch?.name}
                    trailing={
                      <ProgressRing
                        isOnGradient
                        size={72}
                        ratio={ratio}
                        label={formatPercent(ratio)}
                      />
                    }
                  />
                )
              }
              empty={
                <EmptyState
                  scene="allDone"
                  title={t('tasks.noPlantsLeft')}
                  action={{ icon: 'check', label: t('common.done'), onPress: navigation.goBack }}
                />
              }
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
