import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

interface TouchColumnsProps {
  /** The text alternative of each point. */
  descriptions: readonly string[];
  offsets: readonly number[];
  width: number;
  onSelect: (index: number) => void;
}

/** Covers a plot with one button per point, which reaches halfway to its neighbors. */
export function TouchColumns({
  descriptions,
  offsets,
  width,
  onSelect,
}: TouchColumnsProps): ReactNode {
  return offsets.map((offset, index) => {
    const previousOffset = offsets[index - 1];
    const nextOffset = offsets[index + 1];
    const left = previousOffset === undefined ? 0 : (previousOffset + offset) / 2;
    const right = nextOffset === undefined ? width : (offset + nextOffset) / 2;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={descriptions[index]}
        onPress={() => onSelect(index)}
        className="absolute h-full"
        style={{ left, width: Math.max(0, right - left) }}
      />
    );
  });
}
