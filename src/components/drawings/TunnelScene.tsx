import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { TUNNEL_SHAPES } from './sceneShapes';
import { fillCircle, fillPath, fillRect, Shapes } from './Shapes';

const LANDSCAPE = [
  fillCircle('yellow', 312, 96, 26),
  fillRect('white', [40, 84, 78, 16], 8),
  fillRect('white', [62, 73, 38, 18], 9),
  fillRect('white', [268, 106, 64, 13], 6.5),
  fillPath(
    'lightMint',
    'M0 175C50 120 90 118 140 150C200 100 260 120 300 155C335 135 365 138 390 152V290H0Z',
  ),
  fillPath('mint', 'M0 210C90 170 150 200 220 188C290 176 340 184 390 202V290H0Z'),
  fillPath('teal', 'M0 244C120 232 270 232 390 244V290H0Z'),
  ...TUNNEL_SHAPES,
];

/** A tunnel in the hills, across the full width. The sky is cropped to fit `height`. */
export function TunnelScene({ height }: { height: number }): ReactNode {
  return (
    <View aria-hidden className="bg-primaryContainer">
      <Svg width="100%" height={height} viewBox="0 0 390 290" preserveAspectRatio="xMidYMax slice">
        <Shapes shapes={LANDSCAPE} />
      </Svg>
    </View>
  );
}
