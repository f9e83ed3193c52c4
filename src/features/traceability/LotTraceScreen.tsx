import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ItemList, ListRow, QueryView, Screen, Section } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { SyncMark } from '@/components/records';
import { getLotTrace, type ReachedPicking } from '@/db/queries/lotTraces';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';
import { formatBuyerName } from '@/reports/traceSteps';

import { LotReach } from './LotReach';

function ReachedPickingRow({ picking }: { picking: ReachedPicking }): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms, formatRelativeDate } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<CropPicture illustration={picking.illustration} />}
      title={picking.traceCode}
      subtitle={[
        joinParts(formatRelativeDate(picking.date), picking.batchName),
        formatBuyerName(t, picking.buyerId, picking.buyerName),
      ].join('\n')}
      value={formatKilograms(picking.marketableGrams)}
      trailing={<SyncMark recordId={picking.latestLineId} />}
      onPress={() => navigation.push('Trace', { pickingId: picking.pickingId })}
    />
  );
}

export function LotTraceScreen({ route }: ScreenProps<'LotTrace'>): ReactNode {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit();
  const traceQuery = useDatabaseQuery(getLotTrace, route.params.lotId, limit);
  return (
    <Screen title={t('traceability.lot.title')}>
      <QueryView query={traceQuery}>
        {(trace) => (
          <ItemList
            items={trace.pickings}
            header={
              <>
                <LotReach {...trace} />
                {trace.pickings.length > 0 && <Section title={t('harvests.title')} />}
              </>
            }
            getKey={(picking) => picking.latestLineId}
            renderItem={(picking) => <ReachedPickingRow picking={picking} />}
            empty={
              <EmptyState
                scene="harvest"
                title={t('traceability.lot.emptyTitle')}
                message={t('traceability.lot.emptyMessage')}
              />
            }
            onEndReached={loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}
