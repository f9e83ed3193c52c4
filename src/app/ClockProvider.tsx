import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { MINUTE_MS, toCalendarDate, toInstant } from '@/domain/dates';
import { NowContext, TodayContext } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';

/** Reads the clock at the start of each minute, and when the app returns to the foreground. */
export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, device } = useServices();
  const [reading, setReading] = useState(() => ({ nowMs: clock.now() }));

  useEffect(() => {
    const readClock = (): void => setReading({ nowMs: clock.now() });
    const timer = setTimeout(readClock, MINUTE_MS - (reading.nowMs % MINUTE_MS));
    const unsubscribe = device.subscribeToForeground(readClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, device, reading]);

  return (
    <NowContext value={toInstant(reading.nowMs)}>
      <TodayContext value={toCalendarDate(reading.nowMs)}>{children}</TodayContext>
    </NowContext>
  );
}
