import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type Sharp from 'sharp';

import type { ImageDecoder } from '@/device/ImageDecoder';

import { requireHostModule } from './hostRealm';

export function loadSharp(): typeof Sharp {
  return requireHostModule('sharp');
}

/** Decodes the whole bitmap into memory, as the phones do. sharp's prebuilt binaries cannot decode HEIC or BMP. */
export function createSharpDecoder(): ImageDecoder {
  return {
    async decodeImage(uri) {
      const sharp = loadSharp();
      const { data, info } = await sharp(await readFile(fileURLToPath(uri)), { autoOrient: true, failOn: 'error' })
        .toColourspace('srgb')
        .raw({ depth: 'uchar' })
        .toBuffer({ resolveWithObject: true });
      const raw = { width: info.width, height: info.height, channels: info.channels };
      let pixels: Buffer | null = data;
      return {
        width: info.width,
        height: info.height,
        async writeFile(targetUri, { crop, size, rotation, format, quality }) {
          if (!pixels) throw new Error('writeFile was called after release.');
          const image = sharp(pixels, { raw });
          if (crop) {
            const { x, y, width, height } = crop;
            image.extract({
              left: Math.floor(x),
              top: Math.floor(y),
              width: Math.floor(width),
              height: Math.floor(height),
            });
          }
          if (size) image.resize(size.width, size.height, { fit: 'fill' });
          if (rotation) image.rotate(rotation);
          if (format === 'png') image.png();
          else image.flatten({ background: 'black' }).jpeg({ quality: Math.max(1, Math.round(quality * 100)) });
          const { width, height } = await image.toFile(fileURLToPath(targetUri));
          return { width, height };
        },
        release() {
          pixels = null;
        },
      };
    },
  };
}
