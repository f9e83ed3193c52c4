import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text, type Action } from '../common';

/** The most frequent actions on a record. A `false` entry is left out. */
export function ShortcutRow({ actions }: { actions: (Required<Action> | false)[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions
        .filter((action) => action !== false)
        .map(({ icon, label, onPress }) => (
          <Card
            key={icon}
            onPress={onPress}
            className="min-w-[21%] max-w-full grow items-center gap-0.5 px-1 py-2.5"
          >
            <Icon name={icon} size={24} color="primary" />
            <Text variant="smallLabel" className="text-center">
              {label}
            </Text>
          </Card>
        ))}
    </View>
  );
}
