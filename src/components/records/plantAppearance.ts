import type { Tone } from '@/theme/colors';
import type { Health, Stage } from '@/types/records';

import type { IconName } from '../common';

/** Each stage has its own icon, so that colour never carries the meaning alone. */
export const STAGE_ICONS: Record<Stage, IconName> = {
  seed: 'seed',
  seedling: 'sprout',
  vegetative: 'leaf',
  flowering: 'flower',
  fruiting: 'chili-mild',
  ripening: 'food-apple',
  harvesting: 'basket',
  completed: 'flag-checkered',
};

export const HEALTH_APPEARANCE: Record<Health, { icon: IconName; tone: Tone }> = {
  healthy: { icon: 'check-circle', tone: 'primary' },
  stressed: { icon: 'alert', tone: 'warning' },
  diseased: { icon: 'alert-circle', tone: 'error' },
  dead: { icon: 'close-circle', tone: 'neutral' },
};
