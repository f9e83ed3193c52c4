import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { TONES, type Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1"
        style={{ backgroundColor: colors[background] }}
      >
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="smallLabel" color={foreground} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
