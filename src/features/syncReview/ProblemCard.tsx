import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconCircle, Text, type IconName } from '@/components/common';

interface ProblemCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** `children` are the buttons that fix the problem. */
export function ProblemCard({ icon, title, message, children }: ProblemCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone="error" />
        <Text role="heading" variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {message}
      </Text>
      <View className="gap-2">{children}</View>
    </Card>
  );
}
