import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName, Tone } from '@/theme/colors';

import { OptionalPressable } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** A picture instead of `icon`. */
  leading?: ReactNode;
  /** A figure at the end of the row. It wraps below the title when both do not fit. */
  value?: string;
  valueColor?: ColorName;
  /** Badges and marks that wrap like `value`. */
  trailing?: ReactNode;
  /** A control of its own, outside the pressable area. */
  control?: ReactNode;
  variant?: 'card' | 'plain';
  /** Defaults to true for a pressable card that ends in nothing else. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, tone, leading, value, valueColor, trailing, control, onPress } =
    props;
  const isCard = props.variant !== 'plain';
  const hasChevron =
    props.hasChevron ?? (isCard && Boolean(onPress) && !value && !trailing && !control);
  return (
    <View
      className={`flex-row items-center ${isCard ? 'rounded-2xl border border-border bg-card' : ''}`}
    >
      <OptionalPressable
        onPress={onPress}
        className={`min-h-14 flex-1 flex-row items-center gap-3 ${isCard ? 'px-3.5 py-3' : 'py-1.5'}`}
      >
        {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink grow basis-36">
            <Text variant="strong">{title}</Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
          {Boolean(value) && (
            <Text variant="strong" color={valueColor} className="shrink">
              {value}
            </Text>
          )}
        </View>
        {hasChevron && <Icon name="chevron-right" color="muted" />}
      </OptionalPressable>
      {Boolean(control) && <View className={isCard ? 'pr-3' : 'pl-2'}>{control}</View>}
    </View>
  );
}
