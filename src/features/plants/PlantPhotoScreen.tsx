import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  EmptyState,
  Icon,
  ItemList,
  ListRow,
  NoMatchState,
  QueryView,
  Screen,
  SearchField,
} from '@/components/common';
import { STAGE_ICONS, useOwnerAction } from '@/components/records';
import { listPlantOptions } from '@/db/queries/pickerOptions';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { PlantPhotoCapture } from './PlantPhotoCapture';

/** Picks a plant, opens the camera, and then shows the plant. */
export function PlantPhotoScreen({ navigation }: ScreenProps<'PlantPhoto'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [plantId, setPlantId] = useState<string>();
  const plantsQuery = useDatabaseQuery(listPlantOptions, searchText);
  const addAction = useOwnerAction({
    label: t('common.addBatch'),
    onPress: () => navigation.navigate('BatchForm'),
  });

  function selectPlant(id: string): void {
    Keyboard.dismiss();
    setPlantId(id);
  }

  const emptyState = (
    <EmptyState
      scene="camera"
      title={t('plants.photo.emptyTitle')}
      message={t('plants.photo.emptyMessage')}
      action={addAction || undefined}
    />
  );
  return (
    <Screen title={t('plants.photo.title')}>
      <View className="px-4 pb-2">
        <SearchField
          placeholder={t('search.plants.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryView query={plantsQuery}>
        {(plants) => (
          <ItemList
            items={plants}
            getKey={(plant) => plant.id}
            empty={searchText ? <NoMatchState /> : emptyState}
            renderItem={({ id, code, stage }) => (
              <ListRow
                icon={STAGE_ICONS[stage]}
                title={code}
                subtitle={t(`common.stages.${stage}`)}
                trailing={<Icon name="camera-outline" color="primary" />}
                onPress={() => selectPlant(id)}
              />
            )}
          />
        )}
      </QueryView>
      {plantId !== undefined && (
        <PlantPhotoCapture
          plantId={plantId}
          onClose={() => setPlantId(undefined)}
          onSaved={() => navigation.replace('Plant', { plantId })}
        />
      )}
    </Screen>
  );
}
