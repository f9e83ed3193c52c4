import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TileProps {
  title: string;
  /** The live figure. Undefined while it loads. */
  figure: string | undefined;
  icon: IconName;
  iconColor: 'tileYellow' | 'tileBlue' | 'tileGreen' | 'tileOrange';
  onPress: () => void;
}

/** Half a row of the More screen. */
export function Tile({ title, figure = ' ', icon, iconColor, onPress }: TileProps): ReactNode {
  return (
    <View className="w-1/2 p-[5px]">
      <Card onPress={onPress} className="grow items-center px-1.5 py-3">
        <View className="mb-1.5 h-14 w-14 items-center justify-center rounded-full border-[3px] border-tileBorder bg-tile">
          <Icon name={icon} size={26} color={iconColor} />
        </View>
        <Text variant="strong" className="w-full text-center">
          {title}
        </Text>
        <Text variant="caption" color="muted" className="w-full text-center">
          {figure}
        </Text>
      </Card>
    </View>
  );
}
