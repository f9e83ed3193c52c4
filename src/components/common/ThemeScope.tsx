import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Sets the CSS variables behind the colour classes. Every modal is a new root and needs one. */
export function ThemeScope({
  className,
  children,
}: PropsWithChildren<{ className: string }>): ReactNode {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]))),
    [colors],
  );
  return (
    <View className={className} style={variables}>
      {children}
    </View>
  );
}
