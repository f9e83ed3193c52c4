import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, EmptyState, ItemList, QueryView } from '@/components/common';
import { countBatchesByStatus, listBatches } from '@/db/queries/batches';
import { BATCH_STATUSES } from '@/domain/batches';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';
import type { BatchStatus } from '@/types/records';

import { BatchCard } from './BatchCard';

function BatchesByStatus({ counts }: { counts: Record<BatchStatus, number> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedStatus, setSelectedStatus] = useState<BatchStatus>();
  const firstUsedStatus = BATCH_STATUSES.find((candidate) => counts[candidate] > 0);
  const status = selectedStatus ?? firstUsedStatus ?? 'active';
  const { limit, loadMore } = usePageLimit();
  const batchesQuery = useDatabaseQuery(listBatches, status, limit);
  const options = BATCH_STATUSES.map((value) => ({
    value,
    label: joinParts(t(`common.batchStatuses.${value}`), String(counts[value])),
  }));

  return (
    <QueryView query={batchesQuery}>
      {(batches) => (
        <ItemList
          items={batches}
          getKey={(batch) => batch.id}
          renderItem={(batch) => <BatchCard batch={batch} />}
          onEndReached={loadMore}
          header={
            firstUsedStatus && (
              <ChipGroup
                isScrollable
                label={t('batches.status')}
                options={options}
                value={status}
                onChange={setSelectedStatus}
              />
            )
          }
          empty={
            <EmptyState
              scene="batch"
              title={t(`batches.empty.${firstUsedStatus ? status : 'all'}`)}
              message={t('batches.empty.message')}
              action={{
                label: t('common.addBatch'),
                onPress: () => navigation.navigate('BatchForm'),
              }}
            />
          }
        />
      )}
    </QueryView>
  );
}

/** The body of the Farm tab's Batches segment. */
export function BatchList(): ReactNode {
  const countsQuery = useDatabaseQuery(countBatchesByStatus);
  return (
    <QueryView query={countsQuery}>{(counts) => <BatchesByStatus counts={counts} />}</QueryView>
  );
}
