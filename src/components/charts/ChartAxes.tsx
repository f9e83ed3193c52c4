import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { formatCompactNumber } from '@/i18n/numberFormat';

import { Text } from '../common';
import { getTickDomain, layOutLabels } from './scale';

// Labels are React Native text, because Android draws SVG text cluster by cluster and breaks
// Sinhala and Tamil.

export const PLOT_HEIGHT = 160;
export const PLOT_PADDING = 10;
const VALUE_AXIS_WIDTH = 42;
const LABEL_HEIGHT = 20;
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 12;

function getTickTop(tick: number, ticks: readonly number[]): number {
  const [minY, maxY] = getTickDomain(ticks);
  return PLOT_PADDING + ((maxY - tick) / (maxY - minY)) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

export function ValueAxis({ ticks }: { ticks: readonly number[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden style={{ width: VALUE_AXIS_WIDTH * fontScale }}>
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="small"
          color="muted"
          className="absolute right-1.5"
          style={{ top: getTickTop(tick, ticks) - 8 * fontScale }}
        >
          {formatCompactNumber(tick)}
        </Text>
      ))}
    </View>
  );
}

/** The line at 0 is emphasized when there are values below it. */
export function GridLines({
  ticks,
  width,
}: {
  ticks: readonly number[];
  width: number;
}): ReactNode {
  const { colors } = useTheme();
  return ticks.map((tick, index) => (
    <Line
      key={tick}
      x1={0}
      x2={width}
      y1={getTickTop(tick, ticks)}
      y2={getTickTop(tick, ticks)}
      stroke={tick === 0 && index > 0 ? colors.muted : colors.border}
    />
  ));
}

interface LabelAxisProps {
  labels: readonly string[];
  offsets: readonly number[];
  width: number;
}

export function LabelAxis({ labels, offsets, width }: LabelAxisProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const maxLength = Math.max(...labels.map((label) => label.length));
  const labelWidth = (maxLength * CHARACTER_WIDTH + LABEL_GAP) * fontScale;
  // `labelWidth` is an estimate, so each text box is wider to keep its label from wrapping.
  const boxWidth = labelWidth + LABEL_GAP;
  return (
    <View style={{ height: LABEL_HEIGHT * fontScale }}>
      {width > 0 &&
        layOutLabels(offsets, { width, labelWidth }).map(({ index, center }) => (
          <Text
            key={index}
            variant="small"
            color="muted"
            className="absolute text-center"
            style={{ width: boxWidth, left: center - boxWidth / 2 }}
          >
            {labels[index]}
          </Text>
        ))}
    </View>
  );
}
