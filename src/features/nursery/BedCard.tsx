import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton, ListRow, ProgressBar } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { BedSummary } from '@/db/queries/nursery';
import { countExcessSeedlings } from '@/domain/nursery';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { SowingRow } from './SowingRow';

/** A merge can leave seedlings in a deleted bed. Only its sowings open then. */
export function BedCard({ bed }: { bed: BedSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: bedId, name, capacity, seedlingCount } = bed;
  const excessCount = countExcessSeedlings(bed);
  return (
    <Card className="gap-2 px-3.5 pb-3 pt-2">
      <ListRow
        variant="plain"
        icon="dots-grid"
        title={name}
        subtitle={t('nursery.bed.occupancy', { seedlingCount, capacity })}
        trailing={
          bed.deleted ? (
            <Badge tone="warning" icon="call-split" label={t('common.deleted')} />
          ) : (
            <SyncMark recordId={bedId} />
          )
        }
        onPress={bed.deleted ? undefined : () => navigation.navigate('NurseryBed', { bedId })}
        control={
          !bed.deleted && (
            <IconButton
              icon="plus"
              variant="outlined"
              label={t('nursery.bed.sowIn', { name })}
              onPress={() => navigation.navigate('SowingForm', { bedId })}
            />
          )
        }
      />
      <ProgressBar
        ratio={seedlingCount / capacity}
        color={excessCount > 0 ? 'warning' : 'primary'}
      />
      {excessCount > 0 && (
        <Badge tone="warning" icon="alert" label={t('nursery.bed.overCapacity', { excessCount })} />
      )}
      {bed.sowings.map((sowing) => (
        <SowingRow key={sowing.id} sowing={sowing} variant="plain" />
      ))}
    </Card>
  );
}
