import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Stage } from '@/types/records';

import { PLANT_SHAPES } from './plantShapes';
import { Shapes } from './Shapes';

export function PlantDrawing({ stage, height }: { stage: Stage; height: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={(height * 80) / 140} height={height} viewBox="20 0 80 140">
        <Shapes shapes={PLANT_SHAPES[stage]} />
      </Svg>
    </View>
  );
}
