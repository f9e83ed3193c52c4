import type { Feature } from '@/components/extensions';

import { MoreScreen } from './MoreScreen';

export const moreFeature: Feature = {
  tabs: [
    {
      order: 40,
      name: 'More',
      labelKey: 'more.title',
      icon: 'view-grid',
      Component: MoreScreen,
      audience: 'owner',
    },
  ],
};
