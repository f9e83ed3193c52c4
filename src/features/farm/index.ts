import type { Feature } from '@/components/extensions';

import { FarmScreen } from './FarmScreen';
import { AddBagsScreen } from './forms/AddBagsScreen';
import { AddRowsScreen } from './forms/AddRowsScreen';
import { BagFormScreen } from './forms/BagFormScreen';
import { RowFormScreen } from './forms/RowFormScreen';
import { TunnelFormScreen } from './forms/TunnelFormScreen';
import { BagGridScreen } from './grid/BagGridScreen';
import { TunnelScreen } from './TunnelScreen';

export { DimensionFields } from './forms/DimensionFields';
export { useLengthInput } from './forms/numberInputs';

export const farmFeature: Feature = {
  tabs: [
    {
      order: 20,
      name: 'Farm',
      labelKey: 'farm.title',
      icon: 'greenhouse',
      Component: FarmScreen,
      audience: 'owner',
    },
  ],
  ownerScreens: {
    Tunnel: TunnelScreen,
    TunnelForm: TunnelFormScreen,
    AddRows: AddRowsScreen,
    RowForm: RowFormScreen,
    AddBags: AddBagsScreen,
    BagForm: BagFormScreen,
    BagGrid: BagGridScreen,
  },
};
