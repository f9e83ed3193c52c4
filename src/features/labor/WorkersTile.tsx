import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { countWorkers } from '@/db/queries/workers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function WorkersTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: workerCount } = useDatabaseQuery(countWorkers);
  return (
    <Tile
      icon="account-group"
      iconColor="tileOrange"
      title={t('labor.title')}
      figure={
        workerCount === undefined ? undefined : t('labor.workerCount', { count: workerCount })
      }
      onPress={() => navigation.navigate('Workers')}
    />
  );
}
