/** The width of the column of bag numbers. */
export const NUMBER_COLUMN_WIDTH = 44;
export const LINE_HEIGHT = 52;
export const END_PADDING = 10;

const MIN_COLUMN_WIDTH = 50;
const MAX_COLUMN_WIDTH = 84;
const OVERSCAN_COLUMN_COUNT = 2;

/** Fits all columns on the screen where that leaves each one large enough to tap. */
export function calculateColumnWidth(screenWidth: number, columnCount: number): number {
  const fittedWidth = Math.floor((screenWidth - NUMBER_COLUMN_WIDTH - END_PADDING) / columnCount);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, fittedWidth));
}

/** Returns the columns to mount: those on screen and a few on each side. `end` is exclusive. */
export function calculateColumnWindow(
  screenWidth: number,
  columnWidth: number,
  firstVisibleIndex: number,
): { start: number; end: number } {
  return {
    start: Math.max(0, firstVisibleIndex - OVERSCAN_COLUMN_COUNT),
    end: firstVisibleIndex + Math.ceil(screenWidth / columnWidth) + OVERSCAN_COLUMN_COUNT,
  };
}
