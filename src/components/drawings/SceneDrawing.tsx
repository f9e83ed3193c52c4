import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { SCENE_SHAPES } from './sceneShapes';
import { Shapes } from './Shapes';

export type SceneName = keyof typeof SCENE_SHAPES;

/** The round picture of an empty state. */
export function SceneDrawing({ name, size }: { name: SceneName; size: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="rounded-full bg-primaryContainer"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Shapes shapes={SCENE_SHAPES[name]} />
      </Svg>
    </View>
  );
}
