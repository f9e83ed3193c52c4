import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from './option';
import { Text } from './Text';

export interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-input">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="max-w-full grow p-1 active:opacity-70"
          >
            <View
              className={`min-h-10 justify-center rounded-[20px] border px-1 ${isSelected ? 'border-border bg-raised' : 'border-transparent bg-input'}`}
            >
              <Text
                variant={isSelected ? 'label' : 'caption'}
                color={isSelected ? 'text' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
