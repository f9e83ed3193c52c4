import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { formatCompactNumber } from '@/i18n/numberFormat';
import { SERIES_COLORS, type ColorName } from '@/theme/colors';

import { EmptyState, Legend, Text } from '../common';
import { calculateTicks, selectLabelIndexes } from './scale';

const HEIGHT = 160;
const VERTICAL_PADDING = 10;
const CHARACTER_WIDTH = 7.5;

export interface ChartSeries {
  name: string;
  /** One stored integer per label, or `null` for a gap. */
  values: readonly (number | null)[];
  color?: ColorName;
}

export interface ChartProps {
  labels: readonly string[];
  series: readonly ChartSeries[];
  /** Formats the touched value and the text alternative. */
  formatValue: (value: number) => string;
  /** Stored units per axis unit: 100 labels the axis of cents in rupees. */
  axisScale?: number;
  /** Ascending x values, such as day numbers. Labels are evenly spaced without them. */
  positions?: readonly number[];
}

export interface Plot {
  /** The props that align a Victory component with the frame. Its x values are in pixels. */
  victoryProps: {
    standalone: false;
    width: number;
    height: number;
    padding: { top: number; bottom: number };
    domain: { x: [number, number]; y: [number, number] };
  };
  slotWidth: number;
  series: { color: string; points: { x: number; y: number }[] }[];
}

/**
 * The axes, touch targets and legend around a plot. Labels are React Native text, because
 * Android draws SVG text cluster by cluster and breaks Sinhala and Tamil.
 */
export function ChartFrame({
  renderPlot,
  ...props
}: ChartProps & { renderPlot: (plot: Plot) => ReactElement[] }): ReactNode {
  const {
    labels,
    series,
    formatValue,
    axisScale = 1,
    positions = labels.map((_, index) => index),
  } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);

  const values = series.flatMap((entry) => entry.values).filter((value) => value !== null);
  if (values.length === 0)
    return <EmptyState isCompact scene="chart" title={t('common.noChartData')} />;

  const ticks = calculateTicks(values.map((value) => value / axisScale));
  const minY = Math.min(...ticks);
  const maxY = Math.max(minY + 1, ...ticks);
  const getTop = (tick: number): number =>
    VERTICAL_PADDING + ((maxY - tick) / (maxY - minY)) * (HEIGHT - 2 * VERTICAL_PADDING);

  const slotWidth = width / labels.length;
  const margin = Math.max(6, slotWidth / 2);
  const [firstPosition = 0] = positions;
  const span = (positions.at(-1) ?? 0) - firstPosition;
  const offsets = positions.map(
    (position) => margin + ((position - firstPosition) / (span || 1)) * (width - 2 * margin),
  );
  const getOffset = (index: number): number => offsets[index] ?? 0;

  const selectedIndex = Math.min(touchedIndex, labels.length - 1);
  const labelWidth =
    (Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH + 12) * fontScale;
  const axisWidth = 42 * fontScale;
  const getColor = (seriesIndex: number): string =>
    colors[
      series[seriesIndex]?.color ?? SERIES_COLORS[seriesIndex % SERIES_COLORS.length] ?? 'primary'
    ];
  const describeValue = ({ name, values: seriesValues }: ChartSeries, index: number): string => {
    const value = seriesValues[index];
    return typeof value === 'number' ? `${name}: ${formatValue(value)}` : name;
  };

  const plot: Plot = {
    victoryProps: {
      standalone: false,
      width,
      height: HEIGHT,
      padding: { top: VERTICAL_PADDING, bottom: VERTICAL_PADDING },
      domain: { x: [0, width], y: [minY, maxY] },
    },
    slotWidth,
    series: series.map((entry, seriesIndex) => ({
      color: getColor(seriesIndex),
      points: entry.values.flatMap((value, index) =>
        value === null ? [] : { x: getOffset(index), y: value / axisScale },
      ),
    })),
  };

  return (
    <View className="gap-2">
      <View aria-live="polite">
        <Text variant="label">{labels[selectedIndex]}</Text>
        <Legend
          entries={series.map((entry, index) => ({
            label: describeValue(entry, selectedIndex),
            color: getColor(index),
          }))}
        />
      </View>
      <View className="flex-row" style={{ height: HEIGHT + 20 * fontScale }}>
        <View aria-hidden style={{ width: axisWidth }}>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="small"
              color="muted"
              className="absolute right-1.5"
              style={{ top: getTop(tick) - 8 * fontScale }}
            >
              {formatCompactNumber(tick)}
            </Text>
          ))}
        </View>
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <View aria-hidden>
              <Svg width={width} height={HEIGHT}>
                <Rect
                  x={getOffset(selectedIndex) - Math.min(margin, 28)}
                  width={2 * Math.min(margin, 28)}
                  height={HEIGHT}
                  rx={6}
                  fill={colors.input}
                />
                {ticks.map((tick) => (
                  <Line
                    key={tick}
                    x1={0}
                    x2={width}
                    y1={getTop(tick)}
                    y2={getTop(tick)}
                    stroke={tick === 0 && minY < 0 ? colors.muted : colors.border}
                  />
                ))}
                {renderPlot(plot)}
              </Svg>
              {selectLabelIndexes(offsets, labelWidth).map((index) => (
                <Text
                  key={index}
                  variant="small"
                  color="muted"
                  className="absolute text-center"
                  style={{
                    top: HEIGHT,
                    width: labelWidth + 16,
                    left: Math.min(getOffset(index) - labelWidth / 2, width - labelWidth + 6) - 8,
                  }}
                >
                  {labels[index]}
                </Text>
              ))}
            </View>
          )}
          {labels.map((label, index) => {
            const left = index === 0 ? 0 : (getOffset(index - 1) + getOffset(index)) / 2;
            const right =
              index === labels.length - 1 ? width : (getOffset(index) + getOffset(index + 1)) / 2;
            return (
              <Pressable
                key={index}
                role="button"
                aria-label={[label, ...series.map((entry) => describeValue(entry, index))].join(
                  ', ',
                )}
                onPress={() => setTouchedIndex(index)}
                className="absolute h-full"
                style={{ left, width: right - left }}
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}
