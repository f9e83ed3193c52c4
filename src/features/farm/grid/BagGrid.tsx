import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { buildGridLines, type GridBag, type GridRow } from '@/domain/bagGrid';

import { BagLine } from './BagLine';
import type { GridColoring } from './gridColoring';
import { END_PADDING, LINE_HEIGHT, NUMBER_COLUMN_WIDTH } from './gridGeometry';
import { RowHeaders } from './RowHeaders';
import type { BagSelection } from './useBagSelection';
import { useColumnScroll } from './useColumnScroll';

interface BagGridProps {
  tunnelCode: string;
  rows: GridRow[];
  coloring: GridColoring;
  selection: BagSelection;
  /** Scrolled into view when the grid opens. */
  initialBag: GridBag | undefined;
}

/** The columns and lines that stay visible before `initialBag`. */
const LEADING_CELL_COUNT = 2;

/** The tunnel from above: a column for each row, and a line for each bag number. */
export function BagGrid({
  tunnelCode,
  rows,
  coloring,
  selection,
  initialBag,
}: BagGridProps): ReactNode {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const { columns, onScroll } = useColumnScroll(rows);
  const lines = useMemo(() => buildGridLines(rows.flatMap((row) => row.bags)), [rows]);
  const initialLineIndex =
    lines.findIndex((line) => line.position === initialBag?.position) - LEADING_CELL_COUNT;
  const width = NUMBER_COLUMN_WIDTH + rows.length * columns.columnWidth + END_PADDING;

  function scrollToInitialColumn(): void {
    const index = rows.findIndex((row) => row.index === initialBag?.rowIndex) - LEADING_CELL_COUNT;
    if (index > 0)
      scrollViewRef.current?.scrollTo({ x: index * columns.columnWidth, animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      bounces={false}
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View style={{ width, flexGrow: 1 }}>
        <RowHeaders columns={columns} selection={selection} />
        <FlashList
          data={lines}
          drawDistance={2 * LINE_HEIGHT}
          keyExtractor={(line) => String(line.position)}
          renderItem={({ item: line }) => (
            <BagLine
              line={line}
              tunnelCode={tunnelCode}
              columns={columns}
              coloring={coloring}
              selection={selection}
            />
          )}
          initialScrollIndex={initialLineIndex > 0 ? initialLineIndex : undefined}
          onLoad={scrollToInitialColumn}
          contentContainerStyle={{ paddingBottom: END_PADDING }}
        />
      </View>
    </Animated.ScrollView>
  );
}
