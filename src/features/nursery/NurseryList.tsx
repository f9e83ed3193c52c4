import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ItemList, QueryView, StatRow } from '@/components/common';
import { listBeds, type BedSummary } from '@/db/queries/nursery';
import { sumBy } from '@/domain/collections';
import { countFreeCapacity, countRemainingSeedlings, isReadyToTransplant } from '@/domain/nursery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { BedCard } from './BedCard';

function NurseryTotals({ beds }: { beds: BedSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const readySowings = beds
    .flatMap((bed) => bed.sowings)
    .filter((sowing) => isReadyToTransplant(sowing, today));
  return (
    <StatRow
      stats={[
        {
          label: t('nursery.seedlings'),
          value: formatNumber(sumBy(beds, (bed) => bed.seedlingCount)),
        },
        {
          label: t('nursery.ready'),
          value: formatNumber(sumBy(readySowings, countRemainingSeedlings)),
        },
        { label: t('nursery.freeSpace'), value: formatNumber(sumBy(beds, countFreeCapacity)) },
      ]}
    />
  );
}

/** The body of the Farm tab's Nursery segment. */
export function NurseryList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bedsQuery = useDatabaseQuery(listBeds);
  return (
    <QueryView query={bedsQuery}>
      {(beds) => (
        <ItemList
          items={beds}
          getKey={(bed) => bed.id}
          renderItem={(bed) => <BedCard bed={bed} />}
          header={beds.length > 0 && <NurseryTotals beds={beds} />}
          empty={
            <EmptyState
              scene="nursery"
              title={t('nursery.empty.title')}
              message={t('nursery.empty.message')}
              action={{
                label: t('nursery.bed.add'),
                onPress: () => navigation.navigate('NurseryBedForm'),
              }}
            />
          }
        />
      )}
    </QueryView>
  );
}
