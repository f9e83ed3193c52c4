import type { Feature } from '@/components/extensions';

import { SearchScreen } from './SearchScreen';

export const searchFeature: Feature = {
  sharedScreens: { Search: SearchScreen },
};
