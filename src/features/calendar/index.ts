import type { Feature } from '@/components/extensions';

import { CalendarScreen } from './CalendarScreen';

export const calendarFeature: Feature = {
  tabs: [
    {
      order: 30,
      name: 'Calendar',
      labelKey: 'calendar.title',
      icon: 'calendar-month-outline',
      Component: CalendarScreen,
      audience: 'everyone',
    },
  ],
};
