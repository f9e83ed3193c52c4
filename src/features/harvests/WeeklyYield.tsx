import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Tile } from '@/components/common';
import { getHarvestTotals } from '@/db/queries/harvests';
import { getPeriodRange } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

function useWeeklyYieldGrams(): number | undefined {
  const range = getPeriodRange(useToday(), 'isoWeek');
  return useDatabaseQuery(getHarvestTotals, { range }).data?.marketableGrams;
}

export function WeeklyYieldCaption(): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms } = useFormatters();
  const grams = useWeeklyYieldGrams();
  if (!grams) return null;
  return (
    <Text variant="caption" color="onDark">
      {t('harvests.pickedThisWeek', { weight: formatKilograms(grams) })}
    </Text>
  );
}

export function HarvestsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatKilograms } = useFormatters();
  const grams = useWeeklyYieldGrams();
  return (
    <Tile
      icon="basket"
      iconColor="tileYellow"
      title={t('harvests.title')}
      figure={
        grams === undefined ? undefined : t('harvests.thisWeek', { weight: formatKilograms(grams) })
      }
      onPress={() => navigation.navigate('Harvests')}
    />
  );
}
