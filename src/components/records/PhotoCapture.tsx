import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFarmSession } from '@/hooks/useFarm';
import { useServices } from '@/hooks/useServices';
import type { CameraHandle } from '@/services/camera';

import { Banner, Button, FullScreenModal, IconButton, type IconButtonProps } from '../common';
import { CameraPermissionGate } from './CameraPermissionGate';

interface PhotoCaptureProps {
  /** Receives the id of the stored file. The caller attaches it with `savePhotoChanges`. */
  onCaptured: (photoId: string) => void;
  onClose: () => void;
}

/** The in-app camera, with the gallery as its alternative. It is open while it is mounted. */
export function PhotoCapture({ onCaptured, onClose }: PhotoCaptureProps): ReactNode {
  const { t } = useTranslation();
  const { camera, crashReporter } = useServices();
  const { photoStore } = useFarmSession();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useMutation({
    async mutationFn(source: 'camera' | 'gallery') {
      const uri = await (source === 'camera'
        ? cameraRef.current?.takePicture()
        : camera.pickFromGallery());
      if (!uri) return;
      onCaptured(await photoStore.importImage(uri));
      onClose();
    },
    onError: (error) => crashReporter.reportError(error),
  });
  const galleryAction: IconButtonProps = {
    icon: 'image-multiple-outline',
    label: t('photos.gallery'),
    onPress: () => capture.mutate('gallery'),
  };

  return (
    <FullScreenModal title={t('photos.add')} onClose={onClose}>
      {(capture.isError || cameraState === 'failed') && (
        <View className="px-4 pb-3">
          <Banner
            tone="error"
            icon="alert-circle"
            title={t(capture.isError ? 'photos.saveFailed' : 'photos.cameraFailed')}
          />
        </View>
      )}
      <CameraPermissionGate alternative={galleryAction}>
        <View className="mx-4 flex-1 overflow-hidden rounded-3xl bg-viewer">
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setCameraState('ready')}
            onError={() => setCameraState('failed')}
          />
        </View>
        <View className="flex-row items-center gap-3 p-4">
          <IconButton {...galleryAction} />
          <Button
            className="flex-1"
            icon="camera"
            label={t('photos.take')}
            isBusy={capture.isPending}
            isDisabled={cameraState !== 'ready'}
            onPress={() => capture.mutate('camera')}
          />
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'photos.torchOff' : 'photos.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </CameraPermissionGate>
    </FullScreenModal>
  );
}
