import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenContent, ScreenFooter, Text } from '@/components/common';
import type { ScreenProps } from '@/hooks/useAppNavigation';

import { StarterCropGrid } from './StarterCropGrid';
import { useAddStarterCrop } from './useAddStarterCrop';

export function CropCatalogScreen({ navigation }: ScreenProps<'CropCatalog'>): ReactNode {
  const { t } = useTranslation();
  const addCrop = useAddStarterCrop(navigation.goBack);
  return (
    <Screen title={t('crops.add')}>
      <ScreenContent>
        <Text color="muted">{t('crops.catalogHint')}</Text>
        <StarterCropGrid onSelect={addCrop} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('crops.addOther')}
          onPress={() => navigation.replace('CropForm')}
        />
      </ScreenFooter>
    </Screen>
  );
}
