import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, type Action } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Target } from '@/types/records';

export function TunnelShortcuts({ tunnelId }: { tunnelId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const target: Target = { targetType: 'tunnel', targetId: tunnelId };
  const shortcuts: Required<Action>[] = [
    {
      icon: 'spray',
      label: t('farm.tunnel.logApplication'),
      onPress: () => navigation.navigate('ApplicationForm', { target }),
    },
    {
      icon: 'calendar-plus',
      label: t('farm.tunnel.addTask'),
      onPress: () => navigation.navigate('TaskForm', { target }),
    },
    {
      icon: 'qrcode',
      label: t('farm.tunnel.labels'),
      onPress: () => navigation.navigate('Labels', { tunnelId }),
    },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ icon, label, onPress }) => (
        <Card
          key={icon}
          onPress={onPress}
          className="min-w-[28%] max-w-full grow items-center gap-0.5 px-2 py-2.5"
        >
          <Icon name={icon} color="primary" />
          <Text variant="caption" className="text-center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
