import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { allowLineBreaks } from '@/i18n/lineBreaks';

import { Text } from './Text';

/** A longer figure takes the next size down, so that it does not break between digits. */
const MAX_LARGE_VALUE_LENGTH = 14;

export interface SummaryCardProps extends PropsWithChildren {
  label: string;
  value: string;
  caption?: string;
  /** A ring or a picture beside the figure. */
  trailing?: ReactNode;
  figures?: readonly { label: string; value: string }[];
}

/** The green card that leads a screen with its main figure. */
export function SummaryCard({
  label,
  value,
  caption,
  trailing,
  figures,
  children,
}: SummaryCardProps): ReactNode {
  const { colors } = useTheme();
  const [largeVariant, smallVariant] = trailing
    ? (['title', 'heading'] as const)
    : (['display', 'title'] as const);
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 20, padding: 16, gap: 10 }}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="onDark">
            {label}
          </Text>
          <Text
            variant={value.length > MAX_LARGE_VALUE_LENGTH ? smallVariant : largeVariant}
            color="onDark"
          >
            {allowLineBreaks(value)}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="onDark">
              {caption}
            </Text>
          )}
          {children}
        </View>
        {trailing}
      </View>
      {figures && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          {figures.map((figure) => (
            <View key={figure.label} className="max-w-full grow">
              <Text variant="caption" color="onDark">
                {figure.label}
              </Text>
              <Text variant="strong" color="onDark">
                {figure.value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </LinearGradient>
  );
}
