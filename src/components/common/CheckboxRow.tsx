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

/** The row only widens the touch target. Screen readers use the checkbox itself. */
export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center">
      <Checkbox
        aria-label={label}
        value={isChecked}
        onValueChange={onChange}
        hitSlop={12}
        color={isChecked ? colors.gradientEnd : colors.muted}
        style={{ width: 24, height: 24, borderRadius: 6 }}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isChecked)}
        className="min-h-12 flex-1 justify-center py-1 pl-3 active:opacity-60"
      >
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
