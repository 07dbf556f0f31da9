import type { FileStore } from '@/device/FileStore';
import type { ImageDecoder } from '@/device/ImageDecoder';

import { createBlob, readBlobBytes } from './blobs';

export function createCanvasDecoder(files: FileStore): ImageDecoder {
  return {
    async decodeImage(uri) {
      const bitmap = await createImageBitmap(createBlob(await files.readBytes(uri)));
      const bounds = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
      return {
        width: bitmap.width,
        height: bitmap.height,
        async writeFile(targetUri, { crop = bounds, size = crop, rotation = 0, format, quality }) {
          const { width, height } = size;
          const canvas = rotation % 180 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
          const context = canvas.getContext('2d');
          if (!context) throw new Error(`No 2D context for a canvas of ${width} x ${height} pixels.`);
          context.imageSmoothingQuality = 'high';
          context.translate(canvas.width / 2, canvas.height / 2);
          context.rotate((rotation * Math.PI) / 180);
          context.drawImage(bitmap, crop.x, crop.y, crop.width, crop.height, -width / 2, -height / 2, width, height);
          const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
          await files.writeBytes(targetUri, await readBlobBytes(blob));
          return { width: canvas.width, height: canvas.height };
        },
        release: () => bitmap.close(),
      };
    },
  };
}
