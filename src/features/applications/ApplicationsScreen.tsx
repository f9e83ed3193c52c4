import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  ItemList,
  NoMatchState,
  QueryView,
  Screen,
  type IconButtonProps,
} from '@/components/common';
import { DateRangeFilter } from '@/components/forms';
import { TunnelFilter } from '@/components/records';
import { listApplications } from '@/db/queries/applications';
import { getPresetRange } from '@/domain/dateRanges';
import type { DateRange } from '@/domain/dates';
import { ProductTypeFilter } from '@/features/inventory';
import { SafetyBanners } from '@/features/safety';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import type { ProductType } from '@/types/records';

import { ApplicationRow } from './ApplicationRow';

export function ApplicationsScreen({ navigation }: ScreenProps<'Applications'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);
  const [tunnelId, setTunnelId] = useState<string | null>(null);
  const [productType, setProductType] = useState<ProductType | null>(null);
  const { limit, loadMore } = usePageLimit();
  const range = chosenRange ?? getPresetRange('allTime', today);
  const applicationsQuery = useDatabaseQuery(
    listApplications,
    { range, tunnelId, productType },
    limit,
  );
  const isFiltered =
    Boolean(chosenRange ?? tunnelId ?? productType) || applicationsQuery.isPlaceholderData;
  const logAction: IconButtonProps = {
    icon: 'plus',
    label: t('applications.log'),
    onPress: () => navigation.navigate('ApplicationForm'),
  };
  const header = (
    <>
      <SafetyBanners />
      <View className="flex-row flex-wrap gap-2">
        <DateRangeFilter value={range} onChange={setChosenRange} />
        <TunnelFilter value={tunnelId} onChange={setTunnelId} />
      </View>
      <ProductTypeFilter value={productType} onChange={setProductType} />
    </>
  );
  const emptyState = (
    <EmptyState
      scene="spray"
      title={t('applications.empty.title')}
      message={t('applications.empty.message')}
      action={logAction}
    />
  );

  return (
    <Screen title={t('applications.title')} actions={[logAction]}>
      <QueryView query={applicationsQuery}>
        {(applications) => (
          <ItemList
            items={applications}
            getKey={(application) => application.id}
            renderItem={(application) => <ApplicationRow application={application} />}
            onEndReached={loadMore}
            header={(isFiltered || applications.length > 0) && header}
            empty={isFiltered ? <NoMatchState /> : emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
