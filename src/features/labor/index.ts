import type { Feature } from '@/components/extensions';

import { WorkerFormScreen } from './WorkerFormScreen';
import { WorkerPaymentFormScreen } from './WorkerPaymentFormScreen';
import { WorkerScreen } from './WorkerScreen';
import { WorkersScreen } from './WorkersScreen';
import { WorkersTile } from './WorkersTile';

export const laborFeature: Feature = {
  ownerScreens: {
    Workers: WorkersScreen,
    Worker: WorkerScreen,
    WorkerForm: WorkerFormScreen,
    WorkerPaymentForm: WorkerPaymentFormScreen,
  },
  slots: { moneyTiles: [{ order: 40, Component: WorkersTile }] },
};
