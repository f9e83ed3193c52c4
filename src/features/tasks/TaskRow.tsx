import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, ListRow, Text } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { TaskCard } from '@/db/queries/taskCards';
import { countDaysBetween } from '@/domain/dates';
import { pickTarget } from '@/domain/tasks';
import { NoEntryBadge } from '@/features/safety';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { TASK_APPEARANCE } from './taskAppearance';
import { useCardCommands } from './useCardCommands';
import { formatTaskTitle, useTaskFormatters } from './useTaskFormatters';

export interface TaskRowProps {
  card: TaskCard;
  /** `upcoming` adds the due date. `plant` leads with the plant's code, for a list of one task. */
  variant?: 'day' | 'upcoming' | 'plant';
  onPress: (card: TaskCard) => void;
}

function TaskSubtitle({ card, hasDate }: { card: TaskCard; hasDate: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { formatLocation, formatRecurrence, formatTrigger } = useTaskFormatters();
  const lateDayCount = countDaysBetween(card.dueDate, useToday());

  if (card.status === 'open' && lateDayCount > 0) {
    return (
      <Text variant="caption" color="muted">
        <Text variant="label" color="error">
          {t('tasks.daysLate', { count: lateDayCount })}
        </Text>
        {` · ${formatLocation(card)}`}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="muted">
      {joinParts(
        hasDate && formatRelativeDate(card.dueDate),
        formatLocation(card),
        formatRecurrence(card) ?? (card.trigger && formatTrigger(card.trigger)),
      )}
    </Text>
  );
}

/** Says that a task is finished or only projected, or that a task due now is in a closed tunnel. */
export function TaskBadge({ card }: { card: TaskCard }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (card.projectedFrom) return <Badge label={t('tasks.planned')} />;
  if (card.status === 'done') return <Badge icon="check" tone="primary" label={t('tasks.done')} />;
  if (card.status === 'skipped') return <Badge icon="debug-step-over" label={t('tasks.skipped')} />;
  return card.dueDate <= today && <NoEntryBadge target={pickTarget(card)} />;
}

/** Each row runs its own command, so quick taps on several rows all count. */
export function TaskRow({ card, variant = 'day', onPress }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocation } = useTaskFormatters();
  const { finishCard } = useCardCommands(card);
  const title = formatTaskTitle(t, card);
  const isStored = card.projectedFrom === undefined;
  return (
    <ListRow
      {...TASK_APPEARANCE[card.type]}
      title={variant === 'plant' ? formatLocation(card) : title}
      subtitle={
        variant !== 'plant' && <TaskSubtitle card={card} hasDate={variant === 'upcoming'} />
      }
      trailing={
        <>
          <TaskBadge card={card} />
          {isStored && <SyncMark recordId={card.id} />}
        </>
      }
      control={
        isStored &&
        card.status === 'open' && (
          <IconButton
            icon="check"
            variant="outlined"
            label={t('tasks.markDone', { name: joinParts(title, formatLocation(card)) })}
            onPress={() => finishCard({ status: 'done' })}
          />
        )
      }
      onPress={() => onPress(card)}
    />
  );
}
