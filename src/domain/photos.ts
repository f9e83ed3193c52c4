export const PHOTO_LONG_EDGE_PX = 1600;

/** What a form did to a record's photos. The files of `addedIds` are already on the phone. */
export interface PhotoChanges {
  addedIds: string[];
  removedIds: string[];
}

export const NO_PHOTO_CHANGES: PhotoChanges = { addedIds: [], removedIds: [] };

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales a size down to `longEdgePx`, and never up. */
export function fitLongEdge({ width, height }: ImageSize, longEdgePx: number): ImageSize {
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
