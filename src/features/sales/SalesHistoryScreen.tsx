import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common';
import { NoHarvestsState } from '@/features/harvests';
import type { ScreenProps } from '@/hooks/useAppNavigation';

import { SaleList } from './SaleList';

export function SalesHistoryScreen({ navigation }: ScreenProps<'SalesHistory'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('sales.history.title')}
      actions={[
        {
          icon: 'plus',
          label: t('harvests.log'),
          onPress: () => navigation.navigate('HarvestForm'),
        },
      ]}
    >
      <SaleList empty={<NoHarvestsState />} />
    </Screen>
  );
}
