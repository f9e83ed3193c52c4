import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { listSeasons } from '@/db/queries/seasonPlans';
import { findCurrentSeason } from '@/domain/seasons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { formatSeasonName } from './formatSeasonName';

export function SeasonsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: seasons } = useDatabaseQuery(listSeasons);
  const season = findCurrentSeason(seasons ?? [], useToday());
  return (
    <Tile
      icon="calendar-range"
      iconColor="tileOrange"
      title={t('seasons.title')}
      figure={seasons && (season ? formatSeasonName(t, season.name) : t('seasons.empty.title'))}
      onPress={() => navigation.navigate('Seasons')}
    />
  );
}
