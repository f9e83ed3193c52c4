import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailList, Text, type DeferredAction } from '@/components/common';
import { PhotoStrip } from '@/components/records';
import type { TaskCard } from '@/db/queries/taskCards';
import { getTaskEvidence } from '@/db/queries/tasks';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { useCardCommands } from './useCardCommands';
import { useLogAction } from './useLogAction';

interface FinishedTaskDetailsProps extends Pick<DeferredAction, 'closeAndRun'> {
  card: TaskCard;
}

export function FinishedTaskDetails({ card, closeAndRun }: FinishedTaskDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { reopenCard } = useCardCommands(card);
  const logAction = useLogAction(card);
  const { notes = [], photoIds = [] } = useDatabaseQuery(getTaskEvidence, card).data ?? {};
  const isDone = card.status === 'done';
  return (
    <>
      {card.doneAt === null && <Text color="muted">{t('tasks.skippedWithTarget')}</Text>}
      <DetailList
        details={[
          {
            label: t(isDone ? 'tasks.done' : 'tasks.skipped'),
            value: card.doneAt && formatInstant(card.doneAt),
          },
          ...notes.map((note) => ({ label: t('common.note'), value: note })),
        ]}
      />
      {photoIds.length > 0 && <PhotoStrip photoIds={photoIds} />}
      {isDone && logAction && (
        <Button label={logAction.label} onPress={() => closeAndRun(logAction.onPress)} />
      )}
      <Button
        variant="secondary"
        icon="undo"
        label={t('tasks.reopen')}
        onPress={() => closeAndRun(reopenCard)}
      />
    </>
  );
}
