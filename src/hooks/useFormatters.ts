import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/i18n/formatters';
import type { Language } from '@/types/records';

import { useToday } from './useClock';
import { useFarmProfile } from './useFarm';
import { useAppSelector } from './useStore';

/** `language` defaults to the app's. A report can be exported in another. */
export function useFormatters(language?: Language): Formatters {
  const { t } = useTranslation(undefined, { lng: language });
  const today = useToday();
  const { currency } = useFarmProfile();
  const unitSystem = useAppSelector((state) => state.settings.unitSystem);
  return useMemo(
    () => createFormatters({ t, today, currency, unitSystem }),
    [t, today, currency, unitSystem],
  );
}
