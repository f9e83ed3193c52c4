import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { findStarterCrop } from '@/domain/starterCrops';

import { CROP_SHAPES, SPROUT_SHAPES } from './cropShapes';
import { Shapes } from './Shapes';

interface CropPictureProps {
  /** `Crop.illustration`. A crop without a drawing shows a sprout. */
  illustration: string | null | undefined;
  size?: number;
}

export function CropPicture({ illustration, size = 44 }: CropPictureProps): ReactNode {
  const starter = findStarterCrop(illustration);
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-input"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg width={size * 0.76} height={size * 0.76} viewBox="-14 -15 28 28">
        <Shapes shapes={starter ? CROP_SHAPES[starter.key] : SPROUT_SHAPES} />
      </Svg>
    </View>
  );
}
