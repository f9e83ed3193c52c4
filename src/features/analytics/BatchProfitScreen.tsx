import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  QueryScreen,
  QueryView,
  Screen,
  SegmentedControl,
  Skeleton,
  Text,
  type IconButtonProps,
} from '@/components/common';
import { getBatchProfit } from '@/db/queries/batchProfits';
import {
  listProfitEntries,
  PROFIT_PARTS,
  type ProfitEntry,
  type ProfitPart,
} from '@/db/queries/profitEntries';
import { CostRow } from '@/features/expenses';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { getBatchLabel } from '@/reports/profitLabels';

import { BatchProfitSummary } from './BatchProfitSummary';
import { RevenueRow } from './RevenueRow';

function getEntryPart(entry: ProfitEntry): ProfitPart {
  if (entry.type === 'picking') return 'revenue';
  return entry.share ? 'tunnelShare' : 'linkedCost';
}

function renderEntry(entry: ProfitEntry): ReactNode {
  if (entry.type === 'picking') return <RevenueRow picking={entry.picking} />;
  return <CostRow cost={entry.cost} share={entry.share} />;
}

export function BatchProfitScreen({ route, navigation }: ScreenProps<'BatchProfit'>): ReactNode {
  const { t } = useTranslation();
  const { batchId } = route.params;
  const [part, setPart] = useState<ProfitPart>('revenue');
  const { limit, loadMore } = usePageLimit();
  const profitQuery = useDatabaseQuery(getBatchProfit, batchId);
  const entriesQuery = useDatabaseQuery(listProfitEntries, batchId, part, limit);
  const addExpenseAction: IconButtonProps = {
    icon: 'plus',
    label: t('expenses.add'),
    onPress: () => navigation.navigate('ExpenseForm', { batchId }),
  };
  const logHarvestAction = {
    label: t('harvests.log'),
    onPress: () => navigation.navigate('HarvestForm', { batchId }),
  };
  const emptyStates = {
    revenue: { scene: 'harvest', action: logHarvestAction },
    linkedCost: { scene: 'receipt', action: addExpenseAction },
    tunnelShare: { scene: 'tunnel' },
  } as const;

  return (
    <QueryScreen title={t('analytics.profit')} query={profitQuery}>
      {(profit) => (
        <Screen title={getBatchLabel(t, profit.batch)} actions={[addExpenseAction]}>
          <QueryView query={entriesQuery}>
            {(entries) => (
              <ItemList
                // While `part` loads, the query still holds the entries of the previous one.
                items={entries.filter((entry) => getEntryPart(entry) === part)}
                getKey={(entry) => entry.id}
                getItemType={(entry) => entry.type}
                renderItem={renderEntry}
                onEndReached={loadMore}
                header={
                  <>
                    <BatchProfitSummary profit={profit} />
                    <SegmentedControl
                      label={t('analytics.profit')}
                      options={PROFIT_PARTS.map((value) => ({
                        value,
                        label: t(`analytics.parts.${value}`),
                      }))}
                      value={part}
                      onChange={setPart}
                    />
                    {part === 'tunnelShare' && (
                      <Text variant="caption" color="muted" className="px-1">
                        {t('analytics.tunnelShareHint')}
                      </Text>
                    )}
                  </>
                }
                empty={
                  entriesQuery.isPlaceholderData ? (
                    <Skeleton />
                  ) : (
                    <EmptyState
                      isCompact
                      title={t(`analytics.emptyParts.${part}`)}
                      {...emptyStates[part]}
                    />
                  )
                }
              />
            )}
          </QueryView>
        </Screen>
      )}
    </QueryScreen>
  );
}
