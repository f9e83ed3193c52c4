import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { TONES, type Tone } from '@/theme/colors';

import { OptionalPressable } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  title: string;
  message?: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

export function Banner({ title, message, icon, tone, onPress }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className="rounded-2xl"
      style={{ backgroundColor: colors[background] }}
    >
      <OptionalPressable
        onPress={onPress}
        className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5"
      >
        <Icon name={icon} size={24} color={foreground} />
        <View className="flex-1">
          <Text variant="strong" color={foreground}>
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-right" size={20} color={foreground} />}
      </OptionalPressable>
    </View>
  );
}
