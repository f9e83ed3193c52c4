import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

import { Icon } from './Icon';
import type { Action } from './option';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-button', color: 'onButton' },
  secondary: { background: 'bg-input', color: 'text' },
  destructive: { background: 'bg-errorContainer', color: 'error' },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-[26px] px-5 py-2 active:opacity-70 ${background} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function TextButton({
  label,
  icon,
  onPress,
  className = '',
}: Action & { className?: string }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center gap-1.5 active:opacity-60 ${className}`}
    >
      {icon && <Icon name={icon} size={18} color="primary" />}
      <Text variant="label" color="primary" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
