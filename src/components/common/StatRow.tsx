import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { OptionalPressable } from './Card';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
  onPress?: () => void;
}

/** A row of key figures that wraps when they do not fit. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value, color, onPress }) => (
        <OptionalPressable
          key={label}
          onPress={onPress}
          className="min-w-[30%] max-w-full grow rounded-2xl bg-input px-3.5 py-2.5"
        >
          <Text variant="figure" color={color}>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </OptionalPressable>
      ))}
    </View>
  );
}
