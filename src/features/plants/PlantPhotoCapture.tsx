import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture } from '@/components/records';
import { addPlantPhoto } from '@/db/commands/plants';
import { useCommand } from '@/hooks/useCommand';

interface PlantPhotoCaptureProps {
  plantId: string;
  onClose: () => void;
  onSaved?: () => void;
}

/** Opens the camera and attaches its photo to the plant. */
export function PlantPhotoCapture({
  plantId,
  onClose,
  onSaved,
}: PlantPhotoCaptureProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const savePhoto = (photoId: string): Promise<void> =>
    runCommand((transaction) => addPlantPhoto(transaction, plantId, photoId), {
      message: t('photos.added'),
      onSuccess: onSaved,
    });
  return <PhotoCapture onCaptured={savePhoto} onClose={onClose} />;
}
