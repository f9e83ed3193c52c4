import type { Feature } from '@/components/extensions';

import { IrrigationFormScreen } from './IrrigationFormScreen';
import { IrrigationLogsScreen } from './IrrigationLogsScreen';
import { RecipeFormScreen } from './RecipeFormScreen';
import { RecipeScreen } from './RecipeScreen';
import { RecipesScreen } from './RecipesScreen';
import { RoundScreen } from './RoundScreen';
import { TunnelWaterSection } from './TunnelWaterSection';
import { WaterScreen } from './WaterScreen';
import { WaterTile } from './WaterTile';

export const waterFeature: Feature = {
  ownerScreens: {
    Water: WaterScreen,
    IrrigationLogs: IrrigationLogsScreen,
    Recipes: RecipesScreen,
    Recipe: RecipeScreen,
    RecipeForm: RecipeFormScreen,
  },
  sharedScreens: { IrrigationForm: IrrigationFormScreen, IrrigationRound: RoundScreen },
  quickLogs: [
    {
      order: 30,
      labelKey: 'water.irrigation',
      icon: 'water',
      tone: 'info',
      open: (navigation) => navigation.navigate('IrrigationForm'),
    },
    {
      order: 35,
      labelKey: 'water.round.title',
      icon: 'water-check',
      tone: 'info',
      open: (navigation) => navigation.navigate('IrrigationRound'),
    },
  ],
  slots: {
    growTiles: [{ order: 20, Component: WaterTile }],
    tunnelSections: [{ order: 30, Component: TunnelWaterSection }],
  },
};
