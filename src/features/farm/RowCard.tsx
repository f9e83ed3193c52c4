import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, OptionalPressable, Text } from '@/components/common';
import { CareBadge, SyncMark } from '@/components/records';
import { calculateOccupancy, type GridRow } from '@/domain/bagGrid';
import { formatBagRange } from '@/domain/codes';
import { joinParts } from '@/i18n/formatters';

import { describeOccupancy } from './descriptions';
import { OccupancyBar } from './OccupancyBar';

interface RowCardProps {
  row: GridRow;
  tunnelCode: string;
  onPress: () => void;
  onOpenActions: () => void;
}

export function RowCard({ row, tunnelCode, onPress, onOpenActions }: RowCardProps): ReactNode {
  const { t } = useTranslation();
  const { index, bags } = row;
  const occupancy = calculateOccupancy(bags);
  const firstBag = bags[0];
  const lastBag = bags.at(-1);
  const codeRange =
    firstBag && lastBag && formatBagRange(tunnelCode, index, firstBag.position, lastBag.position);
  return (
    <Card className="flex-row items-center">
      <OptionalPressable
        onPress={onPress}
        className={`flex-1 gap-1.5 py-3 pl-3.5 ${row.deleted ? 'pr-3.5' : ''}`}
      >
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="strong" className="grow">
            {t('farm.rows.name', { index })}
          </Text>
          {occupancy.needCareCount > 0 && <CareBadge count={occupancy.needCareCount} />}
          <SyncMark recordId={row.id} />
        </View>
        <OccupancyBar occupancy={occupancy} />
        <Text variant="caption" color="muted">
          {joinParts(describeOccupancy(t, occupancy), codeRange)}
        </Text>
      </OptionalPressable>
      {!row.deleted && (
        <IconButton
          variant="plain"
          icon="dots-vertical"
          label={t('farm.rows.actions', { index })}
          onPress={onOpenActions}
        />
      )}
    </Card>
  );
}
