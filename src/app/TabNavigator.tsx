import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';

import { collectEntries, FeaturesContext } from '@/components/extensions';
import { useIsWorkerMode } from '@/hooks/useStore';
import type { TabName } from '@/types/routes';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

export function TabNavigator(): ReactNode {
  const hiddenAudience = useIsWorkerMode() ? 'owner' : 'worker';
  const tabs = collectEntries(useContext(FeaturesContext), (feature) => feature.tabs).filter(
    (tab) => tab.audience !== hiddenAudience,
  );
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, Component }) => (
        <Tabs.Screen key={name} name={name} component={Component} />
      ))}
    </Tabs.Navigator>
  );
}
