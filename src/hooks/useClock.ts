import { createContext } from 'react';

import type { CalendarDate, Instant } from '@/types/records';

import { useRequiredContext } from './useRequiredContext';

export const NowContext = createContext<Instant | null>(null);
export const TodayContext = createContext<CalendarDate | null>(null);

/** Returns the current time, which is updated once a minute and so can be a minute old. */
export function useNow(): Instant {
  return useRequiredContext(NowContext, 'NowContext');
}

/** Returns the current date, which changes at midnight while the app is open. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
