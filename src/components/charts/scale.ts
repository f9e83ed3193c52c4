import { createRange } from '@/domain/collections';

export const MIN_SLOT_WIDTH = 12;
const TARGET_INTERVAL_COUNT = 3;
/** How far the last label may extend into the card's padding. */
const LABEL_OVERHANG = 8;

/** Returns round, ascending tick values that cover `values` and 0. */
export function calculateTicks(values: readonly number[]): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  if (minimum === maximum) return [0];
  const roughStep = (maximum - minimum) / TARGET_INTERVAL_COUNT;
  const magnitude = Math.max(1, 10 ** Math.floor(Math.log10(roughStep)));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  return createRange(firstIndex, Math.ceil(maximum / step) - firstIndex + 1).map(
    (index) => index * step,
  );
}

export function getTickDomain(ticks: readonly number[]): [minY: number, maxY: number] {
  const minY = Math.min(...ticks);
  return [minY, Math.max(minY + 1, ...ticks)];
}

/** Maps ascending `positions` to pixels, with half a slot of margin at each end. */
export function calculateOffsets(positions: readonly number[], width: number): number[] {
  const margin = Math.max(MIN_SLOT_WIDTH, width / positions.length) / 2;
  const [firstPosition = 0] = positions;
  const span = (positions.at(-1) ?? 0) - firstPosition || 1;
  return positions.map(
    (position) => margin + ((position - firstPosition) / span) * (width - 2 * margin),
  );
}

/** Returns the labels that fit at `offsets` without overlapping, last one first. */
export function layOutLabels(
  offsets: readonly number[],
  { width, labelWidth }: { width: number; labelWidth: number },
): { index: number; center: number }[] {
  const labels = [];
  let maxCenter = width + LABEL_OVERHANG - labelWidth / 2;
  for (const [index, offset] of [...offsets.entries()].reverse()) {
    if (labels.length > 0 && offset > maxCenter) continue;
    const center = Math.min(offset, maxCenter);
    labels.push({ index, center });
    maxCenter = center - labelWidth;
  }
  return labels;
}
