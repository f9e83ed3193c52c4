import {
  createFieldRule,
  FieldError,
  type FieldRuleMap,
  type FieldRules,
} from '@/components/forms';
import { toInputText } from '@/domain/numbers';
import { NO_RECURRENCE, type Recurrence } from '@/domain/recurrence';
import type { TaskTemplate, Trigger } from '@/domain/tasks';
import type { Translate } from '@/i18n';
import type { Stage, TaskType, Weekdays } from '@/types/records';

const MAX_DAYS = 1000;

export const REPEAT_OPTIONS = [
  'none',
  'daily',
  'weekly',
  'monthly',
  'interval',
  'weekdays',
] as const;

export type RepeatOption = (typeof REPEAT_OPTIONS)[number];

/** What makes the first task due. Only `date` saves a task; the others save a trigger. */
export type Timing = 'date' | 'stage' | 'days';

/** The fields that the forms of a task, a rule and a care plan step share. */
export interface TemplateValues {
  type: TaskType;
  title: string;
  note: string;
  timing: Timing;
  triggerStage: Stage;
  triggerDays: string;
  repeatOption: RepeatOption;
  intervalDays: string;
  weekdays: Weekdays;
}

export interface TemplateOutput extends Omit<
  TemplateValues,
  'title' | 'note' | 'triggerDays' | 'intervalDays'
> {
  title: string | null;
  note: string | null;
  /** Null while its field is hidden, as is `intervalDays`. */
  triggerDays: number | null;
  intervalDays: number | null;
}

function getRepeatOption({ repeat, repeatInterval, repeatWeekdays }: Recurrence): RepeatOption {
  if (repeatWeekdays) return 'weekdays';
  return repeat === 'daily' && repeatInterval > 1 ? 'interval' : repeat;
}

export function buildTemplateValues(
  source: Partial<TaskTemplate & Trigger> | null,
  timing: Timing = source?.triggerStage === null ? 'days' : 'stage',
): TemplateValues {
  const repeatOption = getRepeatOption({ ...NO_RECURRENCE, ...source });
  return {
    type: source?.type ?? (source?.title ? 'other' : 'watering'),
    title: source?.title ?? '',
    note: source?.note ?? '',
    timing,
    triggerStage: source?.triggerStage ?? 'flowering',
    triggerDays: toInputText(source?.triggerDaysAfterPlanting),
    repeatOption,
    intervalDays: repeatOption === 'interval' ? toInputText(source?.repeatInterval) : '',
    weekdays: source?.repeatWeekdays ?? [],
  };
}

export function buildTemplateRules(
  t: Translate,
  rules: FieldRules,
  { timing, repeatOption }: TemplateValues,
): FieldRuleMap<TemplateOutput> {
  const hiddenNumber = createFieldRule((): number | null => null);
  return {
    type: rules.anyValue(),
    title: rules.optionalText(),
    note: rules.optionalNote(),
    timing: rules.anyValue(),
    triggerStage: rules.anyValue(),
    triggerDays: timing === 'days' ? rules.requiredNumber({ max: MAX_DAYS }) : hiddenNumber,
    repeatOption: rules.anyValue(),
    intervalDays:
      repeatOption === 'interval'
        ? rules.requiredNumber({ isPositive: true, max: MAX_DAYS })
        : hiddenNumber,
    weekdays: createFieldRule((weekdays: Weekdays) => {
      if (repeatOption === 'weekdays' && weekdays.length === 0)
        throw new FieldError(t('tasks.errors.invalidRepeat'));
      return weekdays;
    }),
  };
}

function toRecurrence({ repeatOption, intervalDays, weekdays }: TemplateOutput): Recurrence {
  if (repeatOption === 'interval')
    return { ...NO_RECURRENCE, repeat: 'daily', repeatInterval: intervalDays ?? 1 };
  if (repeatOption === 'weekdays')
    return { ...NO_RECURRENCE, repeat: 'weekly', repeatWeekdays: weekdays };
  return { ...NO_RECURRENCE, repeat: repeatOption };
}

export function toTemplate(output: TemplateOutput): TaskTemplate {
  return { type: output.type, title: output.title, note: output.note, ...toRecurrence(output) };
}

export function toTriggeredTemplate(output: TemplateOutput): TaskTemplate & Trigger {
  return {
    ...toTemplate(output),
    triggerStage: output.timing === 'stage' ? output.triggerStage : null,
    triggerDaysAfterPlanting: output.triggerDays,
  };
}
