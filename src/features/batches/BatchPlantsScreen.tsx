import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  ChipGroup,
  EmptyState,
  ItemList,
  ListRow,
  NoMatchState,
  QueryView,
  Screen,
  SearchField,
} from '@/components/common';
import { HEALTH_APPEARANCE, STAGE_ICONS, SyncMark } from '@/components/records';
import { getBatchDetail } from '@/db/queries/batches';
import { listBatchPlants, type BatchPlant } from '@/db/queries/batchPlants';
import { listPresentStages } from '@/domain/plants';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';
import type { Stage } from '@/types/records';

import { useBatchLinks } from './useBatchLinks';

function PlantRow({ plant }: { plant: BatchPlant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appearance = HEALTH_APPEARANCE[plant.health];
  return (
    <ListRow
      icon={STAGE_ICONS[plant.stage]}
      tone={appearance.tone}
      title={plant.code}
      subtitle={joinParts(
        t(`common.stages.${plant.stage}`),
        plant.bagId === null && t('batches.unplaced.noBag'),
      )}
      trailing={
        <>
          {plant.health !== 'healthy' && (
            <Badge {...appearance} label={t(`common.health.${plant.health}`)} />
          )}
          <SyncMark recordId={plant.id} />
        </>
      }
      hasChevron
      onPress={() => navigation.navigate('Plant', { plantId: plant.id })}
    />
  );
}

export function BatchPlantsScreen({ route }: ScreenProps<'BatchPlants'>): ReactNode {
  const { t } = useTranslation();
  const { batchId } = route.params;
  const links = useBatchLinks(batchId);
  const [stage, setStage] = useState<Stage | null>(null);
  const [searchText, setSearchText] = useState('');
  const { limit, loadMore } = usePageLimit();
  const { data: batch } = useDatabaseQuery(getBatchDetail, batchId);
  const plantsQuery = useDatabaseQuery(listBatchPlants, { batchId, stage, searchText }, limit);
  const stageOptions = listPresentStages(batch?.stageCounts ?? {}).map((value) => ({
    value,
    label: t(`common.stages.${value}`),
    icon: STAGE_ICONS[value],
  }));

  return (
    <Screen title={batch?.name ?? t('batches.plants')}>
      <View className="gap-2 px-4 pb-2">
        <SearchField
          placeholder={t('search.plants.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipGroup<Stage | 'all'>
          isScrollable
          label={t('batches.stage')}
          options={[{ value: 'all', label: t('common.all') }, ...stageOptions]}
          value={stage ?? 'all'}
          onChange={(value) => setStage(value === 'all' ? null : value)}
        />
      </View>
      <QueryView query={plantsQuery}>
        {(plants) => (
          <ItemList
            items={plants}
            getKey={(plant) => plant.id}
            renderItem={(plant) => <PlantRow plant={plant} />}
            onEndReached={loadMore}
            empty={
              batch?.plantCount === 0 ? (
                <EmptyState
                  scene="seedling"
                  title={t('batches.noPlants.title')}
                  message={t('batches.noPlants.message')}
                  action={links.assignBags}
                />
              ) : (
                <NoMatchState />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
