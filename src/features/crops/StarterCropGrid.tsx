import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { CropPicture } from '@/components/drawings';
import { STARTER_CROPS, type StarterCrop } from '@/domain/starterCrops';

interface StarterCropGridProps {
  selectedKey?: string;
  onSelect: (starter: StarterCrop) => void;
}

export function StarterCropGrid({ selectedKey, onSelect }: StarterCropGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('crops.title')} className="-m-[5px] flex-row flex-wrap">
      {STARTER_CROPS.map((starter) => {
        const isSelected = starter.key === selectedKey;
        return (
          <View key={starter.key} className="w-1/2 p-[5px]">
            <Pressable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(starter)}
              className={`grow items-center rounded-2xl border px-1 py-3 active:opacity-70 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-border bg-card'}`}
            >
              <CropPicture illustration={starter.key} size={64} />
              <Text variant="strong" className="mt-2 w-full text-center">
                {t(`crops.starters.${starter.key}`)}
              </Text>
              <Text variant="caption" color="muted">
                {t('common.dayCount', { count: starter.daysToHarvest })}
              </Text>
              <View className="absolute right-2 top-2">
                {isSelected && <Icon name="check-circle" color="primary" />}
              </View>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
