import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';

interface AmountLineProps {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

/** One line of a sum. */
export function AmountLine({ label, amountCents, isTotal = false }: AmountLineProps): ReactNode {
  const { formatMoney } = useFormatters();
  const totalColor = amountCents < 0 ? 'error' : 'primary';
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 ${isTotal ? 'border-t border-border pt-2' : ''}`}
    >
      <Text
        variant={isTotal ? 'strong' : 'caption'}
        color={isTotal ? 'text' : 'muted'}
        className="shrink"
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'figure' : 'label'}
        color={isTotal ? totalColor : 'text'}
        className="shrink grow text-right"
      >
        {formatMoney(amountCents)}
      </Text>
    </View>
  );
}
