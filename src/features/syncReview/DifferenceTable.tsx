import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import type { Instant } from '@/types/records';

import type { FieldComparison } from './recordDescriber';

const COLUMNS = [
  { side: 'current', color: 'primary', background: 'bg-primaryContainer' },
  { side: 'other', color: 'warning', background: 'bg-warningContainer' },
] as const;

interface DifferenceTableProps {
  differences: readonly FieldComparison[];
  savedAt: { current: Instant; other: Instant };
}

export function DifferenceTable({ differences, savedAt }: DifferenceTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <View className="gap-3 py-1">
      <View className="flex-row gap-1.5 border-y border-border py-3">
        {COLUMNS.map(({ side, color }) => (
          <View key={side} className="flex-1 px-2">
            <Text variant="strong" color={color}>
              {t(`syncReview.conflict.${side}`)}
            </Text>
            <Text variant="caption" color="muted">
              {formatInstant(savedAt[side])}
            </Text>
          </View>
        ))}
      </View>
      {differences.map((field, index) => (
        <View key={index} className="gap-1.5">
          <Text variant="caption" color="muted" className="px-2">
            {field.label}
          </Text>
          <View className="flex-row gap-1.5">
            {COLUMNS.map(({ side, color, background }) => (
              <View
                key={side}
                className={`min-w-[40%] shrink grow rounded-xl px-2 py-3.5 ${background}`}
              >
                <Text
                  variant="label"
                  color={color}
                  className="min-w-24"
                  accessibilityHint={t(`syncReview.conflict.${side}`)}
                >
                  {field[`${side}Text`]}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
      {differences.length === 0 && (
        <Text color="muted" className="px-2">
          {t('syncReview.conflict.noDifference')}
        </Text>
      )}
    </View>
  );
}
