import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common';
import type { GridBag } from '@/domain/bagGrid';
import { useFormatters } from '@/hooks/useFormatters';

import { listLegendEntries, type GridColoring } from './gridColoring';

interface GridLegendProps {
  coloring: GridColoring;
  bags: GridBag[];
}

export const GridLegend = memo(function GridLegend({ coloring, bags }: GridLegendProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <View className="w-full flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {listLegendEntries(coloring, bags).map(
        ({ key, label, icon, color, backgroundColor, plantCount }) => (
          <View key={key} className="max-w-full flex-row items-center gap-1">
            <View className="rounded-md p-[3px]" style={{ backgroundColor }}>
              <MaterialCommunityIcons aria-hidden name={icon} size={12} color={color} />
            </View>
            <Text
              variant="small"
              color="muted"
              className="shrink"
            >{`${label} ${formatNumber(plantCount)}`}</Text>
          </View>
        ),
      )}
    </View>
  );
});
