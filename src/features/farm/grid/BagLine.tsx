import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasPlantNeedingCare, type GridLine } from '@/domain/bagGrid';
import { formatBagCode, formatBagNumber } from '@/domain/codes';
import { joinParts } from '@/i18n/formatters';

import { BagCell } from './BagCell';
import { findBagAppearance, type GridColoring } from './gridColoring';
import { GridStrip } from './GridStrip';
import type { BagSelection } from './useBagSelection';
import type { ColumnWindow } from './useColumnScroll';

interface BagLineProps {
  line: GridLine;
  tunnelCode: string;
  columns: ColumnWindow;
  coloring: GridColoring;
  selection: BagSelection;
}

export function BagLine({
  line,
  tunnelCode,
  columns,
  coloring,
  selection,
}: BagLineProps): ReactNode {
  const { t } = useTranslation();
  const emptyLabel = t('farm.grid.emptyBag');
  return (
    <GridStrip columns={columns} label={formatBagNumber(line.position)}>
      {columns.rows.map(({ index }) => {
        const bag = line.bags.find(({ rowIndex }) => rowIndex === index);
        if (!bag) return <View key={index} style={{ width: columns.columnWidth }} />;
        const appearance = findBagAppearance(coloring, bag);
        const hasCareMark = coloring.field !== 'health' && hasPlantNeedingCare(bag);
        return (
          // The key is the row, not the bag, so that a recycled line keeps its cells.
          <BagCell
            key={index}
            bag={bag}
            label={joinParts(
              formatBagCode(tunnelCode, index, bag.position),
              appearance?.label ?? emptyLabel,
              hasCareMark && t('farm.totals.needCare'),
            )}
            appearance={appearance}
            hasCareMark={hasCareMark}
            isSelected={selection.selectedIds.has(bag.id)}
            width={columns.columnWidth}
            onToggle={selection.toggleBags}
            onExtend={selection.extendSelection}
          />
        );
      })}
    </GridStrip>
  );
}
