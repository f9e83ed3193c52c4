import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

export interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  className?: string;
}

/** A button when it has `onPress`, and a plain view otherwise. */
export function OptionalPressable({ onPress, className = '', children }: CardProps): ReactNode {
  if (!onPress) return <View className={className}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}

/** `className` replaces the default padding and gap. */
export function Card({ className = 'gap-3 p-3.5', ...props }: CardProps): ReactNode {
  return (
    <OptionalPressable
      {...props}
      className={`rounded-2xl border border-border bg-card ${className}`}
    />
  );
}
