import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { countSprays } from '@/db/queries/applicationLines';
import { getPresetRange } from '@/domain/dateRanges';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function RegistersTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: sprayCount } = useDatabaseQuery(
    countSprays,
    getPresetRange('thisMonth', useToday()),
  );
  return (
    <Tile
      icon="book-open-variant"
      iconColor="tileBlue"
      title={t('registers.title')}
      figure={
        sprayCount === undefined ? undefined : t('registers.spraysThisMonth', { count: sprayCount })
      }
      onPress={() => navigation.navigate('Registers')}
    />
  );
}
