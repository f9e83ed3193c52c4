import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { OptionalPressable, ProgressBar, Text } from '../common';

export interface RankedBarProps {
  label: string;
  value: number;
  valueText: string;
  /** The largest absolute value in the ranking. */
  maxValue: number;
  /** A negative value is always drawn as an error. */
  color?: ColorName;
  leading?: ReactNode;
  onPress?: () => void;
}

/** One row of a ranking, such as profit per batch. */
export function RankedBar({
  label,
  value,
  valueText,
  maxValue,
  color,
  leading,
  onPress,
}: RankedBarProps): ReactNode {
  const isNegative = value < 0;
  return (
    <OptionalPressable onPress={onPress} className="min-h-12 flex-row items-center gap-3 py-1">
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-end gap-x-3">
          {' '}
          <Text variant="caption" className="shrink grow basis-28">
            {label}
          </Text>
          <Text variant="label" color={isNegative ? 'error' : 'text'} className="shrink">
            {valueText}
          </Text>
        </View>
        <ProgressBar ratio={Math.abs(value) / maxValue} color={isNegative ? 'error' : color} />
      </View>
    </OptionalPressable>
  );
}
