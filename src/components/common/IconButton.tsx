import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon } from './Icon';
import type { Action } from './option';

const VARIANTS = {
  filled: { surface: 'bg-input', color: 'text' },
  outlined: { surface: 'border border-border', color: 'primary' },
  plain: { surface: '', color: 'muted' },
  overlay: { surface: 'bg-onDarkTrack', color: 'onDark' },
} satisfies Record<string, { surface: string; color: ColorName }>;

export interface IconButtonProps extends Required<Action> {
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'filled',
}: IconButtonProps): ReactNode {
  const { surface, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${surface}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
