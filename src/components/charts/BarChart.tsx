import type { ReactElement, ReactNode } from 'react';
import { VictoryBar } from 'victory-native';

import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

const MAX_BAR_PITCH = 32;

function renderBars({ victoryProps, slotWidth, series }: Plot): ReactElement[] {
  const pitch = Math.min(MAX_BAR_PITCH, (slotWidth * 0.75) / series.length);
  return series.map(({ color, points }, index) => {
    const shift = (index - (series.length - 1) / 2) * pitch;
    const data = points.filter(({ y }) => y !== 0).map(({ x, y }) => ({ x: x + shift, y }));
    return (
      <VictoryBar
        key={index}
        {...victoryProps}
        data={data}
        barWidth={pitch * 0.85}
        cornerRadius={{ top: pitch / 4 }}
        style={{ data: { fill: color } }}
      />
    );
  });
}

/** One group of bars per label. */
export function BarChart(props: Omit<ChartProps, 'positions'>): ReactNode {
  return <ChartFrame {...props} renderPlot={renderBars} />;
}
