import type { Feature } from '@/components/extensions';

import { TodayScreen } from './TodayScreen';

export const todayFeature: Feature = {
  tabs: [
    {
      order: 10,
      name: 'Today',
      labelKey: 'dates.today',
      icon: 'white-balance-sunny',
      Component: TodayScreen,
      audience: 'everyone',
    },
  ],
};
