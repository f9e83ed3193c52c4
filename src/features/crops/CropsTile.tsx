import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { listCrops } from '@/db/queries/crops';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function CropsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: crops } = useDatabaseQuery(listCrops);
  return (
    <Tile
      icon="sprout"
      iconColor="tileGreen"
      title={t('crops.title')}
      figure={crops && t('crops.count', { count: crops.length })}
      onPress={() => navigation.navigate('Crops')}
    />
  );
}
