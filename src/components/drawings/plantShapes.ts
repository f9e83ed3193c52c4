import type { Stage } from '@/types/records';

import { createPepperShapes } from './cropShapes';
import type { PALETTE } from './palette';
import { fillCircle, fillPath, fillRect, strokePath, type Shape } from './Shapes';

// A plant in its bag is drawn in a 120 × 140 box.

type PaletteColor = keyof typeof PALETTE;

export function transformShapes(shapes: readonly Shape[], transform: string): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: `${transform} ${String(shape.transform ?? '')}`.trim(),
  }));
}

const BAG: Shape[] = [
  { ...fillPath('black', 'M28 136a32 3.5 0 1 0 64 0a32 3.5 0 1 0-64 0Z'), opacity: 0.1 },
  fillPath('paper', 'M36 104H84L81 132Q81 136 76 136H44Q39 136 39 132Z'),
  fillPath('shade', 'M70 104H84L81 132Q81 136 76 136H67Z'),
  fillPath('soil', 'M37 100a23 4.5 0 1 0 46 0a23 4.5 0 1 0-46 0Z'),
  fillRect('charcoal', [33, 100, 54, 9], 4),
];

const LEAF_PLACEMENTS = [
  { y: 84, angle: -12, scale: 1.3, isLight: false },
  { y: 78, angle: -160, scale: 1.3, isLight: true },
  { y: 64, angle: -25, scale: 1.25, isLight: true },
  { y: 57, angle: -148, scale: 1.2, isLight: false },
  { y: 44, angle: -32, scale: 1.05, isLight: false },
  { y: 37, angle: -138, scale: 0.95, isLight: true },
];

function createLeaf(color: PaletteColor, y: number, angle: number, scale: number): Shape[] {
  const leaf = [
    fillPath(color, 'M0 0C4-9 16-11 26-2C18 8 6 8 0 0Z'),
    strokePath('white', 1, 'M1 0L20-2', 0.35),
  ];
  return transformShapes(leaf, `translate(60 ${y}) rotate(${angle}) scale(${scale})`);
}

function createFoliage(topY: number, isDry = false): Shape[] {
  const [stem, dark, light] = isDry
    ? (['dryStem', 'dryLeaf', 'lightDryLeaf'] as const)
    : (['stem', 'leaf', 'lightLeaf'] as const);
  return [
    strokePath(stem, 3.4, `M60 100C58 80 62 55 60 ${topY}`),
    ...LEAF_PLACEMENTS.filter(({ y }) => y > topY).flatMap(({ y, angle, scale, isLight }) =>
      createLeaf(isLight ? light : dark, y, angle, scale),
    ),
    ...createLeaf(light, topY + 1, -72, 0.75),
  ];
}

function createFlower(x: number, y: number): Shape[] {
  const petals = [0, 72, 144, 216, 288].flatMap((angle) =>
    transformShapes([fillCircle('yellow', 0, -4, 3.2)], `rotate(${angle})`),
  );
  return transformShapes([...petals, fillCircle('orange', 0, 0, 2.2)], `translate(${x} ${y})`);
}

function createFruit(color: PaletteColor, x: number, y: number, scale: number): Shape[] {
  return transformShapes(createPepperShapes(color), `translate(${x} ${y}) scale(${scale})`);
}

export const PLANT_SHAPES: Record<Stage, Shape[]> = {
  seed: [...BAG, fillPath('lightWood', 'M62 87C68 92 65 101 58 100C53 98 54 90 62 87Z')],
  seedling: [
    strokePath('leaf', 3, 'M60 100V78'),
    ...createLeaf('lightLeaf', 80, -30, 0.8),
    ...createLeaf('leaf', 82, -145, 0.7),
    ...BAG,
  ],
  vegetative: [...createFoliage(46), ...BAG],
  flowering: [
    ...createFoliage(28),
    ...createFlower(76, 48),
    ...createFlower(42, 62),
    ...createFlower(50, 22),
    ...createFlower(80, 70),
    ...BAG,
  ],
  fruiting: [
    ...createFoliage(28),
    ...createFruit('lime', 76, 72, 0.75),
    ...createFruit('lime', 44, 64, 0.65),
    ...createFlower(75, 46),
    ...BAG,
  ],
  ripening: [
    ...createFoliage(28),
    ...createFruit('orange', 77, 73, 1),
    ...createFruit('lime', 43, 64, 0.85),
    ...createFruit('gold', 74, 47, 0.75),
    ...BAG,
  ],
  harvesting: [
    ...createFoliage(28),
    ...createFruit('red', 78, 73, 1.1),
    ...createFruit('red', 42, 64, 1),
    ...createFruit('red', 75, 47, 0.85),
    ...createFruit('red', 47, 87, 0.8),
    ...BAG,
  ],
  completed: [...createFoliage(28, true), ...BAG],
};
