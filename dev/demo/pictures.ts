import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { createRandom } from './random';
import type { DemoTimeline } from './timeline';
import { encodeDataUri } from '../node/services';

const WIDTH = 360;
const HEIGHT = 480;
const LEAF_COUNT = 22;
const FRUIT_COLORS = { redFruit: '#D93A26', yellowFruit: '#F2C230' };

export type PictureSubject =
  'leaves' | 'flowers' | 'spottedLeaf' | 'receipt' | keyof typeof FRUIT_COLORS;

interface Drawing {
  context: SKRSContext2D;
  /** Returns a repeatable number from `min` up to `max`. */
  pickNumber(min: number, max: number): number;
}

function fillEllipse(
  context: SKRSContext2D,
  color: string,
  [x, y, radiusX, radiusY = radiusX]: [number, number, number, number?],
): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Draws a leaf along the x axis, centred on the origin. */
function drawLeaf(context: SKRSContext2D, color: string, halfLength: number): void {
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(-halfLength, 0);
  context.quadraticCurveTo(-halfLength / 3, -halfLength, halfLength, 0);
  context.quadraticCurveTo(-halfLength / 3, halfLength, -halfLength, 0);
  context.fill();
  fillEllipse(context, '#FFFFFF40', [0, 0, halfLength, halfLength / 60]);
}

function drawFoliage({ context, pickNumber }: Drawing): void {
  context.fillStyle = '#173B24';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let index = 0; index < LEAF_COUNT; index += 1) {
    context.translate(pickNumber(0, WIDTH), pickNumber(0, HEIGHT));
    context.rotate(pickNumber(0, 2 * Math.PI));
    drawLeaf(context, `hsl(${140 - index}, 48%, ${20 + index}%)`, pickNumber(80, 130));
    context.resetTransform();
  }
}

function drawFlower({ context, pickNumber }: Drawing, y: number): void {
  const x = pickNumber(70, WIDTH - 70);
  for (let petalIndex = 0; petalIndex < 5; petalIndex += 1) {
    const angle = (petalIndex * 2 * Math.PI) / 5;
    fillEllipse(context, '#FBFAEF', [x + 24 * Math.cos(angle), y + 24 * Math.sin(angle), 17]);
  }
  fillEllipse(context, '#F2C230', [x, y, 13]);
}

function drawFruit({ context, pickNumber }: Drawing, color: string, y: number): void {
  const x = pickNumber(90, WIDTH - 90);
  fillEllipse(context, '#8CCB4F', [x, y - 70, 7, 24]);
  for (const offset of [-28, 28, 0]) fillEllipse(context, color, [x + offset, y, 34, 66]);
  fillEllipse(context, '#FFFFFF55', [x - 36, y - 16, 6, 24]);
}

function drawSpottedLeaf({ context, pickNumber }: Drawing): void {
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.rotate(pickNumber(-2.2, -0.9));
  drawLeaf(context, '#7DBB4C', 210);
  for (let spotIndex = 0; spotIndex < 16; spotIndex += 1) {
    const [x, y, radius] = [pickNumber(-140, 80), pickNumber(-55, 55), pickNumber(6, 14)];
    fillEllipse(context, '#E3D86B', [x, y, radius]);
    fillEllipse(context, '#7A5230', [x, y, radius / 2]);
  }
}

function drawReceipt({ context, pickNumber }: Drawing): void {
  context.fillStyle = '#B9834F';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#FBFAF5';
  context.fillRect(60, 30, 240, 420);
  context.fillStyle = '#5B6660';
  context.fillRect(120, 60, 120, 16);
  for (let y = 120; y < 360; y += 32) {
    context.fillRect(80, y, pickNumber(60, 130), 7);
    context.fillRect(240, y, 40, 7);
  }
  context.fillRect(200, 396, 80, 16);
}

/** Returns a small PNG that is the same for the same `subject` and `seed`. */
export function drawPicture(subject: PictureSubject, seed: number): Uint8Array {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const random = createRandom(seed);
  const drawing: Drawing = {
    context: canvas.getContext('2d'),
    pickNumber: (min, max) => min + random() * (max - min),
  };
  if (subject === 'receipt') drawReceipt(drawing);
  else drawFoliage(drawing);

  if (subject === 'spottedLeaf') drawSpottedLeaf(drawing);
  if (subject === 'flowers') [130, 240, 350].forEach((y) => drawFlower(drawing, y));
  if (subject === 'redFruit' || subject === 'yellowFruit')
    [160, 330].forEach((y) => drawFruit(drawing, FRUIT_COLORS[subject], y));
  return canvas.toBuffer('image/png');
}

/** Stores a drawn picture, and returns the id that `savePhotoChanges` attaches to a record. */
export function importPicture(timeline: DemoTimeline, subject: PictureSubject): Promise<string> {
  const picture = drawPicture(subject, timeline.pickInteger(0, 9999));
  return timeline.photoStore.importImage(encodeDataUri(picture));
}
