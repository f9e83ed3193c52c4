import { getPresetRange } from '@/domain/dateRanges';
import type { RegisterFilter } from '@/domain/registers';
import { useToday } from '@/hooks/useClock';

export const DEFAULT_PRESET = 'threeMonths';

export function useDefaultFilter(): RegisterFilter {
  return { range: getPresetRange(DEFAULT_PRESET, useToday()), tunnelId: null };
}
