import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, EmptyState, ItemList, QueryView, Screen, SummaryCard } from '@/components/common';
import { DateRangeFilter } from '@/components/forms';
import { TunnelFilter } from '@/components/records';
import { countRegisterLines, listLatestRegisterLines } from '@/db/queries/registers';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { defineRegister, MAX_PDF_LINE_COUNT } from '@/reports/registers';
import type { RegisterType } from '@/types/features/registers';

import { RegisterFooter } from './RegisterFooter';
import { RegisterLineRow } from './RegisterLineRow';
import { useDefaultFilter } from './useDefaultFilter';

const EMPTY_STATES = {
  pesticide: { scene: 'spray', labelKey: 'applications.log', formName: 'ApplicationForm' },
  fertilizer: { scene: 'water', labelKey: 'applications.log', formName: 'ApplicationForm' },
  harvest: { scene: 'harvest', labelKey: 'harvests.log', formName: 'HarvestForm' },
  stock: { scene: 'stock', labelKey: 'inventory.receive', formName: 'ReceiveStock' },
} as const;

function EmptyRegister({ type }: { type: RegisterType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scene, labelKey, formName } = EMPTY_STATES[type];
  return (
    <EmptyState
      scene={scene}
      title={t('common.noChartData')}
      message={t('registers.emptyMessage')}
      action={{ label: t(labelKey), onPress: () => navigation.navigate(formName) }}
    />
  );
}

export function RegisterLinesScreen({ route }: ScreenProps<'RegisterLines'>): ReactNode {
  const { t } = useTranslation();
  const { type } = route.params;
  const defaultFilter = useDefaultFilter();
  const [range, setRange] = useState(route.params.range ?? defaultFilter.range);
  const [tunnelId, setTunnelId] = useState(defaultFilter.tunnelId);
  const { limit, loadMore } = usePageLimit();
  const filter = { range, tunnelId };
  const linesQuery = useDatabaseQuery(listLatestRegisterLines<RegisterType>, type, filter, limit);
  const { data: lineCount = 0 } = useDatabaseQuery(countRegisterLines, type, filter);
  const definition = defineRegister(type, { t, formatters: useFormatters() });
  const offersPdf = lineCount <= MAX_PDF_LINE_COUNT;

  const header = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <DateRangeFilter value={range} onChange={setRange} />
        <TunnelFilter value={tunnelId} onChange={setTunnelId} />
      </View>
      {lineCount > 0 && (
        <SummaryCard
          label={t(`registers.types.${type}.description`)}
          value={t('registers.lineCount', { count: lineCount })}
          caption={type === 'stock' && tunnelId ? t('registers.stock.tunnelNote') : undefined}
        />
      )}
      {!offersPdf && (
        <Banner
          icon="information"
          tone="info"
          title={t('registers.tooLong.title', { limit: MAX_PDF_LINE_COUNT })}
          message={t('registers.tooLong.message')}
        />
      )}
    </>
  );
  return (
    <Screen title={t(`registers.types.${type}.title`)}>
      <QueryView query={linesQuery}>
        {(lines) => (
          <>
            <ItemList
              items={lines}
              header={header}
              getKey={(line) => line.id}
              renderItem={(line) => (
                <RegisterLineRow type={type} definition={definition} line={line} />
              )}
              empty={<EmptyRegister type={type} />}
              onEndReached={loadMore}
            />
            <RegisterFooter type={type} filter={filter} offersPdf={offersPdf} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
