import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShortcutRow } from '@/components/records';
import type { Plant } from '@/db/schema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';

import { HealthSheet } from './HealthSheet';
import { PlantPhotoCapture } from './PlantPhotoCapture';
import { usePlantAction } from './usePlantAction';

export function PlantLogButtons({ plant }: { plant: Plant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runPlantAction = usePlantAction();
  const healthSheet = useDisclosure();
  const capture = useDisclosure();
  const plantId = plant.id;
  return (
    <View>
      <ShortcutRow
        actions={[
          plant.stage !== 'completed' && {
            icon: 'heart-pulse',
            label: t('plants.buttons.health'),
            onPress: healthSheet.onOpen,
          },
          { icon: 'camera', label: t('plants.buttons.photo'), onPress: capture.onOpen },
          {
            icon: 'ruler',
            label: t('plants.buttons.measure'),
            onPress: () => navigation.navigate('MeasurementForm', { plantId }),
          },
          {
            icon: 'bug',
            label: t('plants.buttons.issue'),
            onPress: () => navigation.navigate('HealthIssueForm', { plantIds: [plantId] }),
          },
        ]}
      />
      <HealthSheet
        {...healthSheet}
        value={plant.health}
        onChange={(health) => runPlantAction([plantId], { type: 'setHealth', health })}
      />
      {capture.isOpen && <PlantPhotoCapture plantId={plantId} onClose={capture.onClose} />}
    </View>
  );
}
