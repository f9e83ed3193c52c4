import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton, type Action, type DeferredAction } from '@/components/common';
import type { TaskCard } from '@/db/queries/taskCards';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useIsWorkerMode } from '@/hooks/useStore';

import { useCardCommands } from './useCardCommands';

interface TaskLinksProps extends Pick<DeferredAction, 'closeAndRun'> {
  card: TaskCard;
}

/** The secondary actions on an open or a projected task. Only the owner changes the schedule. */
export function TaskLinks({ card, closeAndRun }: TaskLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const isOwner = !useIsWorkerMode();
  const { postponeCard, stopCardSeries } = useCardCommands(card);
  const { id: taskId, ruleId, batchId, dueDate, projectedFrom } = card;
  const isGroup = card.taskCount > 1;
  const canReschedule = isOwner && !projectedFrom;
  const links: Action[] = [];

  if (isGroup && !projectedFrom && ruleId !== null && batchId !== null) {
    links.push({
      icon: 'format-list-checks',
      label: t('tasks.plantByPlant'),
      onPress: () => navigation.navigate('TaskPlants', { ruleId, batchId, dueDate }),
    });
  }
  if (canReschedule && dueDate <= today)
    links.push({ icon: 'calendar-arrow-right', label: t('tasks.postpone'), onPress: postponeCard });
  if (canReschedule && card.repeat !== 'none')
    links.push({ icon: 'repeat-off', label: t('tasks.stopRepeating'), onPress: stopCardSeries });
  if (isOwner) {
    links.push({
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () =>
        projectedFrom === 'rule' && ruleId !== null
          ? navigation.navigate('TaskRuleForm', { ruleId })
          : navigation.navigate('TaskForm', { taskId, isGroup }),
    });
  }

  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {links.map((link) => (
        <TextButton key={link.label} {...link} onPress={() => closeAndRun(link.onPress)} />
      ))}
    </View>
  );
}
