import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Option } from './option';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** A `button` chip opens a picker, and shows an arrow. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  onPress: () => void;
}

export function Chip({
  label,
  isSelected = false,
  role = 'button',
  icon,
  onPress,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onButton' : 'text';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl px-4 py-1 active:opacity-70 ${isSelected ? 'bg-button' : 'bg-input'}`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={isSelected ? 'label' : 'caption'} color={color} className="shrink">
        {label}
      </Text>
      {role === 'button' && <Icon name="chevron-down" size={18} color={color} />}
    </Pressable>
  );
}

export interface ChipGroupProps<Value extends string> {
  label: string;
  options: readonly (Option<Value> & { icon?: IconName })[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Keeps the chips on one line that scrolls sideways, instead of wrapping them. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${isScrollable ? '' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
