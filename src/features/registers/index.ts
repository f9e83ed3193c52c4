import type { Feature } from '@/components/extensions';

import { RegisterLinesScreen } from './RegisterLinesScreen';
import { RegistersScreen } from './RegistersScreen';
import { RegistersTile } from './RegistersTile';

export const registersFeature: Feature = {
  ownerScreens: { Registers: RegistersScreen, RegisterLines: RegisterLinesScreen },
  slots: { recordTiles: [{ order: 20, Component: RegistersTile }] },
};
