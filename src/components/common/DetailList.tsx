import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export interface Detail {
  label: string;
  /** A detail without a value is left out. */
  value: string | false | null | undefined;
}

/** The secondary facts of a record, below the figure that leads its screen. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactNode {
  const presentDetails = details.filter((detail) => detail.value);
  if (presentDetails.length === 0) return null;
  return (
    <Card className="px-3.5 py-1">
      {presentDetails.map(({ label, value }, index) => (
        <View
          key={index}
          className={`flex-row flex-wrap items-center justify-between gap-x-4 border-border py-2.5 ${index > 0 ? 'border-t' : ''}`}
        >
          <Text variant="caption" color="muted" className="shrink">
            {label}
          </Text>
          <Text variant="strong" className="shrink">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
