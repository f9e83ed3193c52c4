import { useTranslation } from 'react-i18next';

import { toCalendarMonth } from '@/domain/dates';
import { formatSeasonName } from '@/features/seasons';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that names a new batch after its crop and its season, or else this month. */
export function useBatchNameSuggestion(): (cropName: string, season?: string) => string {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useToday();
  return (cropName, season) =>
    `${cropName}, ${season ? formatSeasonName(t, season) : formatMonth(toCalendarMonth(today))}`;
}
