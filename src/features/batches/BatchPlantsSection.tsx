import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  EmptyState,
  ListRow,
  Section,
  StatRow,
  TextButton,
} from '@/components/common';
import { StageBar, StageLegend } from '@/components/records';
import type { BatchSummary } from '@/db/queries/batches';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTunnelName } from '@/i18n/formatters';

import { useBatchLinks } from './useBatchLinks';

/** The batch's plants by health, stage and tunnel, or the ways to add the first ones. */
export function BatchPlantsSection({ batch }: { batch: BatchSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const links = useBatchLinks(batch.id);

  if (batch.plantCount === 0) {
    if (batch.status === 'completed') return null;
    return (
      <Card>
        <EmptyState
          isCompact
          scene="seedling"
          title={t('batches.noPlants.title')}
          message={t('batches.noPlants.message')}
          action={links.assignBags}
        >
          <TextButton {...links.addUnplacedPlants} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <Section
        title={t('batches.plants')}
        action={{
          label: t('batches.allPlants'),
          onPress: () => navigation.navigate('BatchPlants', { batchId: batch.id }),
        }}
      >
        <StatRow
          stats={[
            batch.livingCount > 0
              ? { label: t('batches.growing'), value: formatNumber(batch.livingCount) }
              : { label: t('batches.planted'), value: formatNumber(batch.plantCount) },
            {
              label: t('farm.totals.needCare'),
              value: formatNumber(batch.needCareCount),
              color: batch.needCareCount > 0 ? 'warning' : 'text',
            },
            { label: t('batches.dead'), value: formatNumber(batch.deadCount) },
          ]}
        />
        {batch.livingCount > 0 && (
          <Card>
            <StageBar stageCounts={batch.stageCounts} />
            <StageLegend stageCounts={batch.stageCounts} />
          </Card>
        )}
        {batch.unplacedCount > 0 && (
          <Banner
            tone="info"
            icon="tray-arrow-down"
            title={t('batches.unplaced.count', { count: batch.unplacedCount })}
            message={t('batches.unplaced.place')}
            onPress={() => navigation.navigate('PlacePlants', { batchId: batch.id })}
          />
        )}
      </Section>
      {batch.tunnels.length > 0 && (
        <Section
          title={t('batches.tunnels')}
          action={batch.status !== 'completed' && links.assignBags}
        >
          {batch.tunnels.map((tunnel) => (
            <ListRow
              key={tunnel.id}
              icon="greenhouse"
              title={formatTunnelName(tunnel)}
              subtitle={t('batches.plantedCount', { count: tunnel.plantCount })}
              onPress={() => navigation.navigate('BagGrid', { tunnelId: tunnel.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
