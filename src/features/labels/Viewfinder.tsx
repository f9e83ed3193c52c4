import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton, Text } from '@/components/common';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { CameraPreviewProps } from '@/services/camera';

const FRAME_SIZE = 220;
const FRAME_CORNERS =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

/** The camera is on for as long as this is mounted. */
export function Viewfinder({
  onCodeScanned,
}: Pick<CameraPreviewProps, 'onCodeScanned'>): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <camera.Preview
        isTorchOn={isTorchOn}
        onCodeScanned={onCodeScanned}
        onError={() => setHasFailed(true)}
      />
      <View aria-hidden className="flex-1 items-center justify-center">
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke={colors.onDark}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View className="flex-row items-center gap-3 bg-scrim px-4 py-3">
        <Text aria-live="polite" variant="strong" color="onDark" className="flex-1">
          {t(hasFailed ? 'photos.cameraFailed' : 'labels.scan.hint')}
        </Text>
        <IconButton
          variant="overlay"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'photos.torchOff' : 'photos.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}
