import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { SERIES_COLORS, type ColorName } from '@/theme/colors';

import { EmptyState, Legend, Text } from '../common';
import { GridLines, LabelAxis, PLOT_HEIGHT, PLOT_PADDING, ValueAxis } from './ChartAxes';
import { calculateOffsets, calculateTicks, getTickDomain, MIN_SLOT_WIDTH } from './scale';
import { TouchColumns } from './TouchColumns';

const MAX_HIGHLIGHT_WIDTH = 88;

export interface ChartSeries {
  name: string;
  /** One stored integer per label, or `null` for a gap. */
  values: readonly (number | null)[];
  color?: ColorName;
}

export interface ChartProps {
  /** Name the touched point, and each point in the text alternative. */
  labels: readonly string[];
  /** Shorter forms of `labels`, such as dates without the year. */
  axisLabels?: readonly string[];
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

/** The axes, touch targets and legend around a plot. */
export function ChartFrame({
  labels,
  axisLabels = labels,
  series,
  formatValue,
  axisScale = 1,
  positions = labels.map((_, index) => index),
  renderPlot,
}: ChartProps & { renderPlot: (plot: Plot) => ReactElement[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);

  const values = series.flatMap((entry) => entry.values).filter((value) => value !== null);
  if (values.length === 0)
    return <EmptyState isCompact scene="chart" title={t('common.noChartData')} />;

  const ticks = calculateTicks(values.map((value) => value / axisScale));
  const offsets = calculateOffsets(positions, width);
  const slotWidth = width / labels.length;
  const selectedIndex = Math.min(touchedIndex, labels.length - 1);
  const highlightWidth = Math.min(Math.max(slotWidth, MIN_SLOT_WIDTH), MAX_HIGHLIGHT_WIDTH);

  const getColor = ({ color }: ChartSeries, seriesIndex: number): string =>
    colors[color ?? SERIES_COLORS[seriesIndex % SERIES_COLORS.length] ?? 'primary'];
  const describeValue = (entry: ChartSeries, index: number): string => {
    const value = entry.values[index];
    return typeof value === 'number' ? `${entry.name}: ${formatValue(value)}` : entry.name;
  };

  const plot: Plot = {
    victoryProps: {
      standalone: false,
      width,
      height: PLOT_HEIGHT,
      padding: { top: PLOT_PADDING, bottom: PLOT_PADDING },
      domain: { x: [0, width], y: getTickDomain(ticks) },
    },
    slotWidth,
    series: series.map((entry, seriesIndex) => ({
      color: getColor(entry, seriesIndex),
      points: entry.values.flatMap((value, index) =>
        value === null ? [] : { x: offsets[index] ?? 0, y: value / axisScale },
      ),
    })),
  };

  return (
    <View className="gap-2">
      <View aria-live="polite">
        <Text variant="label">{labels[selectedIndex]}</Text>
        <Legend
          entries={series.map((entry, seriesIndex) => ({
            label: describeValue(entry, selectedIndex),
            color: getColor(entry, seriesIndex),
          }))}
        />
      </View>
      <View className="flex-row">
        <ValueAxis ticks={ticks} />
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <View aria-hidden>
            <View style={{ height: PLOT_HEIGHT }}>
              {width > 0 && (
                <Svg width={width} height={PLOT_HEIGHT}>
                  <Rect
                    x={(offsets[selectedIndex] ?? 0) - highlightWidth / 2}
                    width={highlightWidth}
                    height={PLOT_HEIGHT}
                    rx={6}
                    fill={colors.input}
                  />
                  <GridLines ticks={ticks} width={width} />
                  {renderPlot(plot)}
                </Svg>
              )}
            </View>
            <LabelAxis labels={axisLabels} offsets={offsets} width={width} />
          </View>
          <TouchColumns
            descriptions={labels.map((label, index) =>
              [label, ...series.map((entry) => describeValue(entry, index))].join(', '),
            )}
            offsets={offsets}
            width={width}
            onSelect={setTouchedIndex}
          />
        </View>
      </View>
    </View>
  );
}
