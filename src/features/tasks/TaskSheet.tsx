import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet, Text, useDeferredAction, type SheetStateProps } from '@/components/common';
import type { TaskCard } from '@/db/queries/taskCards';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { FinishedTaskDetails } from './FinishedTaskDetails';
import { OutcomeForm, useOutcomeForm } from './OutcomeForm';
import { TASK_APPEARANCE } from './taskAppearance';
import { TaskLinks } from './TaskLinks';
import { TaskBadge } from './TaskRow';
import { formatTaskTitle, useTaskFormatters } from './useTaskFormatters';

interface TaskSheetState extends SheetStateProps {
  /** The card that was opened last. It outlives closing, for the animation. */
  card: TaskCard | null;
  openCard: (card: TaskCard) => void;
}

export function useTaskSheet(): TaskSheetState {
  const { isOpen, onOpen, onClose } = useDisclosure();
  const [card, setCard] = useState<TaskCard | null>(null);
  return {
    card,
    isOpen,
    onClose,
    openCard(selectedCard) {
      setCard(selectedCard);
      onOpen();
    },
  };
}

function CardSheet({ card, isOpen, onClose }: SheetStateProps & { card: TaskCard }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { formatLocation, formatRecurrence, formatTrigger } = useTaskFormatters();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  // The form lives outside the sheet, so a typed note survives closing it by accident.
  const outcomeForm = useOutcomeForm(card);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onHidden={onHidden} title={formatTaskTitle(t, card)}>
      <ListRow
        {...TASK_APPEARANCE[card.type]}
        variant="plain"
        title={formatLocation(card)}
        subtitle={joinParts(
          card.batchId !== null && card.location.batch?.name,
          t('tasks.dueOn', { date: formatRelativeDate(card.dueDate) }),
          card.trigger && formatTrigger(card.trigger),
          formatRecurrence(card),
        )}
        trailing={<TaskBadge card={card} />}
      />
      {card.note !== null && <Text>{card.note}</Text>}
      {card.status === 'open' ? (
        <>
          {card.projectedFrom ? (
            <Text color="muted">{t(`tasks.projectedFrom.${card.projectedFrom}`)}</Text>
          ) : (
            <OutcomeForm card={card} form={outcomeForm} closeAndRun={closeAndRun} />
          )}
          <TaskLinks card={card} closeAndRun={closeAndRun} />
        </>
      ) : (
        <FinishedTaskDetails card={card} closeAndRun={closeAndRun} />
      )}
    </Sheet>
  );
}

/** Shows a task with what can be done to it. Spread the result of `useTaskSheet` onto it. */
export function TaskSheet({ card, isOpen, onClose }: TaskSheetState): ReactNode {
  if (!card) return null;
  return <CardSheet key={card.id + card.status} card={card} isOpen={isOpen} onClose={onClose} />;
}
