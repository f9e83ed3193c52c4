import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, type Action } from '@/components/common';
import type { Plant } from '@/db/schema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';

import { HealthSheet } from './HealthSheet';
import { PlantPhotoCapture } from './PlantPhotoCapture';
import { usePlantAction } from './usePlantAction';

function LogButton({ icon, label, onPress }: Required<Action>): ReactNode {
  return (
    <Card onPress={onPress} className="min-w-[21%] grow items-center gap-0.5 px-1 py-2.5">
      <Icon name={icon} size={24} color="primary" />
      <Text variant="smallLabel">{label}</Text>
    </Card>
  );
}

export function PlantLogButtons({ plant }: { plant: Plant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runPlantAction = usePlantAction();
  const healthSheet = useDisclosure();
  const capture = useDisclosure();
  const plantId = plant.id;
  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        {plant.stage !== 'completed' && (
          <LogButton
            icon="heart-pulse"
            label={t('plants.buttons.health')}
            onPress={healthSheet.onOpen}
          />
        )}
        <LogButton icon="camera" label={t('plants.buttons.photo')} onPress={capture.onOpen} />
        <LogButton
          icon="ruler"
          label={t('plants.buttons.measure')}
          onPress={() => navigation.navigate('MeasurementForm', { plantId })}
        />
        <LogButton
          icon="bug"
          label={t('plants.buttons.issue')}
          onPress={() => navigation.navigate('HealthIssueForm', { plantIds: [plantId] })}
        />
      </View>
      <HealthSheet
        {...healthSheet}
        value={plant.health}
        onChange={(health) => runPlantAction([plantId], { type: 'setHealth', health })}
      />
      {capture.isOpen && <PlantPhotoCapture plantId={plantId} onClose={capture.onClose} />}
    </View>
  );
}
