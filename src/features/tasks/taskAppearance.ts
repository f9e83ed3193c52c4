import type { IconName } from '@/components/common';
import type { Tone } from '@/theme/colors';
import type { TaskType } from '@/types/records';

export const TASK_APPEARANCE: Record<TaskType, { icon: IconName; tone: Tone }> = {
  watering: { icon: 'water', tone: 'info' },
  fertilizing: { icon: 'sack', tone: 'accent' },
  pruning: { icon: 'content-cut', tone: 'primary' },
  pestControl: { icon: 'bug', tone: 'error' },
  harvesting: { icon: 'basket', tone: 'warning' },
  other: { icon: 'clipboard-text', tone: 'neutral' },
};
