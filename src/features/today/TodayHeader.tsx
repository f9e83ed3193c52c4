import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, OptionalPressable, Text } from '@/components/common';
import { Slot } from '@/components/extensions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFarmName } from '@/hooks/useFarm';
import { useIsWorkerMode } from '@/hooks/useStore';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { useTheme } from '@/hooks/useTheme';
import { TONES } from '@/theme/colors';

export function TodayHeader(): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const farmName = useFarmName();
  const sync = useSyncSummary();
  const isWorkerMode = useIsWorkerMode();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <OptionalPressable
        onPress={isWorkerMode ? undefined : () => navigation.navigate('SyncStatus')}
        className="min-h-12 flex-1 flex-row items-center gap-3"
      >
        <View>
          <IconCircle icon="sprout" />
          <View
            className="absolute -right-0.5 -top-0.5 h-4 w-4 rounded-full border-2 border-background"
            style={{ backgroundColor: colors[TONES[sync.tone].foreground] }}
          />
        </View>
        <View className="flex-1">
          <Text variant="heading" numberOfLines={3}>
            {farmName}
          </Text>
          <Text variant="caption" color="muted">
            {sync.text}
          </Text>
        </View>
      </OptionalPressable>
      <Slot name="todayActions" />
    </View>
  );
}
