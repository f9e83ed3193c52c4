import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { PhotoSize } from '@/api/media';
import { useFarmSession } from '@/hooks/useFarm';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';

import { EmptyState, Icon } from '../common';

/** Fills its parent with a photo, which it downloads and keeps if this phone lacks it. */
export function PhotoImage({ photoId, size }: { photoId: string; size: PhotoSize }): ReactNode {
  const { t } = useTranslation();
  const { photoStore } = useFarmSession();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const remotePath = useRecord('photo', photoId)?.remotePath;
  const {
    data: uri,
    isFetching,
    refetch,
  } = useQuery({
    // A photo that was unavailable is tried again once it is uploaded or the phone reconnects.
    queryKey: ['photo', photoId, size, remotePath, isOnline],
    queryFn: () => photoStore.resolveUri(photoId, size),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  if (uri)
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={t('photos.photo')}
        contentFit={size === 'full' ? 'contain' : 'cover'}
        style={{ flex: 1 }}
      />
    );
  const unavailable =
    size === 'full' ? (
      <EmptyState
        scene="offline"
        title={t('photos.unavailableTitle')}
        message={t('photos.unavailableMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: refetch }}
      />
    ) : (
      <Icon name="cloud-off-outline" color="muted" />
    );
  return (
    <View className="flex-1 items-center justify-center px-4">
      {isFetching ? <ActivityIndicator aria-label={t('common.loading')} /> : unavailable}
    </View>
  );
}
