import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryScreen } from '@/components/common';
import { useValidatedForm } from '@/components/forms';
import { placePlants } from '@/db/commands/planting';
import { findOnlyTunnelId, listEmptyBagIds } from '@/db/queries/bagSelection';
import { getBatchDetail } from '@/db/queries/batches';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RouteParams } from '@/types/routes';

import { BagSelectionFields } from './BagSelectionFields';
import {
  buildBagSelectionRules,
  createBagSelectionValues,
  toBagSelection,
} from './bagSelectionForm';
import { PlantingFormScreen } from './PlantingFormScreen';
import { usePlantingSubmission } from './usePlantingSubmission';

function PlacePlantsForm({
  batchId,
  plantId,
  tunnelId,
}: RouteParams['PlacePlants'] & { tunnelId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { data: batch } = useDatabaseQuery(getBatchDetail, batchId);
  const plantCount = plantId ? 1 : (batch?.unplacedCount ?? 0);
  const form = useValidatedForm(createBagSelectionValues(tunnelId), (rules, values) =>
    buildBagSelectionRules(t, rules, values),
  );
  const submission = usePlantingSubmission(form, {
    async command(transaction, output) {
      const bagIds = await listEmptyBagIds(transaction.db, toBagSelection(output));
      return { plantIds: await placePlants(transaction, { ...output, batchId, plantId, bagIds }) };
    },
  });

  return (
    <FormProvider {...form}>
      <PlantingFormScreen
        title={t('batches.unplaced.place')}
        availablePlantCount={plantCount}
        submission={submission}
      >
        <ListRow
          icon="sprout"
          title={t('batches.unplaced.count', { count: plantCount })}
          subtitle={t('batches.unplaced.placeHint')}
        />
        <BagSelectionFields />
      </PlantingFormScreen>
    </FormProvider>
  );
}

export function PlacePlantsScreen({ route }: ScreenProps<'PlacePlants'>): ReactNode {
  const { t } = useTranslation();
  const tunnelQuery = useDatabaseQuery(findOnlyTunnelId);
  return (
    <QueryScreen title={t('batches.unplaced.place')} query={tunnelQuery}>
      {(tunnelId) => <PlacePlantsForm {...route.params} tunnelId={tunnelId} />}
    </QueryScreen>
  );
}
