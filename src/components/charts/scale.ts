import { createRange } from '@/domain/collections';

const TARGET_INTERVAL_COUNT = 3;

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

/** Returns the indexes of the labels that fit at `offsets` without overlapping, last one first. */
export function selectLabelIndexes(offsets: readonly number[], labelWidth: number): number[] {
  const indexes: number[] = [];
  let limit = Infinity;
  for (const [index, offset] of [...offsets.entries()].reverse()) {
    if (offset > limit) continue;
    indexes.push(index);
    limit = offset - labelWidth;
  }
  return indexes;
}
