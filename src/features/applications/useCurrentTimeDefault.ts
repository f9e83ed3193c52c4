import { useEffect, useRef } from 'react';

import { toCalendarDate, toTimeOfDay } from '@/domain/dates';
import { useNow } from '@/hooks/useClock';

import type { TankForm } from './tankValues';

/**
 * Moves the date and time with the clock until either is picked. Otherwise a form that was opened
 * before spraying and saved after it would end both intervals early.
 */
export function useCurrentTimeDefault(form: TankForm, isEnabled: boolean): void {
  const now = useNow();
  const previousNowRef = useRef(now);
  useEffect(() => {
    const { date, time } = form.getValues();
    const previousNow = previousNowRef.current;
    const isDefault = date === toCalendarDate(previousNow) && time === toTimeOfDay(previousNow);
    if (!isEnabled || !isDefault || now === previousNow) return;
    previousNowRef.current = now;
    form.setValue('date', toCalendarDate(now));
    form.setValue('time', toTimeOfDay(now));
  }, [form, isEnabled, now]);
}
