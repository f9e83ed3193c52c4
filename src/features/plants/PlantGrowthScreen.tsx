import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  ListRow,
  QueryScreen,
  Screen,
  type IconButtonProps,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { getPlantDetail } from '@/db/queries/plantDetail';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { GrowthCharts } from './GrowthCharts';
import { useGrowthFormatters } from './useGrowthFormatters';

export function PlantGrowthScreen({ route, navigation }: ScreenProps<'PlantGrowth'>): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { formatReading } = useGrowthFormatters();
  const { plantId } = route.params;
  const detailQuery = useDatabaseQuery(getPlantDetail, plantId);
  const openForm = (measurementId?: string): void =>
    navigation.navigate('MeasurementForm', { plantId, measurementId });
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('plants.measurement.add'),
    onPress: () => openForm(),
  };

  return (
    <QueryScreen title={t('plants.growth.title')} query={detailQuery}>
      {({ plant, measurements, isReadOnly }) => (
        <Screen
          title={joinParts(plant.code, t('plants.growth.title'))}
          actions={[!isReadOnly && addAction]}
        >
          <ItemList
            items={[...measurements].reverse()}
            getKey={(measurement) => measurement.id}
            header={<GrowthCharts measurements={measurements} />}
            empty={
              <EmptyState
                scene="chart"
                title={t('plants.growth.emptyTitle')}
                message={t('plants.growth.emptyMessage')}
                action={isReadOnly ? undefined : addAction}
              />
            }
            renderItem={(measurement) => (
              <ListRow
                title={formatReading(measurement)}
                subtitle={formatRelativeDate(measurement.date)}
                trailing={<SyncMark recordId={measurement.id} />}
                hasChevron={!isReadOnly}
                onPress={isReadOnly ? undefined : () => openForm(measurement.id)}
              />
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
