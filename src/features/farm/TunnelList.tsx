import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ItemList, QueryView, StatRow } from '@/components/common';
import { listTunnelSummaries, type TunnelSummary } from '@/db/queries/tunnels';
import { countEmptyBags } from '@/domain/bagGrid';
import { sumBy } from '@/domain/collections';
import { useClosedTunnelIds } from '@/features/safety';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { TunnelCard } from './TunnelCard';

function FarmTotals({ tunnels }: { tunnels: TunnelSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatTotal = (getCount: (tunnel: TunnelSummary) => number): string =>
    formatNumber(sumBy(tunnels, getCount));
  return (
    <StatRow
      stats={[
        { label: t('farm.totals.plants'), value: formatTotal((tunnel) => tunnel.plantCount) },
        { label: t('farm.totals.emptyBags'), value: formatTotal(countEmptyBags) },
        { label: t('farm.totals.needCare'), value: formatTotal((tunnel) => tunnel.needCareCount) },
      ]}
    />
  );
}

export function TunnelList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tunnelsQuery = useDatabaseQuery(listTunnelSummaries);
  const closedTunnelIds = useClosedTunnelIds();
  return (
    <QueryView query={tunnelsQuery}>
      {(tunnels) => (
        <ItemList
          items={tunnels}
          getKey={(tunnel) => tunnel.id}
          header={tunnels.length > 0 && <FarmTotals tunnels={tunnels} />}
          empty={
            <EmptyState
              scene="tunnel"
              title={t('farm.empty.title')}
              message={t('farm.empty.message')}
              action={{
                label: t('common.addTunnel'),
                onPress: () => navigation.navigate('TunnelForm'),
              }}
            />
          }
          renderItem={(tunnel) => (
            <TunnelCard
              tunnel={tunnel}
              isClosed={closedTunnelIds.has(tunnel.id)}
              onPress={() => navigation.navigate('Tunnel', { tunnelId: tunnel.id })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
