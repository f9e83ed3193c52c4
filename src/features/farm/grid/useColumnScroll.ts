import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GridRow } from '@/domain/bagGrid';

import { calculateColumnWidth, calculateColumnWindow, NUMBER_COLUMN_WIDTH } from './gridGeometry';

/** The mounted columns of the grid. Each column shows one row of the tunnel. */
export interface ColumnWindow {
  rows: GridRow[];
  columnWidth: number;
  /** The distance from the grid's left edge to the first mounted column. */
  paddingLeft: number;
  scrollX: SharedValue<number>;
}

/** Virtualizes the grid sideways. */
export function useColumnScroll(rows: GridRow[]): {
  columns: ColumnWindow;
  onScroll: ScrollHandlerProcessed;
} {
  const { width: screenWidth } = useWindowDimensions();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const scrollX = useSharedValue(0);
  const columnWidth = calculateColumnWidth(screenWidth, rows.length);
  const { start, end } = calculateColumnWindow(screenWidth, columnWidth, firstVisibleIndex);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const previousIndex = Math.floor(scrollX.get() / columnWidth);
    const index = Math.floor(contentOffset.x / columnWidth);
    scrollX.set(contentOffset.x);
    if (index !== previousIndex) scheduleOnRN(setFirstVisibleIndex, index);
  });

  const paddingLeft = NUMBER_COLUMN_WIDTH + start * columnWidth;
  return { columns: { rows: rows.slice(start, end), columnWidth, paddingLeft, scrollX }, onScroll };
}
