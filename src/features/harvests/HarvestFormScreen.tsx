import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { getHarvestDefaults, type HarvestContext } from '@/db/queries/harvestDefaults';
import { getPicking } from '@/db/queries/harvests';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsWorkerMode } from '@/hooks/useStore';

import { toEditValues, toNewValues } from './harvestFormValues';
import { PickingForm } from './PickingForm';

function NewPickingForm({ context }: { context: HarvestContext }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isWorkerMode = useIsWorkerMode();
  const defaultsQuery = useDatabaseQuery(getHarvestDefaults, context);
  return (
    <QueryScreen title={t('harvests.log')} query={defaultsQuery}>
      {(defaults) => <PickingForm defaultValues={toNewValues(defaults, today, isWorkerMode)} />}
    </QueryScreen>
  );
}

function StoredPickingForm({ pickingId }: { pickingId: string }): ReactNode {
  const { t } = useTranslation();
  const pickingQuery = useDatabaseQuery(getPicking, pickingId);
  return (
    <QueryScreen title={t('harvests.edit')} query={pickingQuery}>
      {(picking) => <PickingForm pickingId={pickingId} defaultValues={toEditValues(picking)} />}
    </QueryScreen>
  );
}

export function HarvestFormScreen({ route }: ScreenProps<'HarvestForm'>): ReactNode {
  const { pickingId, ...context } = route.params ?? {};
  return pickingId ? (
    <StoredPickingForm pickingId={pickingId} />
  ) : (
    <NewPickingForm context={context} />
  );
}
