import type { ReactElement, ReactNode } from 'react';

import { ItemList, QueryView } from '@/components/common';
import { listPickings, type HarvestFilter } from '@/db/queries/harvests';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { PickingRow, type PickingRowProps } from './PickingRow';

interface PickingListProps extends Pick<PickingRowProps, 'destination'> {
  filter: HarvestFilter;
  header: ReactNode;
  empty: ReactElement;
}

export function PickingList({ filter, destination, ...listProps }: PickingListProps): ReactNode {
  const { limit, loadMore } = usePageLimit();
  const pickingsQuery = useDatabaseQuery(listPickings, filter, limit);
  return (
    <QueryView query={pickingsQuery}>
      {(pickings) => (
        <ItemList
          {...listProps}
          items={pickings}
          getKey={(picking) => picking.latestLineId}
          renderItem={(picking) => <PickingRow picking={picking} destination={destination} />}
          onEndReached={loadMore}
        />
      )}
    </QueryView>
  );
}
