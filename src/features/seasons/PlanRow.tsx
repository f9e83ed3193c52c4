import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { SyncMark } from '@/components/records';
import type { SeasonPlanSummary } from '@/db/queries/seasonPlans';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PlanRow({ plan }: { plan: SeasonPlanSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { batchedBags, targetBags } = plan;
  return (
    <ListRow
      leading={<CropPicture illustration={plan.crop?.illustration} />}
      title={plan.crop?.name ?? t('common.crop')}
      subtitle={t('seasons.batchedBags', { batchedBags, targetBags })}
      trailing={<SyncMark recordId={plan.id} />}
      hasChevron
      onPress={() => navigation.navigate('SeasonPlan', { planId: plan.id })}
    />
  );
}
