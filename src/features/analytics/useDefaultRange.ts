import { getPresetRange } from '@/domain/dateRanges';
import type { DateRange } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';

/** The range that Analytics opens with, and that its tile reports. */
export function useDefaultRange(): DateRange {
  return getPresetRange('sixMonths', useToday());
}
