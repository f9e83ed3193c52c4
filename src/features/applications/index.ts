import type { Feature } from '@/components/extensions';

import { ApplicationFormScreen } from './ApplicationFormScreen';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { BatchApplications, TunnelApplications } from './ApplicationsSection';
import { ApplicationsTile } from './ApplicationsTile';

export const applicationsFeature: Feature = {
  ownerScreens: { Applications: ApplicationsScreen, Application: ApplicationScreen },
  sharedScreens: { ApplicationForm: ApplicationFormScreen },
  quickLogs: [
    {
      order: 20,
      labelKey: 'applications.application',
      icon: 'spray',
      tone: 'error',
      open: (navigation) => navigation.navigate('ApplicationForm'),
    },
  ],
  slots: {
    growTiles: [{ order: 50, Component: ApplicationsTile }],
    tunnelSections: [{ order: 40, Component: TunnelApplications }],
    batchSections: [{ order: 40, Component: BatchApplications }],
  },
};
