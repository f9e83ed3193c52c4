import type { Feature } from '@/components/extensions';

import { ReminderBanner } from './ReminderBanner';
import { ReminderScheduler } from './ReminderScheduler';

export const remindersFeature: Feature = {
  slots: {
    background: [{ order: 20, Component: ReminderScheduler }],
    todayBanners: [{ order: 40, Component: ReminderBanner }],
  },
};
