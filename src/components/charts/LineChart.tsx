import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';
import { VictoryLine, VictoryScatter } from 'victory-native';

import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

function renderLines({ victoryProps, series }: Plot): ReactElement[] {
  return series.map(({ color, points }, index) => (
    <G key={index}>
      {points.length > 1 && (
        <VictoryLine
          {...victoryProps}
          data={points}
          style={{ data: { stroke: color, strokeWidth: 2 } }}
        />
      )}
      <VictoryScatter
        {...victoryProps}
        data={points}
        size={points.length > 20 ? 2 : 3.5}
        style={{ data: { fill: color } }}
      />
    </G>
  ));
}

/** One line per series, drawn across its gaps. */
export function LineChart(props: ChartProps): ReactNode {
  return <ChartFrame {...props} renderPlot={renderLines} />;
}
