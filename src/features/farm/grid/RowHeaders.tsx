import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/common';
import { formatRowCode } from '@/domain/codes';

import { GridStrip } from './GridStrip';
import type { BagSelection } from './useBagSelection';
import type { ColumnWindow } from './useColumnScroll';

interface RowHeadersProps {
  columns: ColumnWindow;
  selection: BagSelection;
}

export function RowHeaders({ columns, selection }: RowHeadersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <GridStrip columns={columns}>
      {columns.rows.map(({ id, index, bags }) => {
        const isSelected =
          bags.length > 0 && bags.every((bag) => selection.selectedIds.has(bag.id));
        return (
          <Pressable
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('farm.rows.name', { index })}
            disabled={bags.length === 0}
            onPress={() => selection.toggleBags(bags)}
            className="justify-center px-0.5 active:opacity-60"
            style={{ width: columns.columnWidth }}
          >
            <View
              className={`items-center rounded-full py-2 ${isSelected ? 'bg-primaryContainer' : 'bg-background'}`}
            >
              <Text variant="label" color={isSelected ? 'primary' : 'muted'}>
                {formatRowCode(index)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </GridStrip>
  );
}
