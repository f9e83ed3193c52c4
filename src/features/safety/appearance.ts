import type { IconName } from '@/components/common';
import type { IntervalType } from '@/domain/safety';
import type { Tone } from '@/theme/colors';

export const INTERVAL_APPEARANCE: Record<IntervalType, { icon: IconName; tone: Tone }> = {
  rei: { icon: 'hand-back-right', tone: 'error' },
  phi: { icon: 'timer-sand', tone: 'warning' },
};
