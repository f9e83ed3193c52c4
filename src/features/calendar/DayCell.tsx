import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/common';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { TASK_TYPE_COLORS, type ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import type { CalendarDate, TaskType } from '@/types/records';

const DAY_STYLES = {
  selected: { surface: 'bg-primary', color: 'onPrimary', variant: 'strong' },
  today: { surface: 'bg-primaryContainer', color: 'primary', variant: 'strong' },
  adjacentMonth: { surface: 'bg-card', color: 'muted', variant: 'caption' },
  regular: { surface: 'bg-card', color: 'text', variant: 'body' },
} satisfies Record<string, { surface: string; color: ColorName; variant: TextVariant }>;

interface DayCellProps {
  date: CalendarDate;
  /** The types of the day's tasks. */
  types: readonly TaskType[];
  isSelected: boolean;
  isInAdjacentMonth: boolean;
  onSelect: (date: CalendarDate) => void;
}

function getStyleName(props: DayCellProps, today: CalendarDate): keyof typeof DAY_STYLES {
  if (props.isSelected) return 'selected';
  if (props.date === today) return 'today';
  return props.isInAdjacentMonth ? 'adjacentMonth' : 'regular';
}

export function DayCell(props: DayCellProps): ReactNode {
  const { date, types, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { surface, color, variant } = DAY_STYLES[getStyleName(props, useToday())];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(formatLongDate(date), ...types.map((type) => t(`tasks.types.${type}`)))}
      onPress={() => onSelect(date)}
      className="min-h-12 flex-1 items-center gap-0.5 pt-0.5 active:opacity-60"
    >
      <View
        className={`min-h-[34px] min-w-[34px] items-center justify-center rounded-full ${surface}`}
      >
        <Text variant={variant} color={color}>
          {Number(date.slice(8))}
        </Text>
      </View>
      <View className="max-w-8 flex-row flex-wrap justify-center gap-0.5">
        {types.map((type) => (
          <View
            key={type}
            className="h-1.5 w-1.5 rounded-full"
            style={{ backgroundColor: TASK_TYPE_COLORS[type] }}
          />
        ))}
      </View>
    </Pressable>
  );
}
