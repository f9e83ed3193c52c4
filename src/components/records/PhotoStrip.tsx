import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';

import { Icon, Text } from '../common';
import { PhotoCapture } from './PhotoCapture';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

export interface PhotoStripProps {
  photoIds: readonly string[];
  onAdd?: (photoId: string) => void;
  onRemove?: (photoId: string) => void;
  /** Defaults to all of `photoIds`. */
  removableIds?: readonly string[];
}

/** A row of thumbnails that open in a viewer, after a button that adds one. */
export function PhotoStrip({
  photoIds,
  onAdd,
  onRemove,
  removableIds = photoIds,
}: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const capture = useDisclosure();
  const [viewedId, setViewedId] = useState<string>();
  const isEmpty = photoIds.length === 0;

  function removePhoto(photoId: string): void {
    setViewedId(undefined);
    onRemove?.(photoId);
  }

  return (
    <View className="flex-row gap-2">
      {onAdd && (
        <Pressable
          role="button"
          aria-label={t('photos.add')}
          onPress={capture.onOpen}
          className={`flex-row items-center justify-center gap-2 rounded-2xl bg-primaryContainer px-3 active:opacity-70 ${isEmpty ? 'min-h-14 flex-1' : 'h-20 w-20'}`}
        >
          <Icon name="camera-plus" size={24} color="primary" />
          {isEmpty && (
            <Text variant="label" color="primary" className="shrink">
              {t('photos.add')}
            </Text>
          )}
        </Pressable>
      )}
      {!isEmpty && (
        <FlatList
          horizontal
          data={photoIds}
          keyExtractor={(photoId) => photoId}
          initialNumToRender={5}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 8 }}
          renderItem={({ item: photoId, index }) => (
            <Pressable
              role="button"
              aria-label={t('photos.position', { number: index + 1, total: photoIds.length })}
              onPress={() => setViewedId(photoId)}
              className="h-20 w-20 overflow-hidden rounded-2xl bg-input active:opacity-70"
            >
              <PhotoImage photoId={photoId} size="thumbnail" />
            </Pressable>
          )}
        />
      )}
      {onAdd && capture.isOpen && <PhotoCapture onCaptured={onAdd} onClose={capture.onClose} />}
      {viewedId !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          photoId={viewedId}
          onSelect={setViewedId}
          onRemove={
            onRemove && removableIds.includes(viewedId) ? () => removePhoto(viewedId) : undefined
          }
        />
      )}
    </View>
  );
}
