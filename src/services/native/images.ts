import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitLongEdge } from '@/domain/photos';

import type { ImageService } from '../files';

const JPEG_QUALITY = 0.75;

export const images: ImageService = {
  async resizeToJpeg(uri, longEdgePx) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const resized = await context.resize(fitLongEdge(original, longEdgePx)).renderAsync();
    try {
      const { base64 } = await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
      });
      if (!base64) throw new Error('ImageRef.saveAsync returned no base64 data');
      return toByteArray(base64);
    } finally {
      // Native bitmaps are otherwise held until the next garbage collection.
      [original, resized, context].forEach((nativeObject) => nativeObject.release());
    }
  },
};
