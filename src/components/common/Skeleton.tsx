import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Stands in for a screen's content while it loads. Reanimated stills it under reduce-motion. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);

  return (
    <Animated.View style={pulse}>
      <View role="progressbar" aria-label={t('common.loading')} className="gap-3 px-4 py-1">
        <View className="h-28 rounded-2xl bg-input" />
        <View className="h-16 rounded-2xl bg-input" />
        <View className="h-16 rounded-2xl bg-input" />
      </View>
    </Animated.View>
  );
}
