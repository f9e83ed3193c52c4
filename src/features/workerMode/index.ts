import type { Feature } from '@/components/extensions';

import { ChoosePinScreen } from './ChoosePinScreen';
import { OwnerScreen } from './OwnerScreen';
import { ResetPinScreen } from './ResetPinScreen';
import { WorkerModeRow } from './WorkerModeRow';
import { WorkerModeScreen } from './WorkerModeScreen';

export const workerModeFeature: Feature = {
  ownerScreens: { WorkerMode: WorkerModeScreen, ChoosePin: ChoosePinScreen },
  sharedScreens: { ResetPin: ResetPinScreen },
  tabs: [
    {
      order: 50,
      name: 'Owner',
      labelKey: 'workerMode.ownerTab',
      icon: 'lock-outline',
      Component: OwnerScreen,
      audience: 'worker',
    },
  ],
  slots: { settingsRows: [{ order: 20, Component: WorkerModeRow }] },
};
