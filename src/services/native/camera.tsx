import { Camera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '../camera';
import { toPermissionState } from './permissions';

/** Android defaults to the sensor's full size, whose bitmap can exhaust a cheap phone's memory. */
const PICTURE_SIZE = Platform.select({ android: '1600x1200' });

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
  onCodeScanned,
}: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!viewRef.current) throw new Error('CameraView is not mounted');
      return (await viewRef.current.takePictureAsync({ quality: 0.9 })).uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScanned(data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  Preview: CameraPreview,
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  async pickFromGallery() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },
};
