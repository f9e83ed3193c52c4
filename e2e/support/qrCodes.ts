import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { getDocumentProxy, renderPageAsImage } from 'unpdf';

import { createRange } from '@/domain/collections';

/** 216 dpi. A PDF has 72 points to the inch. */
const RENDER_SCALE = 3;
const PIXELS_PER_MM = (72 * RENDER_SCALE) / 25.4;

/** Where the label grid lies on the A4 page. */
const GRID_MM = { left: 12, top: 20, width: 186, height: 240 };

interface Grid {
  columnCount: number;
  rowCount: number;
}

function toPixels(millimetres: number) {
  return Math.round(millimetres * PIXELS_PER_MM);
}

/** jsQR finds one code per image, so each cell is cropped and decoded by itself. */
function decodeCell(page: PNG, { columnCount, rowCount }: Grid, cellIndex: number) {
  const width = toPixels(GRID_MM.width / columnCount);
  const height = toPixels(GRID_MM.height / rowCount);
  const left = toPixels(GRID_MM.left) + (cellIndex % columnCount) * width;
  const top = toPixels(GRID_MM.top) + Math.floor(cellIndex / columnCount) * height;
  const cell = new PNG({ width, height });
  PNG.bitblt(page, cell, left, top, width, height);
  return jsQR(new Uint8ClampedArray(cell.data), width, height)?.data;
}

/** Renders each page of a label sheet and returns its QR payloads in reading order. */
export async function decodeLabelPages(pdf: Uint8Array, grid: Grid) {
  const { numPages } = await getDocumentProxy(new Uint8Array(pdf));
  const pages: string[][] = [];
  for (const pageNumber of createRange(1, numPages)) {
    const image = await renderPageAsImage(new Uint8Array(pdf), pageNumber, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: RENDER_SCALE,
    });
    const page = PNG.sync.read(Buffer.from(image));
    const cellIndexes = createRange(0, grid.columnCount * grid.rowCount);
    pages.push(cellIndexes.flatMap((cellIndex) => decodeCell(page, grid, cellIndex) ?? []));
  }
  return pages;
}
