import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, NoMatchState } from '@/components/common';
import { useOwnerAction } from '@/components/records';
import type { TaskFilter } from '@/db/queries/taskSchedule';

interface EmptyAgendaProps {
  filter: TaskFilter;
  onAddTask: () => void;
}

export function EmptyAgenda({ filter, onAddTask }: EmptyAgendaProps): ReactNode {
  const { t } = useTranslation();
  const addAction = useOwnerAction({ label: t('calendar.addOnDay'), onPress: onAddTask });
  const isFiltered = filter.type !== null || filter.tunnelId !== null;
  return (
    <Card>
      {isFiltered ? (
        <NoMatchState isCompact />
      ) : (
        <EmptyState
          isCompact
          scene="calendar"
          title={t('calendar.noTasks')}
          action={addAction || undefined}
        />
      )}
    </Card>
  );
}
