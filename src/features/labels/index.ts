import type { Feature } from '@/components/extensions';

import { LabelsScreen } from './LabelsScreen';
import { ScanButton } from './ScanButton';
import { ScanScreen } from './ScanScreen';

export { LabelPreview } from './LabelPreview';

export const labelsFeature: Feature = {
  ownerScreens: { Labels: LabelsScreen },
  sharedScreens: { Scan: ScanScreen },
  quickLogs: [
    {
      order: 80,
      labelKey: 'labels.scan.title',
      icon: 'qrcode-scan',
      tone: 'neutral',
      open: (navigation) => navigation.navigate('Scan'),
    },
  ],
  slots: { todayActions: [{ order: 20, Component: ScanButton }] },
};
