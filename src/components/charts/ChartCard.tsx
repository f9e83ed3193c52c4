import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../common';

export function ChartCard({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption?: string }>): ReactNode {
  return (
    <Card>
      <View>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
