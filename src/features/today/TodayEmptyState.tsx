import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common';
import { useOwnerAction } from '@/components/records';
import type { TodayOverview } from '@/db/queries/tasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useIsFirstPull } from './useIsFirstPull';

/** Stands in for the task list while no task is due. */
export function TodayEmptyState({ overview }: { overview: TodayOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFirstPull = useIsFirstPull();
  const addTunnelAction = useOwnerAction({
    label: t('common.addTunnel'),
    onPress: () => navigation.navigate('TunnelForm'),
  });
  const addTaskAction = useOwnerAction({
    label: t('tasks.add'),
    onPress: () => navigation.navigate('TaskForm'),
  });

  if (overview.isFarmEmpty && isFirstPull)
    return <EmptyState scene="tunnel" title={t('today.downloading')} />;
  if (overview.isFarmEmpty) {
    return (
      <EmptyState
        scene="tunnel"
        title={t('today.setUp.title')}
        message={t('today.setUp.message')}
        action={addTunnelAction || undefined}
      />
    );
  }
  if (overview.finishedCount > 0) {
    return (
      <EmptyState
        isCompact
        scene="allDone"
        title={t('today.finished.title')}
        message={t('today.finished.message')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      scene="tasks"
      title={t('today.noTasks.title')}
      message={t('today.noTasks.message')}
      action={addTaskAction || undefined}
    />
  );
}
