import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { listWeeklyVolumes } from '@/db/queries/irrigation';
import { getPeriodRange } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { sumWeekVolume } from './weeklyVolumes';

export function WaterTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLitres } = useFormatters();
  const range = getPeriodRange(useToday(), 'isoWeek');
  const { data: volumes } = useDatabaseQuery(listWeeklyVolumes, { range, tunnelId: null });
  const volume = volumes && formatLitres(sumWeekVolume(volumes, range.startDate));
  return (
    <Tile
      icon="water"
      iconColor="tileBlue"
      title={t('water.title')}
      figure={volume && t('water.volumeThisWeek', { volume })}
      onPress={() => navigation.navigate('Water')}
    />
  );
}
