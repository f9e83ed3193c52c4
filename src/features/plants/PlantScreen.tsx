import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  QueryScreen,
  Screen,
  ScreenContent,
  ScreenFooter,
} from '@/components/common';
import { PhotoGallery } from '@/components/records';
import { getPlantDetail, type PlantDetail } from '@/db/queries/plantDetail';
import { getNextStage, isLiving } from '@/domain/plants';
import { SafetyBanners } from '@/features/safety';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';

import { GrowthCard } from './GrowthCard';
import { PlantLabelSheet } from './PlantLabelSheet';
import { PlantLogButtons } from './PlantLogButtons';
import { PlantMenu } from './PlantMenu';
import { StageCard } from './StageCard';
import { TimelineSection } from './TimelineSection';
import { usePlantAction } from './usePlantAction';

function PlantView({ detail }: { detail: PlantDetail }): ReactNode {
  const { t } = useTranslation();
  const runPlantAction = usePlantAction();
  const labelSheet = useDisclosure();
  const { plant, crop, measurements, isReadOnly } = detail;
  const nextStage = getNextStage(plant.stage);

  return (
    <Screen
      title={plant.code}
      actions={[{ icon: 'qrcode', label: t('plants.label.title'), onPress: labelSheet.onOpen }]}
    >
      <ScreenContent>
        <SafetyBanners target={{ targetType: 'plant', targetId: plant.id }} />
        <StageCard plant={plant} crop={crop} />
        {isReadOnly ? (
          <Banner
            tone="neutral"
            icon="lock-outline"
            title={t('plants.readOnly.title')}
            message={t('plants.readOnly.message')}
          />
        ) : (
          <PlantLogButtons plant={plant} />
        )}
        <GrowthCard plantId={plant.id} measurements={measurements} />
        <TimelineSection plantId={plant.id} isReadOnly={isReadOnly} />
        <PhotoGallery ownerType="plant" ownerId={plant.id} isReadOnly={isReadOnly} />
        <PlantMenu detail={detail} />
      </ScreenContent>
      {nextStage && isLiving(plant) && !isReadOnly && (
        <ScreenFooter>
          <Button
            label={t('plants.moveTo', { stage: t(`common.stages.${nextStage}`) })}
            onPress={() => runPlantAction([plant.id], { type: 'advanceStage' })}
          />
        </ScreenFooter>
      )}
      <PlantLabelSheet {...labelSheet} plant={plant} />
    </Screen>
  );
}

export function PlantScreen({ route }: ScreenProps<'Plant'>): ReactNode {
  const { t } = useTranslation();
  const detailQuery = useDatabaseQuery(getPlantDetail, route.params.plantId);
  return (
    <QueryScreen title={t('common.plant')} query={detailQuery}>
      {(detail) => <PlantView detail={detail} />}
    </QueryScreen>
  );
}
