import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import type { StarterCrop } from '@/domain/starterCrops';
import { StarterCropGrid, useAddStarterCrop } from '@/features/crops';

import { StepLayout, type StepProps } from './StepLayout';

export function CropStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const addCrop = useAddStarterCrop(props.onNext);
  const [selected, setSelected] = useState<StarterCrop>();
  return (
    <StepLayout
      {...props}
      topic="crop"
      scene="crops"
      footer={
        <Button
          label={t('onboarding.finish')}
          onPress={() => (selected ? addCrop(selected) : props.onNext())}
        />
      }
    >
      <StarterCropGrid selectedKey={selected?.key} onSelect={setSelected} />
    </StepLayout>
  );
}
