import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PeriodStepperProps {
  /** The name of the shown month, week or year. */
  label: string;
  onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({ label, onStep }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-3xl bg-input">
      <IconButton icon="chevron-left" label={t('common.previous')} onPress={() => onStep(-1)} />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {label}
      </Text>
      <IconButton icon="chevron-right" label={t('common.next')} onPress={() => onStep(1)} />
    </View>
  );
}
