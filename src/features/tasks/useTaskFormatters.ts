import { useTranslation } from 'react-i18next';

import type { TargetLocation } from '@/db/queries/taskLocations';
import type { Recurrence } from '@/domain/recurrence';
import type { TaskTemplate, Trigger } from '@/domain/tasks';
import { useFormatters } from '@/hooks/useFormatters';
import type { Translate } from '@/i18n';
import { formatTunnelName, joinParts } from '@/i18n/formatters';

export interface TaskFormatters {
  /** "Every week" or "Mon, Thu", and null for a task that does not repeat. */
  formatRecurrence(recurrence: Recurrence): string | null;
  /** "At Flowering" or "Day 14" */
  formatTrigger(trigger: Trigger): string;
  /** "T1 · Upper terrace", "T2 · Tomato", "T2 · 240 plants" or "T2-R1-B07-1" */
  formatLocation(item: { location: TargetLocation; taskCount?: number }): string;
}

/** A task without a title is named after its type. */
export function formatTaskTitle(t: Translate, { title, type }: TaskTemplate): string {
  return title ?? t(`tasks.types.${type}`);
}

export function useTaskFormatters(): TaskFormatters {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormatters();
  return {
    formatRecurrence({ repeat, repeatInterval, repeatWeekdays }) {
      if (repeat === 'none') return null;
      if (repeatWeekdays) return repeatWeekdays.map(formatShortWeekday).join(', ');
      return repeat === 'daily' && repeatInterval > 1
        ? t('tasks.everyDays', { dayCount: repeatInterval })
        : t(`tasks.repeats.${repeat}`);
    },
    formatTrigger: ({ triggerStage, triggerDaysAfterPlanting }) =>
      triggerStage
        ? t('tasks.atStage', { stage: t(`common.stages.${triggerStage}`) })
        : t('tasks.onDay', { day: triggerDaysAfterPlanting }),
    formatLocation({ location: { tunnel, batch, plantCode }, taskCount = 1 }) {
      if (plantCode !== null) return plantCode;
      if (!batch) return tunnel ? formatTunnelName(tunnel) : t('tasks.targetMissing');
      return taskCount > 1
        ? joinParts(tunnel?.code ?? batch.name, t('common.plantCount', { count: taskCount }))
        : joinParts(tunnel?.code, batch.name);
    },
  };
}
