import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoMatchState, QueryView, Screen } from '@/components/common';
import { DateRangeFilter } from '@/components/forms';
import { TunnelFilter } from '@/components/records';
import { getHarvestTotals, hasHarvests } from '@/db/queries/harvests';
import { getPresetRange } from '@/domain/dateRanges';
import type { DateRange } from '@/domain/dates';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';
import { joinParts } from '@/i18n/formatters';

import { NoHarvestsState } from './NoHarvestsState';
import { PickingList } from './PickingList';
import { RevenueCard } from './RevenueCard';

export function HarvestsScreen({ route, navigation }: ScreenProps<'Harvests'>): ReactNode {
  const { t } = useTranslation();
  const batchId = route.params?.batchId;
  const batch = useRecord('batch', batchId);
  const today = useToday();
  const defaultRange = getPresetRange(batchId ? 'allTime' : 'threeMonths', today);
  const [range = defaultRange, setRange] = useState<DateRange>();
  const [tunnelId, setTunnelId] = useState<string | null>(null);
  const filter = { range, batchId, tunnelId: tunnelId ?? undefined };
  const { data: totals } = useDatabaseQuery(getHarvestTotals, filter);
  const hasHarvestsQuery = useDatabaseQuery(hasHarvests);

  const header = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <DateRangeFilter value={range} onChange={setRange} />
        <TunnelFilter value={tunnelId} onChange={setTunnelId} />
      </View>
      {totals && (
        <RevenueCard label={joinParts(t('harvests.totalRevenue'), batch?.name)} totals={totals} />
      )}
    </>
  );
  return (
    <Screen
      title={t('harvests.title')}
      actions={[
        {
          icon: 'plus',
          label: t('harvests.log'),
          onPress: () => navigation.navigate('HarvestForm', { batchId }),
        },
      ]}
    >
      <QueryView query={hasHarvestsQuery}>
        {(hasAnyHarvest) => (
          <PickingList
            filter={filter}
            header={hasAnyHarvest && header}
            empty={hasAnyHarvest ? <NoMatchState /> : <NoHarvestsState batchId={batchId} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
