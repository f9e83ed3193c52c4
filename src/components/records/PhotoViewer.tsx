import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';

import { FullScreenModal, PeriodStepper } from '../common';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  photoIds: readonly string[];
  photoId: string;
  /** Receives another photo's id, or `undefined` to close the viewer. */
  onSelect: (photoId: string | undefined) => void;
  onRemove?: () => void;
}

export function PhotoViewer({
  photoIds,
  photoId,
  onSelect,
  onRemove,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const photo = useRecord('photo', photoId);
  const index = photoIds.indexOf(photoId);
  return (
    <FullScreenModal
      title={photo ? formatInstant(photo.takenAt) : t('photos.photo')}
      onClose={() => onSelect(undefined)}
      action={
        onRemove && { icon: 'trash-can-outline', label: t('photos.remove'), onPress: onRemove }
      }
    >
      <PhotoImage key={photoId} photoId={photoId} size="full" />
      {photoIds.length > 1 && (
        <View className="p-4">
          <PeriodStepper
            label={t('photos.position', { number: index + 1, total: photoIds.length })}
            onStep={(direction) => onSelect(photoIds.at((index + direction) % photoIds.length))}
          />
        </View>
      )}
    </FullScreenModal>
  );
}
