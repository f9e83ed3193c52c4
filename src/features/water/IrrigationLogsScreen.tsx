import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemList, NoMatchState, QueryView, Screen } from '@/components/common';
import { DateRangeFilter } from '@/components/forms';
import { TunnelFilter } from '@/components/records';
import { listIrrigationLogs } from '@/db/queries/irrigation';
import { getPresetRange } from '@/domain/dateRanges';
import type { DateRange } from '@/domain/dates';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { IrrigationRow } from './IrrigationRow';
import { NoIrrigationState } from './NoIrrigationState';
import { useIrrigationAction } from './useIrrigationAction';

export function IrrigationLogsScreen({ route }: ScreenProps<'IrrigationLogs'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState<DateRange | null>(null);
  const [tunnelId, setTunnelId] = useState(route.params?.tunnelId ?? null);
  const { limit, loadMore } = usePageLimit();
  const logsQuery = useDatabaseQuery(listIrrigationLogs, { range, tunnelId }, limit);
  const isFiltered = Boolean(range ?? tunnelId) || logsQuery.isPlaceholderData;
  const filters = (
    <View className="flex-row flex-wrap gap-2">
      <DateRangeFilter value={range ?? getPresetRange('allTime', today)} onChange={setRange} />
      <TunnelFilter value={tunnelId} onChange={setTunnelId} />
    </View>
  );

  return (
    <Screen title={t('water.logs')} actions={[useIrrigationAction(tunnelId ?? undefined)]}>
      <QueryView query={logsQuery}>
        {(logs) => (
          <ItemList
            items={logs}
            getKey={(log) => log.id}
            renderItem={(log) => <IrrigationRow log={log} />}
            onEndReached={loadMore}
            header={(isFiltered || logs.length > 0) && filters}
            empty={isFiltered ? <NoMatchState /> : <NoIrrigationState />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
