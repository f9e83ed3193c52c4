import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

export interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The row is the control, so the box inside it takes no touch and no focus. */
const DECORATIVE = { 'aria-hidden': true, inert: true, pointerEvents: 'none' } as const;

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <View {...DECORATIVE}>
        <Checkbox
          value={isChecked}
          color={isChecked ? colors.gradientEnd : colors.muted}
          style={{ width: 24, height: 24, borderRadius: 6, backgroundColor: colors.card }}
        />
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
