import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/common';

import { PickingList } from './PickingList';
import { UnpricedBanner } from './UnpricedBanner';

export function UnpricedHarvestsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('harvests.unpriced.title')}>
      <PickingList
        filter={{ isAwaitingPrice: true }}
        destination="HarvestForm"
        header={<UnpricedBanner />}
        empty={<EmptyState scene="allDone" title={t('harvests.unpriced.empty')} />}
      />
    </Screen>
  );
}
