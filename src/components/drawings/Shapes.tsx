import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import { PALETTE } from './palette';

type PaletteColor = keyof typeof PALETTE;

/** One flat shape of a drawing. */
export type Shape = PathProps;

export function fillPath(color: PaletteColor, d: string): Shape {
  return { d, fill: PALETTE[color] };
}

export function strokePath(
  color: PaletteColor,
  strokeWidth: number,
  d: string,
  opacity = 1,
): Shape {
  return {
    d,
    fill: 'none',
    stroke: PALETTE[color],
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    opacity,
  };
}

export function fillCircle(color: PaletteColor, x: number, y: number, radius: number): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return fillPath(color, `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`);
}

export function fillRect(
  color: PaletteColor,
  [x, y, width, height]: [number, number, number, number],
  radius: number,
): Shape {
  const corner = `A${radius} ${radius} 0 0 1`;
  const [right, bottom] = [x + width, y + height];
  return fillPath(
    color,
    `M${x + radius} ${y}H${right - radius}${corner} ${right} ${y + radius}V${bottom - radius}${corner} ${right - radius} ${bottom}` +
      `H${x + radius}${corner} ${x} ${bottom - radius}V${y + radius}${corner} ${x + radius} ${y}Z`,
  );
}

export function Shapes({ shapes }: { shapes: readonly Shape[] }): ReactNode {
  return shapes.map((shape, index) => <Path key={index} {...shape} />);
}
