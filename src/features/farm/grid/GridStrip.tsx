import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/common';

import { LINE_HEIGHT, NUMBER_COLUMN_WIDTH } from './gridGeometry';
import type { ColumnWindow } from './useColumnScroll';

interface GridStripProps extends PropsWithChildren {
  columns: ColumnWindow;
  label?: string;
}

const LABEL_FRAME = {
  position: 'absolute',
  left: 0,
  width: NUMBER_COLUMN_WIDTH,
  height: LINE_HEIGHT,
} as const;

/** One line across the grid. Its `label` stays at the left edge while the cells scroll under it. */
export function GridStrip({
  columns: { paddingLeft, scrollX },
  label,
  children,
}: GridStripProps): ReactNode {
  const stickyStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <View style={{ flexDirection: 'row', height: LINE_HEIGHT, paddingLeft }}>
      {children}
      <Animated.View aria-hidden style={[LABEL_FRAME, stickyStyle]}>
        <View className="flex-1 items-center justify-center bg-background">
          <Text variant="small" color="muted">
            {label}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
