import { createPepperShapes, CROP_SHAPES, SPROUT_SHAPES } from './cropShapes';
import { PLANT_SHAPES, transformShapes } from './plantShapes';
import { fillCircle, fillPath, fillRect, strokePath, type Shape } from './Shapes';

function placeShapes(shapes: readonly Shape[], x: number, y: number, scale: number): Shape[] {
  return transformShapes(shapes, `translate(${x} ${y}) scale(${scale})`);
}

/** Spans x 68 to 334 and y 128 to 256. */
export const TUNNEL_SHAPES: Shape[] = [
  fillPath('paper', 'M150 128H262C305 128 334 180 334 252H150Z'),
  strokePath('lightMint', 2, 'M186 129C232 129 262 180 262 251M224 129C268 129 298 180 298 251'),
  fillPath('white', 'M68 252C68 176 102 128 150 128S230 176 230 252Z'),
  fillPath('paleMint', 'M80 252C80 184 109 140 150 140S218 184 218 252Z'),
  ...placeShapes(PLANT_SHAPES.flowering, 80, 184, 0.5),
  ...placeShapes(PLANT_SHAPES.ripening, 158, 184, 0.5),
  ...placeShapes(PLANT_SHAPES.harvesting, 106, 158, 0.72),
];

const SHADOW: Shape = {
  ...fillPath('black', 'M24 79a26 3 0 1 0 52 0a26 3 0 1 0-52 0Z'),
  opacity: 0.1,
};

const CLIPBOARD = [
  SHADOW,
  fillRect('wood', [29, 23, 42, 56], 5),
  fillRect('white', [33, 28, 34, 47], 2),
  fillRect('charcoal', [41, 19, 18, 10], 4),
];

const CLOUD = [
  fillRect('white', [20, 46, 60, 24], 12),
  fillCircle('white', 44, 45, 15),
  fillCircle('white', 61, 48, 11),
];

const CHECK_BADGE = [
  fillCircle('teal', 69, 68, 12),
  strokePath('white', 3, 'M63.5 68L67.5 72L74.5 64'),
];

