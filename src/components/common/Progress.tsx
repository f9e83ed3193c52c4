import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

import { Text } from './Text';

function clampRatio(ratio: number): number {
  return Math.min(1, Math.max(0, ratio || 0));
}

export interface ProgressRingProps {
  ratio: number;
  /** The text in the centre. */
  label: string;
  size?: number;
  isOnGradient?: boolean;
}

export function ProgressRing({
  ratio,
  label,
  size = 50,
  isOnGradient = false,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const diameter = size * Math.max(1, useWindowDimensions().fontScale);
  const ring = { cx: 50, cy: 50, r: 45, fill: 'none', strokeWidth: 9 };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
      <Svg
        width={diameter}
        height={diameter}
        viewBox="0 0 100 100"
        style={{ position: 'absolute' }}
      >
        <Circle {...ring} stroke={isOnGradient ? colors.onDarkTrack : colors.border} />
        {ratio > 0 && (
          <Circle
            {...ring}
            stroke={isOnGradient ? colors.onDark : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference * clampRatio(ratio), circumference]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text
        variant={size > 60 && label.length <= 5 ? 'strong' : 'smallLabel'}
        color={isOnGradient ? 'onDark' : 'text'}
      >
        {label}
      </Text>
    </View>
  );
}

export interface BarSegment {
  value: number;
  /** A resolved colour, from the theme or `STAGE_COLORS`. */
  color: string;
}

/** Shows parts of `total`. It is decorative, so the same figures must stand beside it as text. */
export function SegmentedBar({
  segments,
  total,
}: {
  segments: readonly BarSegment[];
  total: number;
}): ReactNode {
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-border">
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && (
            <View
              key={index}
              className="min-w-0.5 shrink"
              style={{ width: `${clampRatio(value / total) * 100}%`, backgroundColor: color }}
            />
          ),
      )}
    </View>
  );
}

export function ProgressBar({
  ratio,
  color = 'primary',
}: {
  ratio: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return <SegmentedBar segments={[{ value: ratio, color: colors[color] }]} total={1} />;
}

export function Legend({
  entries,
}: {
  entries: readonly { label: string; color: string }[];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {entries.map(({ label, color }, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
          <Text variant="small" color="muted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
