import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ProgressRing, SummaryCard } from '@/components/common';
import type { TunnelSummary } from '@/db/queries/tunnels';
import { countEmptyBags } from '@/domain/bagGrid';
import { SafetyBanners } from '@/features/safety';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { describeDimensions, describeOccupancy } from './descriptions';
import { TunnelBatchRow } from './TunnelBatchRow';
import { TunnelShortcuts } from './TunnelShortcuts';

/** The part of the tunnel screen above its rows. */
export function TunnelOverview({ tunnel }: { tunnel: TunnelSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { id: tunnelId, bagCount, plantedBagCount, plantCount, needCareCount } = tunnel;
  const plantedRatio = plantedBagCount / bagCount;
  const emptyBagCount = countEmptyBags(tunnel);
  return (
    <>
      <SafetyBanners target={{ targetType: 'tunnel', targetId: tunnelId }} />
      {tunnel.deleted && (
        <Banner
          tone="warning"
          icon="call-split"
          title={t('farm.tunnel.deleted.title')}
          message={t('farm.tunnel.deleted.message')}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      <SummaryCard
        label={joinParts(t('common.tunnel'), describeDimensions(formatters, tunnel))}
        value={t('common.plantCount', { count: plantCount })}
        caption={joinParts(
          describeOccupancy(t, tunnel),
          needCareCount > 0 && t('farm.needCare', { count: needCareCount }),
        )}
        trailing={
          bagCount > 0 && (
            <ProgressRing
              isOnGradient
              size={72}
              ratio={plantedRatio}
              label={formatters.formatPercent(plantedRatio)}
            />
          )
        }
      />
      <TunnelShortcuts tunnelId={tunnelId} />
      {tunnel.batches.map((batch) => (
        <TunnelBatchRow key={batch.id} batch={batch} />
      ))}
      {emptyBagCount > 0 && (
        <Banner
          tone="primary"
          icon="sprout"
          title={t('farm.plantEmptyBags', { count: emptyBagCount })}
          onPress={() => navigation.navigate('AssignBags', { tunnelId })}
        />
      )}
    </>
  );
}
