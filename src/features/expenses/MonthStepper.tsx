import type { ReactNode } from 'react';

import { PeriodStepper } from '@/components/common';
import { shiftMonth } from '@/domain/calendarMonths';
import type { CalendarMonth } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';

export interface MonthStepperProps {
  month: CalendarMonth;
  onChangeMonth: (month: CalendarMonth) => void;
}

export function MonthStepper({ month, onChangeMonth }: MonthStepperProps): ReactNode {
  const { formatMonth } = useFormatters();
  return (
    <PeriodStepper
      label={formatMonth(month)}
      onStep={(direction) => onChangeMonth(shiftMonth(month, direction))}
    />
  );
}
