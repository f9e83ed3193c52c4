import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from './Button';
import type { Action } from './option';
import { Text } from './Text';

export interface SectionProps extends PropsWithChildren {
  title: string;
  /** A link at the end of the title line. */
  action?: Action | false;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View
        className={`flex-row flex-wrap items-center justify-between gap-x-3 ${action ? '' : 'py-2'}`}
      >
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {action && <TextButton {...action} className="justify-end" />}
      </View>
      <View className="gap-2.5">{children}</View>
    </View>
  );
}
