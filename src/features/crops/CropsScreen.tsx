import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  ListRow,
  QueryView,
  Screen,
  type IconButtonProps,
} from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { SyncMark } from '@/components/records';
import { listCrops } from '@/db/queries/crops';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { joinParts } from '@/i18n/formatters';

export function CropsScreen({ navigation }: ScreenProps<'Crops'>): ReactNode {
  const { t } = useTranslation();
  const cropsQuery = useDatabaseQuery(listCrops);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('crops.add'),
    onPress: () => navigation.navigate('CropCatalog'),
  };
  return (
    <Screen title={t('crops.title')} actions={[addAction]}>
      <QueryView query={cropsQuery}>
        {(crops) => (
          <ItemList
            items={crops}
            getKey={(crop) => crop.id}
            empty={
              <EmptyState
                scene="crops"
                title={t('crops.empty.title')}
                message={t('crops.empty.message')}
                action={addAction}
              />
            }
            renderItem={(crop) => (
              <ListRow
                leading={<CropPicture illustration={crop.illustration} size={52} />}
                title={crop.name}
                subtitle={joinParts(
                  t('crops.harvestAfter', { count: crop.daysToHarvest }),
                  crop.activeBatchCount > 0 &&
                    t('crops.activeBatches', { count: crop.activeBatchCount }),
                )}
                trailing={<SyncMark recordId={crop.id} />}
                hasChevron
                onPress={() => navigation.navigate('Crop', { cropId: crop.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
