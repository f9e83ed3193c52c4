const CHANNEL_OFFSETS = [1, 3, 5];

/** Blends two six-digit hex colours. A `ratio` of 0 gives `color`, and 1 gives `otherColor`. */
export function mixColors(color: string, otherColor: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(offset, offset + 2), 16);
    const value = readChannel(color) * (1 - ratio) + readChannel(otherColor) * ratio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
