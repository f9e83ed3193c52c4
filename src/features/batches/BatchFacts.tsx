import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailList } from '@/components/common';
import type { BatchDetail } from '@/db/queries/batches';
import { formatSeasonName } from '@/features/seasons';
import { useFormatters } from '@/hooks/useFormatters';

export function BatchFacts({ batch }: { batch: BatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { sowDate, transplantDate, firstPlantedOn, plannedBags, seasonPlan } = batch;
  return (
    <DetailList
      details={[
        { label: t('batches.sowDate'), value: sowDate && formatDate(sowDate) },
        { label: t('batches.transplantDate'), value: transplantDate && formatDate(transplantDate) },
        { label: t('batches.plantedOn'), value: firstPlantedOn && formatDate(firstPlantedOn) },
        {
          label: t('batches.plannedBags'),
          value: plannedBags !== null && formatNumber(plannedBags),
        },
        { label: t('batches.seedLot'), value: batch.seedLot },
        { label: t('seasons.season'), value: seasonPlan && formatSeasonName(t, seasonPlan.season) },
      ]}
    />
  );
}