/** The pictures of empty states, each in a 100 × 100 box. */
export const SCENE_SHAPES = {
  seedling: placeShapes(PLANT_SHAPES.seedling, 2, -30, 0.8),
  plant: placeShapes(PLANT_SHAPES.flowering, 17, 8, 0.55),
  error: placeShapes(PLANT_SHAPES.completed, 17, 8, 0.55),
  tunnel: [
    fillCircle('yellow', 70, 26, 7),
    fillRect('teal', [11, 66, 78, 6], 3),
    ...placeShapes(TUNNEL_SHAPES, -4.3, -1, 0.27),
  ],
  batch: [
    ...placeShapes(PLANT_SHAPES.vegetative, 3, 21, 0.4),
    ...placeShapes(PLANT_SHAPES.flowering, 49, 21, 0.4),
    ...placeShapes(PLANT_SHAPES.harvesting, 20, 13, 0.5),
  ],
  crops: [
    SHADOW,
    ...placeShapes(CROP_SHAPES.saladCucumber, 64, 46, 1.7),
    ...placeShapes(createPepperShapes('gold'), 36, 54, 2.1),
    ...placeShapes(CROP_SHAPES.tomato, 60, 64, 1.5),
  ],
  nursery: [
    SHADOW,
    ...[31, 50, 69].flatMap((x) => placeShapes(SPROUT_SHAPES, x, 50, 0.9)),
    fillPath('grey', 'M21 62H79L75 78H25Z'),
    fillRect('charcoal', [18, 58, 64, 7], 3),
    fillCircle('yellow', 66, 25, 7),
  ],
  harvest: [
    SHADOW,
    ...placeShapes(createPepperShapes('gold'), 36, 45, 1.3),
    ...placeShapes(CROP_SHAPES.saladCucumber, 63, 42, 1.3),
    ...placeShapes(CROP_SHAPES.tomato, 51, 46, 1.1),
    fillPath('lightWood', 'M25 54H75L69 78H31Z'),
    strokePath('wood', 2, 'M38 60L40 73M50 60V73M62 60L60 73'),
    fillRect('wood', [22, 50, 56, 7], 3),
  ],
  tasks: [
    ...CLIPBOARD,
    strokePath('teal', 2.4, 'M38 40l2.5 2.5l4-5M38 52l2.5 2.5l4-5'),
    strokePath('shade', 3, 'M50 40H62M50 52H62M39 64H62'),
  ],
  allDone: [
    fillCircle('yellow', 27, 30, 8),
    ...placeShapes(PLANT_SHAPES.harvesting, 15, 8, 0.55),
    ...CHECK_BADGE,
  ],
  audit: [
    ...CLIPBOARD,
    strokePath('shade', 3, 'M39 39H61M39 48H61M39 57H53M39 66H49'),
    ...CHECK_BADGE,
  ],
  calendar: [
    SHADOW,
    fillRect('white', [24, 27, 52, 51], 6),
    fillPath('teal', 'M24 41V33Q24 27 30 27H70Q76 27 76 33V41Z'),
    strokePath('charcoal', 4, 'M37 23V31M63 23V31'),
    ...placeShapes(SPROUT_SHAPES, 50, 60, 1.2),
  ],
  stock: [
    SHADOW,
    fillPath('lightWood', 'M27 30H55L53 37C60 48 60 66 57 78H25C22 66 22 48 29 37Z'),
    strokePath('wood', 2.5, 'M29 37H53'),
    fillCircle('cream', 41, 58, 11),
    ...placeShapes(SPROUT_SHAPES, 41, 58, 0.65),
    fillRect('white', [57, 49, 20, 29], 4),
    fillRect('red', [62, 42, 10, 8], 2),
    fillRect('blue', [57, 58, 20, 11], 0),
  ],
  spray: [
    SHADOW,
    strokePath('grey', 2.5, 'M52 70C68 72 58 48 68 36'),
    fillRect('gold', [25, 36, 29, 42], 7),
    fillRect('charcoal', [33, 29, 13, 8], 2),
    fillRect('white', [31, 49, 17, 15], 3),
    strokePath('charcoal', 4, 'M67 37L70 34'),
    strokePath('blue', 2.4, 'M74 28l2-3M77 33l4-1M76 39l3 2M68 27v-3'),
  ],
  water: [
    SHADOW,
    strokePath('blue', 4, 'M30 51C14 48 14 70 30 69'),
    fillPath('blue', 'M54 62L69 43L73 47L56 74Z'),
    fillRect('lightBlue', [28, 44, 31, 34], 5),
    fillRect('blue', [26, 41, 35, 6], 3),
    strokePath('grey', 4, 'M67 39L77 49'),
    strokePath('blue', 2.4, 'M80 55v3M85 50v3M77 64v3M84 62v3'),
  ],
  money: [
    SHADOW,
    fillRect('lightLeaf', [31, 27, 36, 22], 3),
    fillCircle('paleLime', 49, 37, 6),
    fillRect('wood', [23, 40, 52, 38], 6),
    fillRect('soil', [58, 52, 20, 14], 5),
    fillCircle('yellow', 66, 59, 3),
  ],
  receipt: [
    SHADOW,
    fillPath('white', 'M30 22H68V78L62 74L55.5 78L49 74L42.5 78L36 74L30 78Z'),
    strokePath('shade', 3, 'M37 43H61M37 52H61M37 61H50'),
    strokePath('teal', 3.5, 'M37 33H52'),
    fillCircle('gold', 69, 67, 11),
    fillCircle('yellow', 69, 67, 7),
  ],
  market: [
    SHADOW,
    strokePath('wood', 3, 'M28 40V66M72 40V66'),
    ...placeShapes(CROP_SHAPES.tomato, 41, 57, 0.7),
    ...placeShapes(createPepperShapes('gold'), 58, 56, 0.75),
    fillRect('lightWood', [24, 62, 52, 16], 3),
    fillPath('white', 'M28 24H72L79 42H21Z'),
    fillPath('red', 'M28 24H37L33 42H21ZM46 24H54L56 42H44ZM63 24H72L79 42H67Z'),
  ],
  worker: [
    SHADOW,
    fillPath('teal', 'M27 78C27 62 37 57 50 57S73 62 73 78Z'),
    fillCircle('wood', 50, 45, 12),
    fillPath('yellow', 'M37 37C37 19 63 19 63 37Z'),
    fillRect('gold', [28, 35, 44, 5], 2.5),
    strokePath('soil', 1.6, 'M46 50Q50 53 54 50M45.5 44.5v.5M54.5 44.5v.5'),
  ],
  chart: [
    SHADOW,
    fillRect('lightMint', [25, 58, 14, 20], 3),
    fillRect('mint', [43, 50, 14, 28], 3),
    fillRect('teal', [61, 40, 14, 38], 3),
    ...placeShapes(SPROUT_SHAPES, 68, 32, 0.8),
  ],
  search: [
    SHADOW,
    strokePath('wood', 7, 'M61 60L74 74'),
    fillCircle('teal', 46, 45, 23),
    fillCircle('white', 46, 45, 18),
    ...placeShapes(SPROUT_SHAPES, 46, 45, 1),
  ],
  camera: [
    SHADOW,
    fillRect('teal', [39, 28, 22, 12], 4),
    fillRect('teal', [22, 35, 56, 42], 8),
    fillCircle('white', 50, 56, 16),
    fillCircle('yellow', 70, 43, 3),
    ...placeShapes(SPROUT_SHAPES, 50, 56, 0.85),
  ],
  lock: [
    SHADOW,
    strokePath('grey', 6, 'M38 48V37C38 21 62 21 62 37V48'),
    fillRect('gold', [28, 45, 44, 33], 7),
    fillCircle('soil', 50, 58, 4.5),
    strokePath('soil', 4, 'M50 60V68'),
  ],
  offline: [
    ...CLOUD,
    fillCircle('orange', 69, 68, 12),
    strokePath('white', 3, 'M64.5 63.5l9 9M73.5 63.5l-9 9'),
  ],
  synced: [...CLOUD, ...CHECK_BADGE],
} satisfies Record<string, Shape[]>;
