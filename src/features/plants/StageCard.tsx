import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components/common';
import { PlantDrawing } from '@/components/drawings';
import { HEALTH_APPEARANCE, SyncMark } from '@/components/records';
import type { Crop, Plant } from '@/db/schema';
import { calculateGrowthProgress } from '@/domain/growth';
import { getNextStage, isLiving, STAGES } from '@/domain/plants';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { STAGE_COLORS } from '@/theme/colors';

interface StageCardProps {
  plant: Plant;
  crop: Crop | null;
}

function useAgeText({ plant, crop }: StageCardProps): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { plantedOn, endedOn } = plant;
  const progress = calculateGrowthProgress(plantedOn, crop?.daysToHarvest ?? 0, endedOn ?? today);
  if (endedOn !== null)
    return joinParts(
      t('plants.endedOn', { date: formatDate(endedOn) }),
      t('common.dayCount', { count: progress.dayNumber }),
    );
  return joinParts(
    t('batches.progress.day', { day: progress.dayNumber }),
    progress.ratio < 1 &&
      plant.stage !== 'harvesting' &&
      t('plants.firstHarvest', { date: formatDate(progress.expectedHarvestDate) }),
  );
}

function StageProgress({ plant }: { plant: Plant }): ReactNode {
  const { t } = useTranslation();
  const stageIndex = STAGES.indexOf(plant.stage);
  const nextStage = getNextStage(plant.stage);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="h-2 flex-row gap-1">
        {STAGES.map((stage, index) => (
          <View
            key={stage}
            className="flex-1 rounded-full bg-muted"
            style={
              index <= stageIndex ? { backgroundColor: STAGE_COLORS[stage] } : { opacity: 0.2 }
            }
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {t('plants.stagePosition', { number: stageIndex + 1, total: STAGES.length })}
        </Text>
        {nextStage && isLiving(plant) && (
          <Text variant="caption" color="muted" className="shrink">
            {t('plants.nextStage', { stage: t(`common.stages.${nextStage}`) })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function StageCard({ plant, crop }: StageCardProps): ReactNode {
  const { t } = useTranslation();
  const ageText = useAgeText({ plant, crop });
  return (
    <View
      className={`gap-2.5 rounded-[20px] px-4 py-3.5 ${isLiving(plant) ? 'bg-primaryContainer' : 'bg-input'}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {crop && (
            <Text variant="caption" color="muted">
              {joinParts(crop.name, crop.scientificName)}
            </Text>
          )}
          <Text variant="title">{t(`common.stages.${plant.stage}`)}</Text>
          <Text variant="caption" color="muted">
            {ageText}
          </Text>
          <View className="mt-2 flex-row flex-wrap items-center gap-2">
            <View className="max-w-full rounded-xl border border-card">
              <Badge
                {...HEALTH_APPEARANCE[plant.health]}
                label={t(`common.health.${plant.health}`)}
              />
            </View>
            <SyncMark recordId={plant.id} />
          </View>
        </View>
        <PlantDrawing stage={isLiving(plant) ? plant.stage : 'completed'} height={112} />
      </View>
      <StageProgress plant={plant} />
    </View>
  );
}
