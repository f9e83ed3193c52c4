import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { getTypography, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const text = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <NativeText
      {...props}
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[getTypography(variant, text), { color: colors[color], minWidth: 0 }, style]}
    />
  );
}
