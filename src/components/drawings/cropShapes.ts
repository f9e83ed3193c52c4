import type { StarterCrop } from '@/domain/starterCrops';

import type { PALETTE } from './palette';
import { fillCircle, fillPath, strokePath, type Shape } from './Shapes';

// Crops are drawn in a 28 × 28 box around the origin.

function strokeHighlight(d: string): Shape {
  return strokePath('white', 1.2, d, 0.5);
}

export function createPepperShapes(color: keyof typeof PALETTE): Shape[] {
  return [
    fillPath(
      color,
      'M-7.5-4C-7.5-9.5-2-9.5 0-7.5C2-9.5 7.5-9.5 7.5-4C8.5 2 6.5 10 3.3 10C1.6 10 1 9 0 9C-1 9-1.6 10-3.3 10C-6.5 10-8.5 2-7.5-4Z',
    ),
    strokeHighlight('M-4.3-4C-4.8-1-4.3 2-3.7 4.3'),
    strokePath('stem', 2, 'M0-7.5C0-10.5 1-11.5 2.6-12.6'),
  ];
}

export const SPROUT_SHAPES: Shape[] = [
  strokePath('stem', 1.8, 'M0 8V-2'),
  fillPath('lightLeaf', 'M0-1C0-8 5-11 11-10C11-4 6 0 0-1Z'),
  fillPath('leaf', 'M0 2C0-4-5-7-10-6C-10-1-6 3 0 2Z'),
  fillPath('soil', 'M-8 10C-5 5 5 5 8 10Z'),
];

export const CROP_SHAPES: Record<StarterCrop['key'], Shape[]> = {
  bellPepper: createPepperShapes('red'),
  saladCucumber: [
    strokePath('leaf', 8, 'M-8 6C-1 5 5-1 7-9'),
    { ...strokePath('paleLime', 1.1, 'M-8 4.5C-2 3 3-2 5.5-9'), strokeDasharray: '3 2' },
  ],
  tomato: [
    fillPath('red', 'M-10 1a10 9 0 1 0 20 0a10 9 0 1 0-20 0Z'),
    fillPath('stem', 'M0-5L-6-7L-2-8L-3-11L0-9L3-11L2-8L6-7Z'),
    strokeHighlight('M-7 0C-7-2-6-3-5-4'),
  ],
  cherryTomato: [
    strokePath('stem', 1.4, 'M-3-13C0-10 0-4 0 2M-1-10L-6-6M-1-10L6-7'),
    fillCircle('red', -6.5, -2, 4.8),
    fillCircle('orange', 6.5, -3, 4.5),
    fillCircle('red', 0.5, 6, 5),
    strokePath('stem', 1.3, 'M-8.5-6.5L-4.5-6M4.5-7L8.5-7.3M-1.5 1.5H2.5'),
    strokeHighlight('M-9-2L-8.3-3.5M-2.3 6L-1.6 4.4M4-3L4.7-4.4'),
  ],
  scotchBonnet: [
    fillPath(
      'orange',
      'M0-6C5-9 11-5 10 0C10 4 7 4 6 7C4 9 3 7 0 10C-3 7-4 9-6 7C-7 4-10 4-10 0C-11-5-5-9 0-6Z',
    ),
    strokePath('red', 1, 'M-3-3C-5 0-4 3-3 6M3-3C5 0 4 3 3 6', 0.5),
    strokePath('stem', 2, 'M-2.5-6.3H2.5M0-6.5C0-10-1-11-3-12'),
    strokeHighlight('M-7.5-1L-6.5-3.5'),
  ],
  bananaPepper: [
    fillPath('lime', 'M1-8C4-11 10-8 9-3C7 5-1 11-9 11C-11 10-9 9-7 7C-2 2-2-4 1-8Z'),
    strokePath('stem', 2, 'M3-9L8-7M5.5-8C6-11 7-12 9-13'),
    strokeHighlight('M2-4C1-1 0 2-2 5'),
  ],
  greenChilli: [
    fillPath('leaf', 'M-3-8C-1-10 2-9 2-6C1 2-4 8-11 10C-7 5-4 0-3-8Z'),
    fillPath('lightLeaf', 'M5-6C7-8 10-7 10-4C9 3 5 9-1 12C2 7 5 1 5-6Z'),
    strokePath('stem', 1.6, 'M-0.5-9C0-11 1-12 2-13M7.5-7C8-9 9-10 10-11'),
    strokeHighlight('M-1-5L-2.5 0'),
  ],
  lettuce: [
    fillPath(
      'leaf',
      'M0 10C-9 10-14 2-11-3C-13-7-8-10-5-9C-4-13 4-13 5-9C8-10 13-7 11-3C14 2 9 10 0 10Z',
    ),
    fillPath('lime', 'M0 10C-7 8-10 1-7-3C-7-7-3-7-2-7C0-10 4-8 4-6C8-6 8-3 8-1C9 4 5 9 0 10Z'),
    strokePath('paleLime', 1.3, 'M0 9V-4M0 5L-4 1M0 3L4-1'),
  ],
  strawberry: [
    fillPath('red', 'M0-7C6-9 10-5 9 0C8 5 3 11 0 11C-3 11-8 5-9 0C-10-5-6-9 0-7Z'),
    fillPath('leaf', 'M0-3L-3-6L-8-5L-5-9L-1-9L0-13L1.5-9L5-9L8-5L3-6Z'),
    strokePath('yellow', 1.1, 'M-5-1v.6M0 0v.6M5-1v.6M-2.7 3.5v.6M2.7 3.5v.6M0 7v.6'),
  ],
  zucchini: [
    fillPath('stem', 'M-10 9C-13 6-11 2-8 0L3-9C6-11 10-7 8-4L-2 8C-4 11-8 11-10 9Z'),
    strokePath('lightLeaf', 1, 'M-8 4L4-7M-5 7L6-5'),
    strokePath('dryLeaf', 3, 'M7-8.5L9.5-11'),
  ],
  cauliflower: [
    fillCircle('cream', -5.5, -3, 5),
    fillCircle('cream', 0, -6.5, 5.5),
    fillCircle('cream', 5.5, -3, 5),
    fillCircle('cream', 0, 1, 6),
    strokePath('lightWood', 0.9, 'M-4-5C-2-6-1-4-1-3M2-3C3-5 5-5 6-4'),
    fillPath('leaf', 'M1 11C-8 11-12 5-12-3C-5-2 0 3 1 11Z'),
    fillPath('lightLeaf', 'M-1 11C8 11 12 5 12-3C5-2 0 3-1 11Z'),
  ],
  broccoli: [
    fillPath('lime', 'M-3.5 11L-2.5 5L-7-1H7L2.5 5L3.5 11Z'),
    fillCircle('stem', -6.5, -3, 5),
    fillCircle('stem', 6.5, -3, 5),
    fillCircle('leaf', 0, -6, 6.5),
    strokePath('lightLeaf', 1.4, 'M-2-8h.1M2-6h.1M-1-4h.1M-8-3h.1M8-3h.1'),
  ],
  poleBean: [
    strokePath('leaf', 3.6, 'M-1-9C-2-2-4 4-9 8'),
    strokePath('lightLeaf', 3.6, 'M1-9C3-2 2 4-1 10'),
    strokePath('lime', 3.6, 'M3-9C8-4 9 2 7 8'),
    strokePath('stem', 1.6, 'M-1-10L1-12L3-10M1-12L2-13.5'),
  ],
};
