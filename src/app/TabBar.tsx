import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import type { Tab } from '@/components/extensions';

import { QuickLogButton } from './QuickLogButton';

/** The width that the Tamil labels need at normal size. They are single words and cannot wrap. */
const MIN_BAR_WIDTH = 320;

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const middleIndex = Math.ceil(tabs.length / 2);

  function renderTab({ name, labelKey, icon }: Tab): ReactNode {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'tabActive' : 'tabInactive';
    return (
      <Pressable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        className="min-h-16 min-w-12 shrink grow items-center justify-center gap-0.5 py-1 active:opacity-60"
      >
        <Icon name={icon} size={24} color={color} />
        <Text
          variant={isSelected ? 'smallLabel' : 'small'}
          color={color}
          maxFontSizeMultiplier={Math.max(1, width / MIN_BAR_WIDTH)}
          className="max-w-full text-center"
        >
          {t(labelKey)}
        </Text>
      </Pressable>
    );
  }

  return (
    // The top padding keeps the raised button inside this view, where Android delivers its touches.
    <View pointerEvents="box-none" className="-mt-4 items-center pt-4">
      <View
        className="w-full flex-row gap-14 rounded-t-3xl bg-tabBar"
        style={{ paddingBottom: insets.bottom }}
      >
        <View role="tablist" className="flex-1 flex-row">
          {tabs.slice(0, middleIndex).map(renderTab)}
        </View>
        <View role="tablist" className="flex-1 flex-row">
          {tabs.slice(middleIndex).map(renderTab)}
        </View>
      </View>
      <QuickLogButton />
    </View>
  );
}
