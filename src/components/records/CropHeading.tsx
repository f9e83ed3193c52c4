import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../common';
import { CropPicture } from '../drawings';
import { SyncMark } from './SyncMark';

interface CropHeadingProps extends PropsWithChildren {
  recordId: string;
  illustration: string | null | undefined;
  title: string;
  subtitle: string | null;
}

/** Heads the screen of a record that belongs to a crop. `children` go below `subtitle`. */
export function CropHeading({
  recordId,
  illustration,
  title,
  subtitle,
  children,
}: CropHeadingProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3.5">
      <CropPicture illustration={illustration} size={76} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <SyncMark recordId={recordId} />
    </View>
  );
}
