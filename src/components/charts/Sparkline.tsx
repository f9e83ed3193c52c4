import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryArea, VictoryScatter } from 'victory-native';

import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 64;

/** A small trend without axes. It is decorative, so its latest value must stand beside it. */
export function Sparkline({ values }: { values: readonly number[] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const data = values.map((y, x) => ({ x, y }));
  const frame = {
    standalone: false,
    width,
    height: HEIGHT,
    padding: 5,
    minDomain: 0,
    maxDomain: { x: values.length - 1, y: Math.max(1, ...values) },
  };
  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && values.length > 1 && (
        <Svg width={width} height={HEIGHT}>
          <VictoryArea
            {...frame}
            data={data}
            style={{
              data: { fill: colors.primaryContainer, stroke: colors.primary, strokeWidth: 2 },
            }}
          />
          <VictoryScatter
            {...frame}
            data={data.slice(-1)}
            size={4}
            style={{ data: { fill: colors.primary } }}
          />
        </Svg>
      )}
    </View>
  );
}
